import type { Draft } from '@creator-planner/core/records/draft';
import type { ReactNode } from 'react';

import { MissingDraftScreen } from '../../components/drafts/MissingDraftScreen.tsx';
import { useRecord } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

import { AdaptationForm } from './AdaptationForm.tsx';
import { AdaptationResults } from './AdaptationResults.tsx';
import { useAdaptations } from './useAdaptations.ts';

function AdaptationSteps({ source }: { source: Draft }): ReactNode {
  const adaptations = useAdaptations(source);
  const startedAdaptations = adaptations.filter(
    ({ generation, result }) => generation.isRunning || generation.failure || result,
  );

  return (
    <>
      <ScreenHeader title="Adapt" />
      {startedAdaptations.length === 0 ? (
        <AdaptationForm source={source} adaptations={adaptations} />
      ) : (
        <AdaptationResults sourceId={source.id} adaptations={startedAdaptations} />
      )}
    </>
  );
}

export function AdaptDraftScreen({ route }: ScreenProps<'AdaptDraft'>): ReactNode {
  const source = useRecord('drafts', route.params.draftId);
  return source ? <AdaptationSteps source={source} /> : <MissingDraftScreen />;
}
