import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { GeneratedOutputNote } from '../../components/generation/GeneratedOutputNote.tsx';
import { type ScheduleRequest, ScheduleSheet } from '../../components/schedule/ScheduleSheet.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';
import { useSheet } from '../../ui/useSheet.ts';

import type { Adaptation } from './useAdaptations.ts';
import { PendingVersionCard, VersionCard } from './VersionCard.tsx';

interface AdaptationResultsProps {
  sourceId: string;
  /** The adaptations that were started. */
  adaptations: Adaptation[];
}

export function AdaptationResults({ sourceId, adaptations }: AdaptationResultsProps): ReactNode {
  const navigation = useNavigation();
  const scheduleSheet = useSheet<ScheduleRequest>();

  const isRunning = adaptations.some(({ generation }) => generation.isRunning);
  const results = adaptations.flatMap(({ result }) => result ?? []);
  useAnnouncement(results.length === adaptations.length ? 'Your new drafts are ready' : null);

  const footer = isRunning ? (
    <Button
      label="Stop"
      variant="secondary"
      onPress={() => adaptations.forEach(({ generation }) => generation.stop())}
    />
  ) : (
    <ButtonRow>
      <Button
        label="Adapt again"
        variant="secondary"
        onPress={() => adaptations.forEach(({ reset }) => reset())}
      />
      <Button
        label="Open Planner"
        shouldGrow
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Planner' }))}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      {adaptations.map((adaptation) => {
        const draftId = adaptation.result?.draftId;
        return draftId === undefined ? (
          <PendingVersionCard key={adaptation.platform} adaptation={adaptation} />
        ) : (
          <VersionCard
            key={adaptation.platform}
            draftId={draftId}
            onEdit={() => navigation.navigate('DraftEditor', { draftId })}
            onSchedule={() => scheduleSheet.open({ draftId })}
          />
        );
      })}
      <VersionCard
        draftId={sourceId}
        isOriginal
        onEdit={navigation.goBack}
        onSchedule={() => scheduleSheet.open({ draftId: sourceId })}
      />

      {results.length > 0 && (
        <GeneratedOutputNote
          task="build"
          output={results.map(({ output }) => output)}
          isSample={results.some(({ isSample }) => isSample)}
        />
      )}
      <ScheduleSheet state={scheduleSheet} />
    </Screen>
  );
}
