import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../../test/support/app/interactions.ts';
import { setAppState } from '../../../../../../test/support/app/launchApp.tsx';
import { launchPlanner } from '../../../../../../test/support/app/launchPlanner.ts';
import { buildPostRecords } from '../../../../../../test/support/scheduledPosts.ts';

async function openPostNow(postFields) {
  const app = await launchPlanner(buildPostRecords(postFields));
  await pressButton(/^Desk resets/);
  return app;
}

test('the post text is copied', async () => {
  const { services } = await openPostNow({ draft: { body: 'Sit tall.\n#desk', cta: 'Try it.' } });

  await pressButton('Copy the text');

  expect(services.sharing.copyText).toHaveBeenCalledWith(
    'Desk resets\n\nSit tall.\n\nTry it.\n\n#desk',
  );
});

test('a YouTube title and description are copied separately', async () => {
  const { services } = await openPostNow({
    draft: { platform: 'youtube', body: 'Sit tall.', cta: '' },
  });

  await pressButton('Copy the title');
  await pressButton('Copy the description');

  expect(services.sharing.copyText.mock.calls).toEqual([['Desk resets'], ['Sit tall.']]);
});

test("the platform's app is opened by an https link", async () => {
  const { services } = await openPostNow({ draft: { platform: 'linkedin' } });

  await pressButton('Open LinkedIn');

  expect(services.sharing.openUrl).toHaveBeenCalledWith('https://www.linkedin.com/feed/');
});

test('a draft without slides has no step for them', async () => {
  await openPostNow({ draft: { slides: [] } });

  expect(screen.queryByText('Save the slides')).not.toBeOnTheScreen();
});

test('"Mark as posted" sets the status to posted', async () => {
  await openPostNow();

  await pressButton('Mark as posted');

  await waitForRows('select status from drafts', [{ status: 'posted' }]);
});

test('rescheduling to another week displays that week', async () => {
  await openPostNow();

  await pressButton('Reschedule');
  const sheetHeader = screen.getByRole('heading', { name: 'Schedule' }).parent;
  await fireEvent.press(within(sheetHeader).getByRole('button', { name: 'Next week' }));
  await pressControl('radio', 'Monday 18 January');
  await pressButton(/^Schedule for/);

  expect(screen.getByRole('button', { name: /^Desk resets.*18 January/ })).toBeOnTheScreen();
});

test('rescheduling a posted draft to a future time sets the status to scheduled', async () => {
  await openPostNow({ slot: { date: '2027-01-11', posted: true } });

  await pressButton('Reschedule');
  await pressControl('radio', 'Friday 15 January');
  await pressButton(/^Schedule for/);

  await waitForRows('select status from drafts', [{ status: 'scheduled' }]);
});

test('removing the slot returns the status to draft', async () => {
  await openPostNow();

  await pressButton('Remove');
  await setAppState('background');

  await waitForRows('select status from drafts', [{ status: 'draft' }]);
});

test('Undo restores a removed slot', async () => {
  await openPostNow();
  await pressButton('Remove');
  expect(screen.getByText('0/4')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('1/4')).toBeOnTheScreen();
});

test('a slot is not counted while the deletion of its draft can be undone', async () => {
  await openPostNow();
  await pressButton('Edit draft');

  await pressButton('Draft options');
  await pressButton('Delete draft');

  expect(screen.getByText('0/4')).toBeOnTheScreen();
});
