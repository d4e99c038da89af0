import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl, waitForRows } from '../support/app/interactions.ts';
import { launchApp } from '../support/app/launchApp.tsx';
import { buildDraft } from '../support/builders.ts';

test('a draft scheduled for Wednesday 18:00 and marked posted counts toward the target', async () => {
  await launchApp({ profile: { weeklyTarget: 4 }, drafts: [buildDraft({ hook: 'Desk resets' })] });
  await openTab('Planner');
  await screen.findByText('0/4');

  await pressButton('Add a post on Wednesday 13 January');
  await pressButton(/Desk resets/);
  await pressControl('radio', '18:00');
  await pressButton('Schedule for Wed 18:00');
  await pressControl('checkbox', /^Posted/);

  expect(screen.getByText('1/4')).toBeOnTheScreen();
  await waitForRows('select status from drafts', [{ status: 'posted' }]);
  await waitForRows('select date, time, posted from slots', [
    { date: '2027-01-13', time: '18:00', posted: true },
  ]);
});
