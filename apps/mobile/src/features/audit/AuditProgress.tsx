import type { AuditOutput, PartialOutput } from '@creator-planner/core/api/generation';
import { AUDIT_AREA_NAMES } from '@creator-planner/core/audit/scoreText';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { radii, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';

import { ImprovementCard, Passage } from './ImprovementCard.tsx';
import { PendingScoreCard } from './ScoreCard.tsx';
import { SubScoreBars } from './SubScoreBars.tsx';

/** An audit while it streams. Improvements appear as they are written, and scores only at the end. */
export function AuditProgress({
  partial,
}: {
  partial: PartialOutput<AuditOutput> | null;
}): ReactNode {
  useAnnouncement('Auditing your post');

  return (
    <>
      <PendingScoreCard />
      <SubScoreBars subScores={null} />

      <Section
        title="Improvements"
        accessory={<Badge label="Writing" tint="accent" icon={Sparkles} />}
      >
        <View style={styles.improvements}>
          {partial?.improvements?.map((improvement, index) => {
            const { area, text, suggestedEdit } = improvement ?? {};
            // `area` precedes `text` in the stream, so it is complete once `text` has started.
            if (!area || !text) return null;

            return (
              <ImprovementCard key={index} caption={AUDIT_AREA_NAMES[area]} title={text}>
                <Passage kind="inserted" text={suggestedEdit ?? ''} />
              </ImprovementCard>
            );
          })}

          <Card aria-hidden style={styles.improvements}>
            <Skeleton width="30%" />
            <Skeleton width="65%" />
            <Skeleton height={36} borderRadius={radii.tile} />
          </Card>
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  improvements: { gap: spacing.md },
});
