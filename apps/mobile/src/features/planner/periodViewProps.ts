import type { PlannerPeriod } from '@creator-planner/core/planner/periods';

import type { ScheduleRequest } from '../../components/schedule/ScheduleSheet.tsx';

export interface SheetOpeners {
  openDraftPicker: (date: string) => void;
  openPostNow: (draftId: string) => void;
  openSchedule: (request: ScheduleRequest) => void;
}

/** The props of `WeekView` and `MonthView`. */
export interface PeriodViewProps {
  /** The week or month that contains `selectedDate`. */
  period: PlannerPeriod;
  selectedDate: string;
  onSelectDate: (date: string) => void;
  sheets: SheetOpeners;
}
