import type { Trend, TrendMetrics } from '@creator-planner/core/api/trends';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { formatNumber } from '@creator-planner/core/text/numberText';
import { addDays, getIsoDate } from '@creator-planner/core/time/calendar';
import { formatDate } from '@creator-planner/core/time/dateText';
import {
  formatChange,
  formatTrendFigure,
  getTrendHistory,
  usesViewCount,
} from '@creator-planner/core/trends/evidence';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getFigureName } from '../../components/trends/trendText.ts';
import { useNow } from '../../data/useNow.ts';
import { Card } from '../../ui/Card.tsx';
import { Sparkline } from '../../ui/Sparkline.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { spacing } from '../../ui/tokens.ts';

import { MomentumBar } from './MomentumBar.tsx';

const METRIC_LABELS: [keyof TrendMetrics, string][] = [
  ['viewCount', 'Views'],
  ['likeCount', 'Likes'],
  ['commentCount', 'Comments'],
  ['postCount', 'Posts'],
  ['rank', 'Rank'],
];

function formatRecentDate(date: string, today: string): string {
  if (date === today) return 'today';
  return date === addDays(today, -1) ? 'yesterday' : formatDate(date);
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="onEmphasisSecondary">
      {capitalizeText(text)}
    </Text>
  );
}

function RawFigures({ metrics }: { metrics: TrendMetrics }): ReactNode {
  const styles = useStyles();
  const figures = METRIC_LABELS.flatMap(([key, label]) => {
    const value = metrics[key];
    return value === undefined ? [] : [{ label, value }];
  });
  if (figures.length === 0) return null;

  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="subheading" color="onEmphasis">
            {formatNumber(value)}
          </Text>
          <Caption text={label} />
        </View>
      ))}
    </View>
  );
}

export function EvidenceCard({ trend }: { trend: Trend }): ReactNode {
  const styles = useStyles();
  const today = getIsoDate(useNow());
  const figure = formatTrendFigure(trend);
  const history = getTrendHistory(trend);
  const change = history?.change;

  return (
    <Card variant="emphasis">
      <View style={styles.row}>
        <View accessible style={styles.row}>
          {figure !== null && (
            <Text variant="title" color="accent">
              {figure}
            </Text>
          )}
          <Caption
            text={
              figure === null ? 'YouTube didn’t report this video’s views' : getFigureName(trend)
            }
          />
        </View>
        {change && (
          <Caption
            text={`${formatChange(change.amount)} since ${formatRecentDate(change.sinceDate, today)}`}
          />
        )}
      </View>

      {history && (
        <>
          <Sparkline points={history.points} color="accent" height={92} />
          <View style={styles.row}>
            <Caption text={formatRecentDate(history.firstDate, today)} />
            <Caption text={formatRecentDate(history.lastDate, today)} />
          </View>
        </>
      )}
      {!history && !usesViewCount(trend) && <MomentumBar momentum={trend.momentum} />}

      <RawFigures metrics={trend.metrics} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.onEmphasisMuted,
  },
}));
