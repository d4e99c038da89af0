import { getIsoDate, getWeekOffset } from '@creator-planner/core/time/calendar';
import { useState } from 'react';

import { useNow } from '../../data/useNow.ts';
import type { TabParamList } from '../../navigation/routes.ts';

export interface PlannerSelection {
  mode: 'week' | 'month';
  date: string;
  /** Whether the week view scrolls to `date`. It does so once for each selection object. */
  shouldScroll: boolean;
}

/** State that follows `params.date`, and follows today while the current week is selected. */
export function usePlannerSelection(
  params: TabParamList['Planner'],
): [PlannerSelection, (selection: PlannerSelection) => void] {
  const today = getIsoDate(useNow());
  const [selection, setSelection] = useState<PlannerSelection>({
    mode: 'week',
    date: params?.date ?? today,
    shouldScroll: true,
  });

  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    const wasCurrentWeek = getWeekOffset(previousToday, selection.date) === 0;
    if (wasCurrentWeek) setSelection({ ...selection, date: today, shouldScroll: true });
  }

  // Each navigation creates a new `params` object, also when it repeats the previous date.
  const [previousParams, setPreviousParams] = useState(params);
  if (params !== previousParams) {
    setPreviousParams(params);
    if (params?.date) setSelection({ mode: 'week', date: params.date, shouldScroll: true });
  }

  return [selection, setSelection];
}
