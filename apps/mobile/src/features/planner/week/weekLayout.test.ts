import { findDayIndex, getEdgeScrollVelocity } from './weekLayout.ts';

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
