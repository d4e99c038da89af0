import { act, screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { setAppState } from '../../../../../test/support/app/launchApp.tsx';
import { launchPlanner } from '../../../../../test/support/app/launchPlanner.ts';
import {
  buildAudit,
  buildDraft,
  buildIdea,
  buildTrend,
} from '../../../../../test/support/builders.ts';
import { buildPostRecords } from '../../../../../test/support/scheduledPosts.ts';

const twoDrafts = {
  drafts: [buildDraft({ id: 'other', hook: 'Towel workout' }), buildDraft({ id: 'best' })],
  audits: [buildAudit({ draftId: 'best' })],
};

async function openFillWeek(records) {
  const app = await launchPlanner(records);
  await pressButton('Fill my week');
  return app;
}

test('confirming schedules the best-scoring draft', async () => {
  await openFillWeek({ ...twoDrafts, profile: { weeklyTarget: 1 } });

  await pressButton('Schedule 1 post');

  await waitForRows('select id from slots', [{ id: 'best' }]);
});

test('an unchecked draft is not scheduled', async () => {
  await openFillWeek(twoDrafts);

  await pressControl('checkbox', /Towel workout/);
  await pressButton('Schedule 1 post');

  await waitForRows('select id from slots', [{ id: 'best' }]);
});

test('an adjusted time is scheduled', async () => {
  await openFillWeek({ drafts: [buildDraft()] });

  await pressButton('Tuesday 12, 18:00');
  await pressControl('radio', 'Friday 15 January');
  await pressControl('radio', '12:00');
  await pressButton('Use Fri 12:00');
  await pressButton('Schedule 1 post');

  await waitForRows('select date, time from slots', [{ date: '2027-01-15', time: '12:00' }]);
});

test('a time cannot be adjusted into the past', async () => {
  await openFillWeek({ drafts: [buildDraft()] });

  await pressButton('Tuesday 12, 18:00');
  await pressControl('radio', '08:30');

  expect(screen.getByRole('button', { name: 'Use Tue 08:30' })).toBeDisabled();
});

test('one Undo removes every added slot and no other', async () => {
  const { drafts, slots } = buildPostRecords();
  await openFillWeek({ drafts: [...drafts, ...twoDrafts.drafts], slots });
  await pressButton('Schedule 2 posts');
  await screen.findByText('3/4');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: /^Posted/ })).toHaveAccessibleName(/Desk resets/);
});

test('the week is filled offline', async () => {
  const { phone } = await launchPlanner(twoDrafts);
  await act(() => phone.setConnected(false));

  await pressButton('Fill my week');
  await pressButton('Schedule 2 posts');

  expect(await screen.findByText('2/4')).toBeOnTheScreen();
});

test('reminders can be turned on beside the proposal', async () => {
  await openFillWeek(twoDrafts);

  await pressButton('Remind me');

  await waitForRows('select reminders_on from profiles', [{ remindersOn: true }]);
});

test('with too few drafts, a top trend leads to Post Builder', async () => {
  await openFillWeek({ ...twoDrafts, trends: [buildTrend({ title: 'Myth or fact' })] });

  await pressButton(/Myth or fact/);

  expect(await screen.findByLabelText('Topic')).toHaveDisplayValue('Myth or fact');
});

test('without drafts, a waiting idea leads to the Pipeline', async () => {
  await openFillWeek({ ideas: [buildIdea({ rawText: 'Kettle workout' })] });

  await pressButton('Kettle workout');

  expect(await screen.findByRole('button', { name: 'Structure' })).toBeOnTheScreen();
});

test('late on Sunday the next week is offered', async () => {
  const { phone } = await openFillWeek(twoDrafts);
  phone.advanceTime({ days: 5, hours: 12 });
  await setAppState('active');

  await pressButton('Fill next week');

  expect(screen.getByRole('button', { name: 'Monday 18, 18:00' })).toBeOnTheScreen();
});

test('a week that meets its target has no Fill my week button', async () => {
  await launchPlanner({ ...buildPostRecords(), profile: { weeklyTarget: 1 } });

  expect(screen.queryByText('Fill my week')).not.toBeOnTheScreen();
});

test('a past week has no Fill my week button', async () => {
  await launchPlanner();

  await pressButton('Previous week');

  expect(screen.queryByText('Fill my week')).not.toBeOnTheScreen();
});
