import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { pressButton, waitForRows } from '../../../../../../test/support/app/interactions.ts';
import { launchPlanner } from '../../../../../../test/support/app/launchPlanner.ts';
import { buildPostRecords } from '../../../../../../test/support/scheduledPosts.ts';

const DAY_HEIGHT = 60;
const MONDAY_Y = 0.5 * DAY_HEIGHT;
const WEDNESDAY_Y = 2.5 * DAY_HEIGHT;
const FRIDAY_Y = 4.5 * DAY_HEIGHT;
const records = buildPostRecords({ slot: { date: '2027-01-13', time: '07:15' } });
const postedRecords = buildPostRecords({ slot: { date: '2027-01-13', posted: true } });

function getPostCard() {
  return screen.getByRole('button', { name: /^Desk resets/ });
}

async function dragPostTo(absoluteY) {
  // Jest computes no layout, so each day's row receives its height here.
  for (const addButton of screen.getAllByRole('button', { name: /^Add a post on/ })) {
    await fireEvent(addButton.parent, 'layout', {
      nativeEvent: { layout: { height: DAY_HEIGHT } },
    });
  }

  const gesture = createGestureController('drag-post');
  await act(async () => gesture.begin());
  await act(async () => gesture.activate({ absoluteY: WEDNESDAY_Y }));
  await act(async () => gesture.update({ absoluteY }));
  return gesture;
}

async function dropPostAt(absoluteY) {
  const gesture = await dragPostTo(absoluteY);
  await act(async () => gesture.end({ absoluteY }));
}

test('a drop on another day changes the date and keeps the time', async () => {
  await launchPlanner(records);

  await dropPostAt(FRIDAY_Y);

  await waitForRows('select date, time from slots', [{ date: '2027-01-15', time: '07:15' }]);
});

test('the day under the pointer is the drop target', async () => {
  await launchPlanner(records);

  await dragPostTo(FRIDAY_Y);

  expect(await screen.findByText('Move to Friday')).toBeOnTheScreen();
});

test('the lift, the drop target and the drop each play a haptic', async () => {
  const { services } = await launchPlanner(records);
  services.haptics.playFeedback.mockClear();

  const gesture = await dragPostTo(FRIDAY_Y);
  await screen.findByText('Move to Friday');
  await act(async () => gesture.end());

  expect(services.haptics.playFeedback.mock.calls.flat()).toEqual([
    'impact',
    'selection',
    'success',
  ]);
});

test('Undo reverts a drop', async () => {
  await launchPlanner(records);
  await dropPostAt(FRIDAY_Y);

  await pressButton('Undo');

  expect(getPostCard()).toHaveAccessibleName(/Wednesday 13 January/);
});

test.each([
  ['2027-01-15', false, FRIDAY_Y],
  ['2027-01-11', true, MONDAY_Y],
])('a posted slot dropped on %s has posted = %s', async (date, posted, absoluteY) => {
  await launchPlanner(postedRecords);

  await dropPostAt(absoluteY);

  await waitForRows('select date, posted from slots', [{ date, posted }]);
});

test('Undo of a drop marks a posted slot as posted again', async () => {
  await launchPlanner(postedRecords);
  await dropPostAt(FRIDAY_Y);

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: /^Posted/ })).toBeChecked();
});

test('a drop outside the days changes nothing', async () => {
  await launchPlanner(records);

  await dropPostAt(8 * DAY_HEIGHT);

  expect(getPostCard()).toHaveAccessibleName(/Wednesday 13 January/);
});

test('a drag that the system cancels changes nothing', async () => {
  await launchPlanner(records);
  const gesture = await dragPostTo(FRIDAY_Y);

  await act(async () => gesture.cancel());

  expect(getPostCard()).toHaveAccessibleName(/Wednesday 13 January/);
});

test.each([
  ['moveToPreviousDay', '2027-01-12'],
  ['moveToNextDay', '2027-01-14'],
])('the accessibility action %s moves the slot to %s', async (actionName, expectedDate) => {
  await launchPlanner(records);

  await fireEvent(getPostCard(), 'accessibilityAction', { nativeEvent: { actionName } });

  await waitForRows('select date from slots', [{ date: expectedDate }]);
});
