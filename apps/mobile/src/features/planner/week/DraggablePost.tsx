import type { ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../services/ServicesContext.ts';
import type { SheetOpeners } from '../periodViewProps.ts';
import { PostCard } from '../PostCard.tsx';
import { usePostActions } from '../usePostActions.ts';

import type { WeekDrag } from './useWeekDrag.ts';

interface DraggablePostProps {
  post: ScheduledPost;
  drag: WeekDrag;
  sheets: SheetOpeners;
}

const LONG_PRESS_DURATION_MS = 300;
const MOVEMENT_THRESHOLD = 10;

export function DraggablePost({ post, drag, sheets }: DraggablePostProps): ReactNode {
  const { pointerY, pointerOffsetY, hasPointerMoved, findDateAtPointer, setDraggedDraftId } = drag;
  const { haptics } = useServices();
  const { moveToDate } = usePostActions(post);
  const isDragged = drag.post === post;

  // A change from another device can unmount this post, and the gesture then reports no end.
  useEffect(() => {
    if (isDragged) return () => setDraggedDraftId(null);
  }, [isDragged, setDraggedDraftId]);

  function startDrag(): void {
    setDraggedDraftId(post.draft.id);
    haptics.playFeedback('impact');
  }

  function endDrag(dropDate: string | undefined): void {
    setDraggedDraftId(null);
    if (dropDate && dropDate !== post.date) moveToDate(dropDate);
  }

  const gesture = usePanGesture({
    testID: `drag-${post.draft.id}`,
    enabled: isDragged || !drag.post,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: (event) => {
      pointerY.set(event.absoluteY);
      pointerOffsetY.set(event.y);
      hasPointerMoved.set(false);
      scheduleOnRN(startDrag);
    },
    onUpdate: (event) => {
      pointerY.set(event.absoluteY);
      if (Math.abs(event.translationY) > MOVEMENT_THRESHOLD) hasPointerMoved.set(true);
    },
    onDeactivate: (event) => {
      scheduleOnRN(endDrag, event.canceled ? undefined : findDateAtPointer());
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      {/* A collapsable view would be recreated during the gesture, when its opacity changes. */}
      <View collapsable={false} style={isDragged && styles.dragSource}>
        <PostCard post={post} sheets={sheets} maxPressDurationMs={LONG_PRESS_DURATION_MS} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragSource: { opacity: 0.3 },
});
