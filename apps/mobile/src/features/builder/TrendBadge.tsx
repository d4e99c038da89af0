import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalSelector } from '../../data/useLocalValue.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

import { BUILDER, type SourceTrend } from './builderState.ts';
import { isTrendTopic } from './trendInputs.ts';

interface TrendBadgeProps {
  trend: SourceTrend;
  onRemove: () => void;
}

/** Shows that the post is based on a trend, and names the trend unless the topic does. */
export function TrendBadge({ trend, onRemove }: TrendBadgeProps): ReactNode {
  const label = useLocalSelector(BUILDER.topic, (topic) =>
    isTrendTopic(topic, trend) ? 'From a trend' : trend.title,
  );

  return (
    <>
      <Badge label={label} tint={trend.platform} icon={TrendingUp} />
      <Touchable aria-label="Remove trend" onPress={onRemove} style={styles.removeButton}>
        <Icon source={X} size={16} color="textSecondary" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins give a full touch target without making the row larger.
  removeButton: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    marginRight: -spacing.lg,
    paddingLeft: 6,
    justifyContent: 'center',
  },
});
