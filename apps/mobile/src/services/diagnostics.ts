import type { GenerationTask } from '@creator-planner/core/api/generation';
import type { RefusalReason } from '@creator-planner/core/api/sync';
import type { GenerationFailure } from '@creator-planner/core/generation/failure';
import type { Platform } from '@creator-planner/core/platforms';

import type { RouteName } from '../navigation/routes.ts';

/** Events hold names and enum values only, so that no id, address or text can be logged. */
type DiagnosticEvent =
  | { name: 'screen_viewed'; screen: RouteName }
  | {
      name: 'generation_ended';
      task: GenerationTask;
      outcome: GenerationFailure | 'success';
    }
  | { name: 'post_scheduled'; platform: Platform }
  | { name: 'write_refused'; reason: RefusalReason };

export type GateName = 'yt_lab_enabled';

export interface Diagnostics {
  /** Nothing is sent before the first call. Without consent, only gate values are requested. */
  configure(options: { hasConsent: boolean }): void;
  logEvent(event: DiagnosticEvent): void;
  /** Logs the error's type. Its message may quote the creator's text, and is never sent. */
  logError(
    error: unknown,
    source: 'render' | 'uncaught' | 'storage' | 'reminders' | 'export',
  ): void;
  flushEvents(): Promise<void>;
  /** True unless Statsig has reported the gate as off. */
  isGateEnabled(name: GateName): boolean;
  subscribeToGates: (listener: () => void) => () => void;
}
