import type { Trend } from '@creator-planner/core/api/trends';
import { matchesNiche } from '@creator-planner/core/trends/rankTrends';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendRow } from '../../components/trends/TrendRow.tsx';
import { useFeedRefresh } from '../../data/trends/useFeedRefresh.ts';
import { CardSegment, getSegmentPosition, type SegmentPosition } from '../../ui/Card.tsx';
import { List } from '../../ui/List.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { spacing } from '../../ui/tokens.ts';

import { TopTrendCard } from './TopTrendCard.tsx';

interface TrendListItem extends SegmentPosition {
  trend: Trend;
  sectionTitle: string;
}

function buildSection(sectionTitle: string, trends: Trend[]): TrendListItem[] {
  return trends.map((trend, index) => ({
    trend,
    sectionTitle,
    ...getSegmentPosition(index, trends.length),
  }));
}

function renderItem({
  item: { trend, sectionTitle, ...position },
}: {
  item: TrendListItem;
}): ReactElement {
  return (
    <View style={position.isFirst && styles.sectionStart}>
      {position.isFirst && <SectionHeader title={sectionTitle} />}
      <CardSegment {...position}>
        <TrendRow trend={trend} />
      </CardSegment>
    </View>
  );
}

interface TrendListProps {
  /** In ranking order. */
  trends: Trend[];
  emptyState: ReactElement;
}

export function TrendList({
  trends: [topTrend, ...trends],
  emptyState,
}: TrendListProps): ReactNode {
  const refreshProps = useFeedRefresh();

  const otherTrends = trends.filter((trend) => !matchesNiche(trend));
  const items = [
    ...buildSection('For your niche', trends.filter(matchesNiche)),
    ...buildSection('More on your platforms', otherTrends),
  ];

  return (
    <List
      data={items}
      keyExtractor={({ trend }) => trend.id}
      getItemType={({ isFirst }) => (isFirst ? 'sectionStart' : 'row')}
      renderItem={renderItem}
      ListHeaderComponent={topTrend ? <TopTrendCard trend={topTrend} /> : emptyState}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  sectionStart: { paddingTop: spacing.sm },
});
