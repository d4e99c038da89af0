import { getFeedExcerpt } from '@creator-planner/core/preview/feedExcerpt';
import type { DraftContent } from '@creator-planner/core/records/draft';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';

import { Note } from '../../ui/Note.tsx';

const HOOK_MESSAGES = {
  missing: 'Write a hook to see how much of it shows',
  cut: '“more” is likely to cut your hook',
  whole: 'Your whole hook should show before “more”',
};
const TITLE_MESSAGES = {
  missing: 'Write a title to see how much of it shows',
  cut: 'The feed is likely to cut your title',
  whole: 'Your whole title should show in the feed',
};

export function HookVisibilityNote({ draft }: { draft: DraftContent }): ReactNode {
  const messages = draft.platform === 'youtube' ? TITLE_MESSAGES : HOOK_MESSAGES;

  if (draft.hook.trim() === '') return <Note icon={Info} text={messages.missing} />;
  if (getFeedExcerpt(draft).isHookCut)
    return <Note icon={Scissors} color="warning" text={messages.cut} />;
  return <Note icon={CircleCheck} color="success" text={messages.whole} />;
}
