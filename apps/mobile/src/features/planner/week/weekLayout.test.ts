import { findDayIndex, getEdgeScrollVelocity, getScrollOffsetForDay } from './weekLayout.ts';

const layout = {
  viewportTop: 100,
  viewportHeight: 400,
  contentHeight: 700,
  headerHeight: 150,
  dayHeights: [50, 200, 50, 50, 50, 50, 50],
};

test.each([
  [249, -1],
  [250, 0],
  [499, 1],
  [500, 2],
  [750, -1],
])('the pointer at %i is over the day with index %i', (pointerY, expected) => {
  expect(findDayIndex(layout, pointerY, 0)).toBe(expected);
});

test('scrolling moves a later day under a stationary pointer', () => {
  expect(findDayIndex(layout, 250, 300)).toBe(3);
});

test.each([
  [110, -1],
  [300, 0],
  [490, 1],
])('the pointer at %i scrolls in direction %i', (pointerY, expected) => {
  expect(Math.sign(getEdgeScrollVelocity(layout, pointerY))).toBe(expected);
});

test('the scroll velocity does not increase beyond the edge', () => {
  expect(getEdgeScrollVelocity(layout, 900)).toBe(getEdgeScrollVelocity(layout, 500));
});

test('a visible day keeps the scroll offset', () => {
  expect(getScrollOffsetForDay(layout, 0, 20)).toBe(20);
});

test('a day below the viewport is scrolled to the margin above its bottom', () => {
  expect(getScrollOffsetForDay(layout, 3, 0)).toBe(180);
});

test('a day above the viewport is scrolled to its top', () => {
  expect(getScrollOffsetForDay(layout, 0, 300)).toBe(150);
});

test('a day taller than the viewport is aligned with its top', () => {
  expect(getScrollOffsetForDay({ ...layout, viewportHeight: 150 }, 1, 0)).toBe(200);
});
