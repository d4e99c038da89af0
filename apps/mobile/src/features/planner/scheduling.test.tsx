import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { setAppState } from '../../../../../test/support/app/launchApp.tsx';
import { launchPlanner } from '../../../../../test/support/app/launchPlanner.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';
import { buildPostRecords } from '../../../../../test/support/scheduledPosts.ts';

const draft = buildDraft({ hook: 'Towel workout' });

async function pickDraft(dateText) {
  await pressButton(`Add a post on ${dateText}`);
  await pressButton(/Towel workout/);
}

async function openPostNow(postFields) {
  const app = await launchPlanner(buildPostRecords(postFields));
  await pressButton(/^Desk resets/);
  return app;
}

describe('adding a post', () => {
  test("scheduling sets the draft's status to scheduled", async () => {
    await launchPlanner({ drafts: [draft] });
    await pickDraft('Friday 15 January');

    await pressButton('Schedule for Fri 18:00');

    await waitForRows('select status from drafts', [{ status: 'scheduled' }]);
  });

  test('any time of day can be picked', async () => {
    await launchPlanner({ drafts: [draft] });
    await pickDraft('Friday 15 January');

    await pressButton('Other');
    await enterText('Time', '06:45');
    await pressButton(/^Schedule for/);

    await waitForRows('select time from slots', [{ time: '06:45' }]);
  });

  test('a past date is allowed', async () => {
    await launchPlanner({ drafts: [draft] });
    await pickDraft('Monday 11 January');

    await pressButton(/^Schedule for/);

    await waitForRows('select date from slots', [{ date: '2027-01-11' }]);
  });

  test('a day with a slot takes another', async () => {
    const { drafts, slots } = buildPostRecords({ slot: { date: '2027-01-13' } });
    await launchPlanner({ drafts: [...drafts, draft], slots });
    await pickDraft('Wednesday 13 January');

    await pressButton(/^Schedule for/);

    await waitForRows('select date from slots', [{ date: '2027-01-13' }, { date: '2027-01-13' }]);
  });

  test('scheduling a scheduled draft moves its slot', async () => {
    await launchPlanner(buildPostRecords({ draft: { hook: 'Towel workout' } }));
    await pickDraft('Friday 15 January');

    await pressButton(/^Schedule for/);

    await waitForRows('select date from slots', [{ date: '2027-01-15' }]);
  });

  test('a draft over its limit cannot be scheduled', async () => {
    await launchPlanner({ drafts: [{ ...draft, body: 'a'.repeat(2_201) }] });

    await pickDraft('Friday 15 January');

    expect(screen.getByRole('button', { name: /^Schedule for/ })).toBeDisabled();
  });

  test("scheduling in the editor returns to the post's week", async () => {
    await launchPlanner({ drafts: [draft] });
    await pressButton('Next week');
    await openTab('Create');
    await pressButton(/Towel workout/);

    await pressButton('Schedule');
    await pressButton('Schedule for Tue 18:00');

    expect(await screen.findByText('11 – 17 January')).toBeOnTheScreen();
  });

  test('without drafts, the picker leads to Post Builder', async () => {
    await launchPlanner();
    await pressButton('Add a post on Friday 15 January');

    await pressButton('Write a new post');

    expect(await screen.findByLabelText('Topic')).toBeOnTheScreen();
  });
});

describe('an overdue slot', () => {
  const records = buildPostRecords({ slot: { date: '2027-01-11', time: '18:00' } });

  test('"Mark posted" sets the status to posted', async () => {
    await launchPlanner(records);

    await pressButton('Mark posted');

    await waitForRows('select status from drafts', [{ status: 'posted' }]);
  });

  test('"Reschedule" preselects a future time', async () => {
    await launchPlanner(records);

    await pressButton('Reschedule');

    expect(screen.getByRole('button', { name: 'Schedule for Tue 18:00' })).toBeEnabled();
  });
});

describe('Post now', () => {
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
});
