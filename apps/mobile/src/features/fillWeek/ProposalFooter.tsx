import type { ProposedPost } from '@creator-planner/core/planner/proposeWeek';
import { formatCount } from '@creator-planner/core/text/numberText';
import { getWeekStart } from '@creator-planner/core/time/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { scheduleDraft } from '../../data/drafts/draftActions.ts';
import { useNow } from '../../data/useNow.ts';
import { useProfile } from '../../data/useProfile.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';
import { showToast } from '../../ui/toast.ts';

interface ProposalFooterProps {
  /** The posts to schedule. */
  posts: ProposedPost[];
  weekStart: string;
  existingPostCount: number;
  onScheduled: () => void;
}

export function ProposalFooter({
  posts,
  weekStart,
  existingPostCount,
  onScheduled,
}: ProposalFooterProps): ReactNode {
  const { store } = useAccount();
  const { diagnostics, haptics } = useServices();
  const { weeklyTarget } = useProfile();
  const now = useNow();
  const countText = formatCount(posts.length, 'post');
  // The creator can move a proposed post to another week.
  const weekPosts = posts.filter(({ slotTime }) => getWeekStart(slotTime.date) === weekStart);

  function deleteSlots(): void {
    for (const { draft } of posts) store.deleteRecord('slots', draft.id);
  }

  function schedulePosts(): void {
    for (const { draft, slotTime } of posts) {
      scheduleDraft(store, { draftId: draft.id, slotTime, now });
      diagnostics.logEvent({ name: 'post_scheduled', platform: draft.platform });
    }

    haptics.playFeedback('success');
    showToast({
      message: `${countText} scheduled`,
      action: { label: 'Undo', onPress: deleteSlots },
    });
    onScheduled();
  }

  if (posts.length === 0) {
    return (
      <>
        <Note text="Pick at least one draft." />
        <Button label="Schedule" icon={CalendarDays} disabled />
      </>
    );
  }

  return (
    <>
      <Note
        text={`That makes ${existingPostCount + weekPosts.length} of ${weeklyTarget} for the week.`}
      />
      <Button label={`Schedule ${countText}`} icon={CalendarDays} onPress={schedulePosts} />
    </>
  );
}
