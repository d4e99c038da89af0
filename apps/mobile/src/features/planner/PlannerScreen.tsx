import { buildMonth, buildWeek, type PlannerPeriod } from '@creator-planner/core/planner/periods';
import { formatCount } from '@creator-planner/core/text/numberText';
import { getWeekStart } from '@creator-planner/core/time/calendar';
import { formatDate, formatWeekRange } from '@creator-planner/core/time/dateText';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useMemo } from 'react';

import { type ScheduleRequest, ScheduleSheet } from '../../components/schedule/ScheduleSheet.tsx';
import { useScheduledPosts } from '../../data/drafts/useScheduledPosts.ts';
import type { TabParamList } from '../../navigation/routes.ts';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { TabScreen } from '../../ui/TabScreen.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { DraftPickerSheet } from './DraftPickerSheet.tsx';
import { MonthView } from './month/MonthView.tsx';
import type { SheetOpeners } from './periodViewProps.ts';
import { PostNowSheet } from './postNow/PostNowSheet.tsx';
import { usePostNowSheet } from './postNow/usePostNowSheet.ts';
import { type PlannerSelection, usePlannerSelection } from './usePlannerSelection.ts';
import { WeekView } from './week/WeekView.tsx';

const MODE_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

function describePeriod({ mode, date }: PlannerSelection, { postCount }: PlannerPeriod): string {
  if (mode === 'week') return formatWeekRange(getWeekStart(date), 'LLLL');
  return `${formatCount(postCount, 'post')} in ${formatDate(date, 'LLLL')}`;
}

export function PlannerScreen({ route }: BottomTabScreenProps<TabParamList, 'Planner'>): ReactNode {
  const [selection, setSelection] = usePlannerSelection(route.params);
  const posts = useScheduledPosts();
  const draftPickerSheet = useSheet<string>();
  const scheduleSheet = useSheet<ScheduleRequest>();
  const postNowSheet = usePostNowSheet(route.params);

  const { mode, date } = selection;
  const period = useMemo(
    () => (mode === 'week' ? buildWeek(date, posts) : buildMonth(date, posts)),
    [mode, date, posts],
  );
  const PeriodView = mode === 'week' ? WeekView : MonthView;

  const sheets: SheetOpeners = {
    openDraftPicker: draftPickerSheet.open,
    openPostNow: postNowSheet.open,
    openSchedule: scheduleSheet.open,
  };

  return (
    <TabScreen
      title="Planner"
      subtitle={describePeriod(selection, period)}
      isScrollable={false}
      accessory={
        <SegmentedControl
          options={MODE_OPTIONS}
          value={mode}
          onChange={(nextMode) => setSelection({ mode: nextMode, date, shouldScroll: true })}
        />
      }
    >
      <PeriodView
        period={period}
        selection={selection}
        onSelectDate={(nextDate) => setSelection({ mode, date: nextDate, shouldScroll: false })}
        sheets={sheets}
      />

      <DraftPickerSheet state={draftPickerSheet} onSelect={scheduleSheet.open} />
      <PostNowSheet state={postNowSheet} posts={posts} onReschedule={scheduleSheet.open} />
      <ScheduleSheet
        state={scheduleSheet}
        onScheduled={(slotTime) => setSelection({ mode, date: slotTime.date, shouldScroll: true })}
      />
    </TabScreen>
  );
}
