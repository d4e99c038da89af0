import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { isOverdue, type ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import { addDays } from '@creator-planner/core/time/calendar';
import { formatLongDate } from '@creator-planner/core/time/dateText';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useReminderTimeText } from '../../data/reminders/useReminderTimeText.ts';
import { useNow } from '../../data/useNow.ts';
import { useTimeFormat } from '../../data/useTimeFormat.ts';
import { CheckCircle } from '../../ui/CheckCircle.tsx';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { TINTS } from '../../ui/colors.ts';
import { useColors } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { LengthWarning } from './LengthWarning.tsx';
import type { SheetOpeners } from './periodViewProps.ts';
import { PostSummary } from './PostSummary.tsx';
import { usePostActions } from './usePostActions.ts';

const MOVE_ACTIONS = [
  { name: 'moveToPreviousDay', label: 'Move to the day before' },
  { name: 'moveToNextDay', label: 'Move to the day after' },
];

function suppressPress(): void {
  // `Pressable` does not call `onPress` after it has called an `onLongPress` handler.
}

function useStatusText(post: ScheduledPost): string {
  const now = useNow();
  const timeText = useTimeFormat().formatTime(post.time);
  const reminderTimeText = useReminderTimeText(post);
  const isCompact = useIsCompactLayout();

  if (post.posted) return `${timeText} · Posted`;
  if (isOverdue(post, now)) return `${timeText} · Not posted yet`;
  if (!reminderTimeText) return timeText;
  return isCompact ? `${timeText} · Reminder on` : `${timeText} · Reminder at ${reminderTimeText}`;
}

interface PostCardProps {
  post: ScheduledPost;
  sheets: SheetOpeners;
  /** A longer press does not open the post. Without it, a press of any duration does. */
  maxPressDurationMs?: number;
}

export function PostCard({ post, sheets, maxPressDurationMs }: PostCardProps): ReactNode {
  const colors = useColors();
  const now = useNow();
  const statusText = useStatusText(post);
  const { togglePosted, moveToDate } = usePostActions(post);

  const { draft } = post;
  const title = getDraftTitle(draft);
  const labelParts = [title, PLATFORM_NAMES[draft.platform], formatLongDate(post.date), statusText];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveToPreviousDay') moveToDate(addDays(post.date, -1));
    if (nativeEvent.actionName === 'moveToNextDay') moveToDate(addDays(post.date, 1));
  }

  return (
    <View style={[styles.card, { backgroundColor: colors[TINTS[draft.platform].background] }]}>
      <View style={styles.mainRow}>
        <Touchable
          aria-label={labelParts.join(', ')}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => sheets.openPostNow(draft.id)}
          delayLongPress={maxPressDurationMs}
          onLongPress={maxPressDurationMs ? suppressPress : undefined}
          style={styles.summary}
        >
          <PostSummary draft={draft} statusText={statusText} />
        </Touchable>
        <Touchable
          role="checkbox"
          aria-label={`Posted: ${title}`}
          aria-checked={post.posted}
          onPress={togglePosted}
          style={styles.checkbox}
        >
          <CheckCircle isChecked={post.posted} />
        </Touchable>
      </View>

      <LengthWarning post={post} style={styles.details} />
      {isOverdue(post, now) && (
        <View style={[styles.details, styles.overdueActions]}>
          <ChipGroup>
            <Chip role="button" label="Mark posted" onPress={togglePosted} />
            <Chip
              role="button"
              label="Reschedule"
              onPress={() => sheets.openSchedule({ draftId: draft.id })}
            />
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.field },
  mainRow: { flexDirection: 'row' },
  summary: { flex: 1 },
  checkbox: { justifyContent: 'center', paddingLeft: spacing.sm, paddingRight: spacing.md },
  details: { marginTop: -spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  overdueActions: { paddingLeft: spacing.sm, paddingRight: 0 },
});
