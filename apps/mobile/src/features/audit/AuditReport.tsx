import { isEditedSinceAudit } from '@creator-planner/core/audit/creatorScore';
import type { Audit } from '@creator-planner/core/records/audit';
import type { Draft } from '@creator-planner/core/records/draft';
import { formatCount } from '@creator-planner/core/text/numberText';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GeneratedOutputNote } from '../../components/generation/GeneratedOutputNote.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Section, SectionAction } from '../../ui/SectionHeader.tsx';
import { spacing } from '../../ui/tokens.ts';

import { ApplicableImprovement } from './ApplicableImprovement.tsx';
import { ScoreCard } from './ScoreCard.tsx';
import { SubScoreBars } from './SubScoreBars.tsx';

interface AuditReportProps {
  draft: Draft;
  audit: Audit;
  previousScore: number | undefined;
  onEditDraft: () => void;
}

export function AuditReport({
  draft,
  audit,
  previousScore,
  onEditDraft,
}: AuditReportProps): ReactNode {
  const { improvements } = audit;

  return (
    <>
      <ScoreCard
        score={audit.creatorScore}
        previousScore={previousScore}
        isEdited={isEditedSinceAudit(draft, audit)}
      />
      <SubScoreBars subScores={audit} />

      <Section
        title={
          improvements.length > 0 ? formatCount(improvements.length, 'improvement') : 'Improvements'
        }
        accessory={<SectionAction label="Edit draft" onPress={onEditDraft} />}
      >
        <View style={styles.improvements}>
          {improvements.map((improvement, index) => (
            <ApplicableImprovement
              key={index}
              draft={draft}
              improvement={improvement}
              improvementKey={`${audit.id}/${index}`}
            />
          ))}
          {improvements.length === 0 && (
            <Banner icon={CircleCheck} tint="neutral" message="This audit suggested no edits." />
          )}
        </View>
      </Section>

      <GeneratedOutputNote task="audit" output={{ improvements }} isSample={audit.isSample} />
    </>
  );
}

const styles = StyleSheet.create({
  improvements: { gap: spacing.md },
});
