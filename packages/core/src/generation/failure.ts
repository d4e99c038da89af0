import type { GenerationErrorCode } from '../api/generation.ts';

/** Why a generation ended without a result, as the app sees it. */
export type GenerationFailure =
  | GenerationErrorCode
  | 'offline'
  | 'stopped'
  | 'too_large'
  /** The server refused the draft's last edit, so an audit would read older text. */
  | 'unsynced';
