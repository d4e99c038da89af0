import { fireEvent, screen, within } from '@testing-library/react-native';

import { goBack } from '../../../../../test/support/app/goBack.ts';
import {
  enterText,
  openTab,
  pressButton,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchPlanner } from '../../../../../test/support/app/launchPlanner.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';
import { buildPostRecords } from '../../../../../test/support/scheduledPosts.ts';

const draft = buildDraft({ hook: 'Towel workout' });

async function pickDraft(dateText) {
  await pressButton(`Add a post on ${dateText}`);
  await pressButton(/Towel workout/);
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

  test('the toast of a past date offers to mark the post as posted', async () => {
    await launchPlanner({ drafts: [draft] });
    await pickDraft('Monday 11 January');
    await pressButton(/^Schedule for/);
    const toast = (await screen.findByText('Scheduled for Mon 18:00')).parent;

    await fireEvent.press(within(toast).getByRole('button', { name: 'Mark posted' }));

    await waitForRows('select status from drafts', [{ status: 'posted' }]);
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

  test('the picker omits a blank draft', async () => {
    await launchPlanner({ drafts: [buildDraft({ hook: '', body: '', cta: '' })] });

    await pressButton('Add a post on Friday 15 January');

    expect(await screen.findByText('No drafts to schedule')).toBeOnTheScreen();
  });

  test('a post written for a day preselects that day', async () => {
    await launchPlanner();
    await pressButton('Add a post on Saturday 16 January');
    await pressButton('Write a new post');
    await enterText('Topic', 'Desk stretches');
    await pressButton('Generate');
    await pressButton('Save as draft');

    await pressButton('Schedule');

    expect(await screen.findByRole('radio', { name: 'Saturday 16 January' })).toBeChecked();
  });

  test('the day of an abandoned post is not preselected for another draft', async () => {
    await launchPlanner({ drafts: [draft] });
    await pressButton('Add a post on Saturday 16 January');
    await pressButton('Write a new post');
    await screen.findByLabelText('Topic');
    await goBack();
    await openTab('Create');
    await pressButton(/Towel workout/);

    await pressButton('Schedule');

    expect(await screen.findByRole('radio', { name: 'Tuesday 12 January' })).toBeChecked();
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
