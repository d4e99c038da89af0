import { expect } from '@playwright/test';

import { movePointerToDay, startDrag } from '../support/browser/dragPost.ts';
import { test } from '../support/browser/fixtures.ts';
import { buildDraft, buildSlot } from '../support/builders.ts';
import { buildPostRecords } from '../support/scheduledPosts.ts';

async function launchPlanner(app, postFields) {
  const otherDevice = await app.launch(buildPostRecords(postFields));
  await app.openTab('Planner');
  return otherDevice;
}

/** Monday's posts fill more than the viewport. "Towel workout" is an unscheduled draft. */
async function launchBusyWeek(app) {
  const drafts = Array.from({ length: 8 }, () => buildDraft());
  const slots = drafts.map(({ id }) => buildSlot({ draftId: id, date: '2027-01-11' }));
  const newestDraft = buildDraft({ hook: 'Towel workout', updatedAt: '2027-01-05T09:00:00.000Z' });
  await app.launch({ drafts: [...drafts, newestDraft], slots });
}

test('a busy week opens at today', async ({ app }) => {
  await launchBusyWeek(app);

  await app.openTab('Planner');

  await expect(app.findControl('button', 'Add a post on Tuesday 12 January')).toBeInViewport();
});

test('a busy week scrolls to the post that was just scheduled', async ({ app }) => {
  await launchBusyWeek(app);
  await app.openTab('Planner');
  await app.openTab('Create');
  await app.pressButton(/Towel workout/);

  await app.pressButton('Schedule');
  await app.pressControl('radio', 'Sunday 17 January');
  await app.pressButton(/^Schedule for/);

  await expect(app.findControl('checkbox', 'Posted: Towel workout')).toBeInViewport({ ratio: 1 });
});

test('a long-press drag moves a post to another day and keeps its time', async ({ app, page }) => {
  const otherDevice = await launchPlanner(app, { slot: { time: '07:15' } });

  await startDrag(page, 'Desk resets');
  await movePointerToDay(page, 'Friday 15 January');
  await page.mouse.up();

  await expect
    .poll(() => otherDevice.listRecords('slots'))
    .toMatchObject([{ date: '2027-01-15', time: '07:15' }]);
});

test('a drag at the bottom edge scrolls to the end of the week', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchPlanner(app);
  const sunday = app.findControl('button', 'Add a post on Sunday 17 January');
  await expect(sunday).not.toBeInViewport();
  const tabBarBox = await app.findControl('tab', 'Planner').boundingBox();

  await startDrag(page, 'Desk resets');
  await page.mouse.move(tabBarBox.x, tabBarBox.y - 30, { steps: 8 });

  await expect(app.findText('Move to Sunday')).toBeInViewport({ ratio: 1 });
});

test('a long press that is released in place does not open the post', async ({ app, page }) => {
  await launchPlanner(app);

  await app.findText('Desk resets').click({ delay: 1_000 });
  await app.pressButton('Next week');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Post now opens again after the slides have been saved', async ({ app }) => {
  await launchPlanner(app, { draft: { slides: [{ heading: 'Sit tall', text: 'Breathe.' }] } });
  await app.pressButton(/^Desk resets/);

  await app.pressButton('Save the slides');
  await app.pressButton('Back');

  await expect(app.findControl('button', 'Open Instagram')).toBeInViewport();
});
