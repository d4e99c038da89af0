import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { canAdaptDraft } from '@creator-planner/core/generation/buildAdaptationInputs';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { Draft } from '@creator-planner/core/records/draft';
import { formatCount } from '@creator-planner/core/text/numberText';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';

import { GenerationBlockerNotice } from '../../components/generation/GenerationNotice.tsx';
import { PlatformChecklist } from '../../components/profile/PlatformChecklist.tsx';
import {
  useGenerationBlocker,
  useRemainingGenerationCount,
} from '../../data/generation/useGenerationBlocker.ts';
import { useProfile } from '../../data/useProfile.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Note } from '../../ui/Note.tsx';
import { PlatformRow } from '../../ui/PlatformRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/SectionHeader.tsx';

import type { Adaptation } from './useAdaptations.ts';

function getFormError(source: Draft, platformCount: number, remainingCount: number): string | null {
  if (!canAdaptDraft(source)) return 'Write something in the draft first.';
  if (platformCount === 0) return 'Pick at least one platform.';
  if (platformCount <= remainingCount) return null;
  return `You have ${formatCount(remainingCount, 'generation')} left today. Each platform uses one.`;
}

export function AdaptationForm({
  source,
  adaptations,
}: {
  source: Draft;
  adaptations: Adaptation[];
}): ReactNode {
  const profile = useProfile();
  const blocker = useGenerationBlocker();
  const remainingCount = useRemainingGenerationCount();
  const [platforms, setPlatforms] = useState(
    profile.platforms.filter((platform) => platform !== source.platform),
  );

  const formError = getFormError(source, platforms.length, remainingCount);

  function startAdaptations(): void {
    for (const adaptation of adaptations) {
      if (platforms.includes(adaptation.platform)) void adaptation.start();
    }
  }

  const footer = (
    <>
      <GenerationBlockerNotice />
      {!blocker && formError !== null && <Note text={formError} />}
      <Button
        label={platforms.length > 1 ? `Write ${platforms.length} new drafts` : 'Write a new draft'}
        icon={Sparkles}
        disabled={blocker !== null || formError !== null}
        onPress={startAdaptations}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Card variant="rows">
        <PlatformRow
          platform={source.platform}
          title={getDraftTitle(source)}
          subtitle={`Your ${PLATFORM_NAMES[source.platform]} draft stays as it is`}
        />
      </Card>
      <Section title="Rewrite it for">
        <PlatformChecklist
          options={adaptations.map(({ platform }) => platform)}
          value={platforms}
          onChange={setPlatforms}
        />
      </Section>
    </Screen>
  );
}
