import { useScrollToTop } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { OfflineBanner } from '../../../components/OfflineBanner.tsx';
import { spacing } from '../../../ui/tokens.ts';
import type { PeriodViewProps } from '../periodViewProps.ts';
import { TimeZoneOffer } from '../TimeZoneOffer.tsx';

import { DayRow } from './DayRow.tsx';
import { DraggablePost } from './DraggablePost.tsx';
import { DragPreview } from './DragPreview.tsx';
import { useScrollToSelection } from './useScrollToSelection.ts';
import { useWeekDrag } from './useWeekDrag.ts';
import { useWeekLayout } from './useWeekLayout.ts';
import { WeekProgress } from './WeekProgress.tsx';
import { WeekSwitcher } from './WeekSwitcher.tsx';

export function WeekView({ period, selection, onSelectDate, sheets }: PeriodViewProps): ReactNode {
  const { layout, measureViewport, measureContent, measureHeader, measureDay } = useWeekLayout();
  const { drag, scrollRef, scrollOffset, handleScroll } = useWeekDrag(period.days, layout);
  useScrollToTop(scrollRef);
  useScrollToSelection(selection, layout, { scrollRef, scrollOffset });

  return (
    <View onLayout={measureViewport} style={styles.viewport}>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        onContentSizeChange={measureContent}
        contentContainerStyle={styles.content}
      >
        <View onLayout={measureHeader} style={styles.header}>
          <OfflineBanner />
          <TimeZoneOffer />
          <View>
            <WeekProgress week={period} selectedDate={selection.date} />
            <WeekSwitcher selectedDate={selection.date} onSelectDate={onSelectDate} />
          </View>
        </View>

        {period.days.map((day, dayIndex) => (
          <DayRow
            key={dayIndex}
            day={day}
            isDropTarget={day.date === drag.targetDate}
            onAddPost={() => sheets.openDraftPicker(day.date)}
            onLayout={(event) => measureDay(dayIndex, event)}
          >
            {day.posts.map((post) => (
              <DraggablePost key={post.draft.id} post={post} drag={drag} sheets={sheets} />
            ))}
          </DayRow>
        ))}
      </Animated.ScrollView>

      {drag.post && <DragPreview post={drag.post} drag={drag} viewportTop={layout.viewportTop} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
