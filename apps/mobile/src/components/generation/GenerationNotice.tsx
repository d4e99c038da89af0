import type { GenerationFailure } from '@creator-planner/core/generation/failure';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import type { GenerationStatus } from '../../data/generation/useGeneration.ts';
import {
  type GenerationBlocker,
  useGenerationBlocker,
} from '../../data/generation/useGenerationBlocker.ts';
import { Banner } from '../../ui/Banner.tsx';
import type { Tint } from '../../ui/colors.ts';
import type { IconSource } from '../../ui/Icon.tsx';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';

interface Notice {
  icon: IconSource;
  tint?: Tint;
  message: string;
}

const ERROR_STYLE = { icon: CircleAlert, tint: 'danger' } as const;

const BLOCKER_NOTICES: Record<GenerationBlocker, Notice> = {
  offline: { icon: WifiOff, message: 'Needs connection' },
  limit_reached: { icon: Moon, message: 'Daily generation limit reached — resets at midnight.' },
};

const FAILURE_NOTICES: Record<GenerationFailure, Notice> = {
  // Displayed only after the blocker has ended.
  limit_reached: { icon: Moon, tint: 'neutral', message: 'Your daily generations are back.' },
  stopped: { icon: CircleStop, tint: 'neutral', message: 'You stopped this one.' },
  offline: { icon: WifiOff, message: 'The connection dropped.' },
  busy: { icon: Hourglass, message: 'The AI is busy right now.' },
  timeout: { icon: Hourglass, message: 'That took too long. Your words are still here.' },
  unparseable: { ...ERROR_STYLE, message: "Couldn't generate, try again." },
  refused: { ...ERROR_STYLE, message: 'The AI declined this one. Try different wording.' },
  unavailable: { ...ERROR_STYLE, message: 'The AI isn’t available right now.' },
  too_large: { ...ERROR_STYLE, message: 'That’s too much text for the AI. Shorten it first.' },
  unsynced: { ...ERROR_STYLE, message: 'This draft couldn’t sync. See Sync in your Profile.' },
};

function getNotice({ isRunning, blocker, failure }: GenerationStatus): Notice | null {
  if (isRunning) return null;
  if (blocker) return BLOCKER_NOTICES[blocker];
  return failure && FAILURE_NOTICES[failure];
}

interface GenerationNoticeProps {
  generation: GenerationStatus;
  onRetry: () => void;
}

/** Says why a generation cannot start, or why the last one failed. Shared by all five tasks. */
export function GenerationNotice({ generation, onRetry }: GenerationNoticeProps): ReactNode {
  const notice = getNotice(generation);
  useAnnouncement(notice?.message);

  const action = generation.blocker ? undefined : { label: 'Retry', onPress: onRetry };
  return notice && <Banner {...notice} action={action} />;
}

/** Says once, for a screen with several generations, why none can start. */
export function GenerationBlockerNotice(): ReactNode {
  const blocker = useGenerationBlocker();
  return blocker && <Banner {...BLOCKER_NOTICES[blocker]} />;
}
