import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../../../../../test/support/app/interactions.ts';
import { createPhone, launchApp } from '../../../../../test/support/app/launchApp.tsx';
import { buildAudit, buildDraft, buildSlot } from '../../../../../test/support/builders.ts';

const scheduledDraft = buildDraft({ hook: 'Draft A', updatedAt: '2027-01-05T00:00:00.000Z' });
const carouselDraft = buildDraft({
  hook: 'Draft B',
  platform: 'linkedin',
  slides: [{ heading: 'Café stretches', text: '' }],
  isConflictCopy: true,
  updatedAt: '2027-01-06T00:00:00.000Z',
});

async function openDrafts(options) {
  await launchApp({
    drafts: [scheduledDraft, carouselDraft],
    slots: [buildSlot({ draftId: scheduledDraft.id })],
    ...options,
  });
  await openTab('Create');
  await pressButton('See all 2');
}

function getTitles() {
  return screen.getAllByText(/^Draft \w$/).map((title) => title.props.children);
}

test('drafts are listed with the most recently edited first', async () => {
  await openDrafts();

  expect(getTitles()).toEqual(['Draft B', 'Draft A']);
});

test('search covers slides, without case or accents', async () => {
  await openDrafts();

  await enterText('Search drafts', 'CAFE');

  expect(getTitles()).toEqual(['Draft B']);
});

test('drafts can be filtered by status', async () => {
  await openDrafts();

  await pressControl('radio', 'Scheduled');

  expect(getTitles()).toEqual(['Draft A']);
});

test('drafts can be filtered by platform', async () => {
  await openDrafts();

  await pressButton('Platform');
  await pressControl('radio', 'LinkedIn');

  expect(getTitles()).toEqual(['Draft B']);
});

test('a conflict copy is labelled', async () => {
  await openDrafts();

  expect(screen.getByText('Conflict copy')).toBeOnTheScreen();
});

test('a score for older text is marked', async () => {
  await openDrafts({ audits: [buildAudit({ draftId: scheduledDraft.id, contentHash: 'older' })] });

  expect(screen.getByText('Edited since audit')).toBeOnTheScreen();
});

test("a slot's time follows the device's 12-hour format", async () => {
  const phone = createPhone();
  phone.uses24HourClock = false;

  await openDrafts({ phone });

  expect(screen.getByText('Scheduled Wed 6:00 PM')).toBeOnTheScreen();
});
