/** Measurements of the week view, in points. The days follow the header without gaps. */
export interface WeekLayout {
  /** From the top of the window. */
  viewportTop: number;
  viewportHeight: number;
  contentHeight: number;
  headerHeight: number;
  dayHeights: number[];
}

const EDGE_HEIGHT = 64;
const MAX_SCROLL_POINTS_PER_MS = 0.6;
/** The space kept below a day that is scrolled into view, so that a toast does not cover it. */
const SCROLL_MARGIN = 80;

/** The index of the day at `pointerY`, a window coordinate, or -1 if no day is there. */
export function findDayIndex(layout: WeekLayout, pointerY: number, scrollOffset: number): number {
  'worklet';
  let dayTop = layout.viewportTop + layout.headerHeight - scrollOffset;

  for (const [dayIndex, dayHeight] of layout.dayHeights.entries()) {
    if (pointerY >= dayTop && pointerY < dayTop + dayHeight) return dayIndex;
    dayTop += dayHeight;
  }
  return -1;
}

/**
 * The offset nearest to `scrollOffset` at which the day at `dayIndex` is visible. A day taller than
 * the viewport is aligned with its top.
 */
export function getScrollOffsetForDay(
  layout: WeekLayout,
  dayIndex: number,
  scrollOffset: number,
): number {
  const { headerHeight, dayHeights, viewportHeight } = layout;
  const dayTop = dayHeights.slice(0, dayIndex).reduce((top, height) => top + height, headerHeight);
  const dayBottom = dayTop + (dayHeights[dayIndex] ?? 0);

  const minOffset = dayBottom + SCROLL_MARGIN - viewportHeight;
  return Math.min(Math.max(scrollOffset, minOffset), dayTop);
}

/** In points per millisecond: negative near the viewport's top edge, positive near its bottom. */
export function getEdgeScrollVelocity(layout: WeekLayout, pointerY: number): number {
  'worklet';
  const topOverlap = layout.viewportTop + EDGE_HEIGHT - pointerY;
  const bottomOverlap = pointerY - (layout.viewportTop + layout.viewportHeight - EDGE_HEIGHT);

  if (topOverlap > 0) return -MAX_SCROLL_POINTS_PER_MS * Math.min(topOverlap / EDGE_HEIGHT, 1);
  if (bottomOverlap > 0) return MAX_SCROLL_POINTS_PER_MS * Math.min(bottomOverlap / EDGE_HEIGHT, 1);
  return 0;
}
