import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useAccount } from '../../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../../data/useLocalValue.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { ScreenHeader } from '../../../ui/ScreenHeader.tsx';
import { OfflineBanner } from '../../OfflineBanner.tsx';
import { GeneratedOutputNote } from '../GeneratedOutputNote.tsx';
import { GenerationBlockerNotice } from '../GenerationNotice.tsx';

import type { Tool, ToolTask } from './defineTool.ts';
import { OutputFooter, type OutputFooterProps } from './OutputFooter.tsx';
import { RequestCard } from './RequestCard.tsx';
import { replaceResult, showInputs } from './toolActions.ts';
import type { DisplayedOutput } from './useDisplayedOutput.ts';

interface ToolOutputScreenProps<Task extends ToolTask> extends OutputFooterProps<Task> {
  title: string;
  source: DisplayedOutput<Task>;
  /** The options of the request, displayed under its topic. */
  summary: string;
  children: ReactNode;
}

function ResultNote<Task extends ToolTask>({ tool }: { tool: Tool<Task> }): ReactNode {
  const result = useLocalSelector(tool.state, (state) => state.result);
  if (!result) return null;

  const { submission, output, isSample } = result;
  return <GeneratedOutputNote task={submission.request.task} output={output} isSample={isSample} />;
}

/** Lays out a tool's streaming, interrupted or stored output. */
export function ToolOutputScreen<Task extends ToolTask>(
  props: ToolOutputScreenProps<Task>,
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
