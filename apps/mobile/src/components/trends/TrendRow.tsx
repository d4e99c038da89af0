import type { Trend } from '@creator-planner/core/api/trends';
import {
  formatTrendFigure,
  getTrendHistory,
  usesViewCount,
} from '@creator-planner/core/trends/evidence';
import { FRESHNESS_NAMES, getFreshness } from '@creator-planner/core/trends/freshness';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useNow } from '../../data/useNow.ts';
import { Badge, BadgeRow } from '../../ui/Badge.tsx';
import { PlatformRow } from '../../ui/PlatformRow.tsx';
import { Sparkline } from '../../ui/Sparkline.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { appendChange, formatTrendType, getFigureName, SOURCE_NAMES } from './trendText.ts';
import { WatchToggle } from './WatchToggle.tsx';

interface TrendRowProps {
  trend: Trend;
  /** Marks a keyword match that the creator has not seen yet. */
  isUnseen?: boolean;
}

function getSourceText(trend: Trend): string {
  const hasViewCount = usesViewCount(trend) && trend.metrics.viewCount !== undefined;
  return hasViewCount ? 'Views on YouTube' : appendChange(SOURCE_NAMES[trend.source], trend);
}

export function TrendRow({ trend, isUnseen = false }: TrendRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsCompactLayout() || usesViewCount(trend);
  const freshness = getFreshness(trend.observedAt, useNow());

  const figure = formatTrendFigure(trend);
  const history = getTrendHistory(trend);
  const isFalling = (history?.change?.amount ?? 0) < 0;

  function openDetail(): void {
    navigation.dispatch(StackActions.push('TrendDetail', { trendId: trend.id }));
  }

  const details = (
    <BadgeRow>
      {isUnseen && <Badge label="New match" tint="accent" />}
      <Text variant="caption" color="textSecondary">
        {getSourceText(trend)}
      </Text>
    </BadgeRow>
  );

  // The two controls are siblings, because a screen reader cannot reach one nested in the other.
  return (
    <View style={styles.row}>
      <Touchable onPress={openDetail} style={styles.summary}>
        <PlatformRow
          platform={trend.platform}
          title={trend.title}
          subtitle={`${formatTrendType(trend)} · ${FRESHNESS_NAMES[freshness]}`}
          details={details}
        />
      </Touchable>

      <View style={styles.trailingColumn}>
        {figure !== null && (
          <Pressable
            aria-label={`${getFigureName(trend)} ${figure}`}
            onPress={openDetail}
            style={styles.figure}
          >
            {history && (
              <Sparkline
                points={history.points}
                color={isFalling ? 'textSecondary' : 'success'}
                width={isNarrow ? 28 : 46}
                height={26}
              />
            )}
            <Text variant={isNarrow ? 'subheading' : 'heading'}>{figure}</Text>
          </Pressable>
        )}
        <WatchToggle trend={trend} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  summary: { flex: 1, marginRight: -spacing.sm },
  trailingColumn: { maxWidth: '40%', alignItems: 'flex-end', paddingRight: spacing.md },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.md,
    marginBottom: -spacing.xs,
  },
}));
