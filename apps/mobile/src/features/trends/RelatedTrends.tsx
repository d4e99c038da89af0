import type { Trend } from '@creator-planner/core/api/trends';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { ReactNode } from 'react';

import { TrendRow } from '../../components/trends/TrendRow.tsx';
import { useTrendFeed } from '../../data/trends/useTrendFeed.ts';
import { RowGroup } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/SectionHeader.tsx';

const RELATED_TREND_COUNT = 3;

export function RelatedTrends({ trend: { id, platform } }: { trend: Trend }): ReactNode {
  const relatedTrends = useTrendFeed()
    .trends.filter((other) => other.platform === platform && other.id !== id)
    .slice(0, RELATED_TREND_COUNT);
  if (relatedTrends.length === 0) return null;

  return (
    <Section title={`More on ${PLATFORM_NAMES[platform]}`}>
      <RowGroup>
        {relatedTrends.map((trend) => (
          <TrendRow key={trend.id} trend={trend} />
        ))}
      </RowGroup>
    </Section>
  );
}
