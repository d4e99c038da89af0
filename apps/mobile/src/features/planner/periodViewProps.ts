import type { PlannerPeriod } from '@creator-planner/core/planner/periods';

import type { ScheduleRequest } from '../../components/schedule/ScheduleSheet.tsx';

import type { PlannerSelection } from './usePlannerSelection.ts';

export interface SheetOpeners {
  openDraftPicker: (date: string) => void;
  openPostNow: (draftId: string) => void;
  openSchedule: (request: ScheduleRequest) => void;
}

/** The props of `WeekView` and `MonthView`. */
export interface PeriodViewProps {
  /** The week or month that contains `selection.date`. */
  period: PlannerPeriod;
  selection: PlannerSelection;
  onSelectDate: (date: string) => void;
  sheets: SheetOpeners;
}
