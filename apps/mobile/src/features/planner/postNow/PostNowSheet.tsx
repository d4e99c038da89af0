import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { isOverdue, type ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduleRequest } from '../../../components/schedule/ScheduleSheet.tsx';
import { useNow } from '../../../data/useNow.ts';
import { useTimeFormat } from '../../../data/useTimeFormat.ts';
import { Badge, BadgeRow } from '../../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Sheet, SheetHeader } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/tokens.ts';
import type { SheetController } from '../../../ui/useSheet.ts';
import { LengthWarning } from '../LengthWarning.tsx';
import { usePostActions } from '../usePostActions.ts';

import { ActionTile } from './ActionTile.tsx';
import { PostingSteps } from './PostingSteps.tsx';

interface PostNowContentProps {
  post: ScheduledPost;
  closeSheet: (onClosed: () => void) => void;
  onEdit: () => void;
  onSaveSlides: () => void;
  onReschedule: () => void;
}

function PostNowContent({
  post,
  closeSheet,
  onEdit,
  onSaveSlides,
  onReschedule,
}: PostNowContentProps): ReactNode {
  const now = useNow();
  const { formatSlotTime } = useTimeFormat();
  const { togglePosted, removeSlot } = usePostActions(post);
  const { platform } = post.draft;

  return (
    <View style={styles.content}>
      <View style={styles.header}>
        <BadgeRow>
          <Badge label={PLATFORM_NAMES[platform]} icon={platform} tint={platform} />
          <Badge label={formatSlotTime(post)} />
          {post.posted && <Badge label="Posted" icon={Check} tint="accent" />}
          {isOverdue(post, now) && <Badge label="Not posted yet" tint="warning" />}
        </BadgeRow>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {getDraftTitle(post.draft)}
        </Text>
      </View>

      <LengthWarning post={post} />
      <PostingSteps draft={post.draft} onSaveSlides={() => closeSheet(onSaveSlides)} />

      <ButtonRow>
        <ActionTile icon={Pencil} label="Edit draft" onPress={() => closeSheet(onEdit)} />
        <ActionTile
          icon={CalendarClock}
          label="Reschedule"
          onPress={() => closeSheet(onReschedule)}
        />
        <ActionTile
          icon={CalendarX}
          label="Remove"
          color="danger"
          onPress={() => closeSheet(removeSlot)}
        />
      </ButtonRow>
      <Button
        label={post.posted ? 'Mark as not posted' : 'Mark as posted'}
        variant={post.posted ? 'secondary' : 'primary'}
        icon={post.posted ? undefined : Check}
        onPress={() => closeSheet(togglePosted)}
      />
    </View>
  );
}

interface PostNowSheetProps {
  /** Opened with the id of the post's draft. */
  state: SheetController<string>;
  posts: ScheduledPost[];
  /** Called after the sheet has closed. */
  onReschedule: (request: ScheduleRequest) => void;
}

/** Hands a post to its platform's app. Creator Planner publishes nothing itself. */
export function PostNowSheet({ state, posts, onReschedule }: PostNowSheetProps): ReactNode {
  const navigation = useNavigation();
  if (state.phase === 'closed') return null;

  const post = posts.find(({ draft }) => draft.id === state.value);

  /** The sheet opens again on return, because the remaining steps are in it. */
  function openCarouselExport(draftId: string): void {
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      state.open(draftId);
    });
    navigation.navigate('CarouselExport', { draftId });
  }

  return (
    <Sheet state={state}>
      {post ? (
        <PostNowContent
          post={post}
          closeSheet={state.close}
          onEdit={() => navigation.navigate('DraftEditor', { draftId: post.draft.id })}
          onSaveSlides={() => openCarouselExport(post.draft.id)}
          onReschedule={() => onReschedule({ draftId: post.draft.id })}
        />
      ) : (
        <>
          <SheetHeader title="This post is no longer scheduled" />
          <Button label="Close" variant="secondary" onPress={() => state.close()} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: { gap: spacing.sm, paddingVertical: spacing.xs },
});
