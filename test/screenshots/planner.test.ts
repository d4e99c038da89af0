import { getCenter, startDrag } from '../support/browser/dragPost.ts';
import { test } from '../support/browser/screenshotFixtures.ts';
import { buildSlot } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

const FULL_WEEK_ACCOUNT = {
  ...LIVED_IN_ACCOUNT,
  slots: [
    ...LIVED_IN_ACCOUNT.slots,
    buildSlot({ draftId: 'linkedin', date: '2027-01-12', time: '08:30' }),
    buildSlot({ draftId: 'carousel', date: '2027-01-13', time: '12:00' }),
    buildSlot({ draftId: 'youtube', date: '2027-01-16', time: '12:00' }),
  ],
};

test('planner', async ({ app, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Planner');
  await captureState('planner-week');

  await app.pressButton('Next week');
  await captureState('planner-next-week');

  await app.pressButton('Back to today');
  await app.pressControl('tab', 'Month');
  await app.pressControl('radio', /^Wednesday 13 January/);
  await captureState('planner-month');

  await app.pressButton(/^Add a post/);
  await captureState('planner-draft-picker');
});

test('planner drag', async ({ app, page, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Planner');

  await startDrag(page, 'One mat, five moves');
  const { x, y } = await getCenter(app.findControl('button', 'Add a post on Tuesday 12 January'));
  await page.mouse.move(x, y + 27, { steps: 8 });
  await captureState('planner-dragging');
});

async function openScheduleSheet(app, dateText) {
  await app.launch({ ...LIVED_IN_ACCOUNT, profile: { remindersOn: false } });
  await app.openTab('Planner');
  await app.pressButton(`Add a post on ${dateText}`);
  await app.pressButton(/The towel workout/);
}

test('schedule sheet', async ({ app, captureState }) => {
  await openScheduleSheet(app, 'Friday 15 January');
  await captureState('schedule');

  await app.pressButton(/^Schedule for/);
  await captureState('schedule-reminder-offer');
});

test('schedule sheet past date', async ({ app, captureState }) => {
  await openScheduleSheet(app, 'Monday 11 January');

  // A click would scroll the sheet's container if the sheet were still sliding in.
  await app.findControl('button', 'Other').dispatchEvent('click');
  await captureState('schedule-past-other-time');
});

test('post now', async ({ app, captureState }) => {
  await app.launch(FULL_WEEK_ACCOUNT);
  await app.openTab('Planner');
  await captureState('planner-above-target');

  await app.pressButton(/^Your back isn’t tired/);
  await captureState('post-now-carousel');

  await app.pressButton('Mark as posted');
  await app.pressButton(/^One mat, five moves/);
  await captureState('post-now-posted');

  await app.pressButton('Remove');
  await captureState('planner-slot-removed');
});

test('planner first use', async ({ app, context, captureState }) => {
  await app.launch();
  await app.openTab('Planner');
  await captureState('planner-first-use');

  await context.setOffline(true);
  await captureState('planner-offline');

  await app.pressButton('Add a post on Wednesday 13 January');
  await captureState('planner-no-drafts');
});

test('planner long text', async ({ app, captureState }) => {
  await app.launch({
    ...LONG_TEXT_ACCOUNT,
    slots: [...LONG_TEXT_ACCOUNT.slots, buildSlot({ draftId: 'emoji', time: '23:59' })],
  });
  await app.openTab('Planner');
  await captureState('planner-time-zone-offer');

  await app.pressButton('Not now');
  await captureState('planner-long-text');

  await app.pressControl('tab', 'Month');
  await app.pressControl('radio', /^Wednesday 13 January/);
  await captureState('planner-month-long-text');

  await app.pressButton(/^Over the limit/);
  await captureState('post-now-over-limit');

  await app.pressButton('Reschedule');
  await captureState('schedule-over-limit');
});
