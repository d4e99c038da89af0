import type { ScheduledPost } from '@creator-planner/core/planner/scheduledPosts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../services/ServicesContext.ts';
import { usePostActions } from '../usePostActions.ts';

import type { WeekDrag } from './useWeekDrag.ts';

interface DraggablePostProps {
  post: ScheduledPost;
  drag: WeekDrag;
  children: ReactNode;
}

const LONG_PRESS_DURATION_MS = 300;

export function DraggablePost({ post, drag, children }: DraggablePostProps): ReactNode {
  const { pointerY, pointerOffsetY, findDateAtPointer, setDraggedDraftId } = drag;
  const { haptics } = useServices();
  const { moveToDate } = usePostActions(post);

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
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: (event) => {
      pointerY.set(event.absoluteY);
      pointerOffsetY.set(event.y);
      scheduleOnRN(startDrag);
    },
    onUpdate: (event) => {
      pointerY.set(event.absoluteY);
    },
    onDeactivate: (event) => {
      scheduleOnRN(endDrag, event.canceled ? undefined : findDateAtPointer());
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      {/* A collapsable view would be recreated during the gesture, when its opacity changes. */}
      <View collapsable={false} style={drag.post === post && styles.dragSource}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragSource: { opacity: 0.3 },
});
