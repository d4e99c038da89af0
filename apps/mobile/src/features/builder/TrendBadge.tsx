import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../ui/Badge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

import type { SourceTrend } from './builderState.ts';

interface TrendBadgeProps {
  trend: SourceTrend;
  onRemove: () => void;
}

/** Names the trend that the post is based on. */
export function TrendBadge({ trend, onRemove }: TrendBadgeProps): ReactNode {
  return (
    <>
      <Badge label={trend.title} tint={trend.platform} icon={TrendingUp} />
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
