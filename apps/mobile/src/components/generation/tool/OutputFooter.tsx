import type { ReactNode } from 'react';

import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { GenerationNotice } from '../GenerationNotice.tsx';

import type { ToolTask } from './defineTool.ts';
import type { GenerationControls, ToolController } from './useTool.ts';

export interface OutputFooterProps<Task extends ToolTask> {
  controller: ToolController<Task>;
  /** A run that rewrites one card. The footer reports it while it is active or has failed. */
  revision?: GenerationControls;
  /** The footer's main button. It is the caller's to disable while a run is active. */
  primaryAction: ReactNode;
}

export function OutputFooter<Task extends ToolTask>({
  controller,
  revision,
  primaryAction,
}: OutputFooterProps<Task>): ReactNode {
  const isRevisionReported =
    revision && (revision.isRunning || (revision.failure && !controller.generation.failure));
  const generation = isRevisionReported ? revision : controller.generation;

  return (
    <>
      {!generation.blocker && (
        <GenerationNotice generation={generation} onRetry={generation.start} />
      )}
      {controller.source?.phase === 'interrupted' ? (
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
