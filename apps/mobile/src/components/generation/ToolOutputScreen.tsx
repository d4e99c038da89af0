import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../data/useLocalValue.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { OfflineBanner } from '../OfflineBanner.tsx';

import { GeneratedOutputNote } from './GeneratedOutputNote.tsx';
import { GenerationBlockerNotice, GenerationNotice } from './GenerationNotice.tsx';
import { RequestCard } from './RequestCard.tsx';
import { replaceResult, showInputs, type Tool, type ToolTask } from './toolState.ts';
import type { DisplayedOutput } from './useDisplayedOutput.ts';
import type { GenerationControls, ToolController } from './useTool.ts';

interface ToolOutputScreenProps<Task extends ToolTask, Output> {
  title: string;
  controller: ToolController<Task, Output>;
  source: DisplayedOutput<Task, Output>;
  /** The options of the request, displayed under its topic. */
  summary: string;
  /** A run that rewrites one card. The footer reports it while it is active or has failed. */
  revision?: GenerationControls;
  /** The footer's main button. It is the caller's to disable while a run is active. */
  primaryAction: ReactNode;
  children: ReactNode;
}

function OutputFooter<Task extends ToolTask, Output>({
  controller,
  source,
  revision,
  primaryAction,
}: ToolOutputScreenProps<Task, Output>): ReactNode {
  const isRevisionReported =
    revision && (revision.isRunning || (revision.failure && !controller.generation.failure));
  const generation = isRevisionReported ? revision : controller.generation;

  return (
    <>
      {!generation.blocker && (
        <GenerationNotice generation={generation} onRetry={generation.start} />
      )}
      {source.phase === 'interrupted' ? (
        <ButtonRow>
          <Button label="Discard" variant="secondary" onPress={controller.discardPartialOutput} />
          <Button label="Keep this much" shouldGrow onPress={controller.keepPartialOutput} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          {generation.isRunning && (
            <Button label="Stop" variant="secondary" onPress={generation.stop} />
          )}
          {primaryAction}
        </ButtonRow>
      )}
    </>
  );
}

function ResultNote<Task extends ToolTask, Output extends object>({
  tool,
}: {
  tool: Tool<Task, Output>;
}): ReactNode {
  const result = useLocalSelector(tool.state, (state) => state.result);
  if (!result) return null;

  const { submission, output, isSample } = result;
  return <GeneratedOutputNote task={submission.request.task} output={output} isSample={isSample} />;
}

/** The frame of a tool's streaming, interrupted or stored output. */
export function ToolOutputScreen<Task extends ToolTask, Output extends object>(
  props: ToolOutputScreenProps<Task, Output>,
): ReactNode {
  const { title, controller, source, summary, revision, children } = props;
  const { tool, generation } = controller;
  const { localStore } = useAccount();
  const replacedResult = useLocalSelector(tool.state, (state) => state.replacedResult);

  const isRunning = generation.isRunning || Boolean(revision?.isRunning);
  const isComplete = source.phase === 'complete';

  function editInputs(): void {
    // The topic of a result that has become a draft was cleared.
    if (localStore.getValue(tool.topic) === '') localStore.setValue(tool.topic, source.topic);
    showInputs(localStore, tool);
  }

  return (
    // The key scrolls to the top and closes the cards' editors when the output is another run's.
    <Screen key={source.id} footer={<OutputFooter {...props} />}>
      <ScreenHeader
        title={title}
        action={
          isRunning || generation.blocker
            ? undefined
            : { icon: RefreshCw, label: 'Generate again', onPress: generation.start }
        }
      />
      {/* In the footer, a blocker would seem to apply to saving, which always works. */}
      <OfflineBanner message="You can still edit and save" />
      {generation.blocker === 'limit_reached' && !isRunning && <GenerationBlockerNotice />}
      <RequestCard
        label="Change topic and options"
        request={source.submission.request}
        subtitle={summary}
        icon={Pencil}
        isLoading={isRunning}
        onPress={editInputs}
      />
      {replacedResult && isComplete && !isRunning && (
        <Banner
          icon={History}
          tint="neutral"
          message="This replaced your unsaved changes."
          action={{ label: 'Undo', onPress: () => replaceResult(localStore, tool, replacedResult) }}
        />
      )}
      {children}
      {isComplete && <ResultNote tool={tool} />}
    </Screen>
  );
}
