import type { Trend } from '@creator-planner/core/api/trends';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTrendWatch } from '../../data/trends/useTrendWatch.ts';
import { Badge } from '../../ui/Badge.tsx';
import type { Tint } from '../../ui/colors.ts';
import { sizes } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

/** `tint` applies while the trend is not watched. */
export function WatchToggle({ trend, tint }: { trend: Trend; tint?: Tint }): ReactNode {
  const { isWatched, toggleWatch } = useTrendWatch(trend.id);

  return (
    <Touchable
      aria-label={`${isWatched ? 'Stop watching' : 'Watch'} ${trend.title}`}
      onPress={toggleWatch}
      style={styles.target}
    >
      {isWatched ? (
        <Badge label="Watching" icon={Check} tint="accent" />
      ) : (
        <Badge label="Watch" icon={Eye} tint={tint} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
