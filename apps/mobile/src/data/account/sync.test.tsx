import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, setAppState } from '../../../../../test/support/app/launchApp.tsx';
import { buildDraft } from '../../../../../test/support/builders.ts';

const draft = buildDraft({ hook: 'Shared draft' });

async function focusHookAndEditElsewhere() {
  const app = await launchApp({ drafts: [draft] });
  await openTab('Create');
  await pressButton(/Shared draft/);
  await fireEvent(await screen.findByLabelText('Hook'), 'focus');

  const editedDraft = { ...draft, body: 'From the tablet', updatedAt: '2027-01-12T09:00:00.000Z' };
  await app.otherDevice.saveRecords({ drafts: [editedDraft] });
  return app;
}

test("a field that was left focused shows another device's edit after backgrounding", async () => {
  await focusHookAndEditElsewhere();

  await setAppState('background');
  await setAppState('active');

  expect(await screen.findByDisplayValue('From the tablet')).toBeOnTheScreen();
});

test('a conflict is announced', async () => {
  await focusHookAndEditElsewhere();

  await enterText('Hook', 'From the phone');

  expect(await screen.findByText(/^Two devices changed the same text/)).toBeOnTheScreen();
});

test('an offline edit that conflicts keeps both texts', async () => {
  const { phone } = await focusHookAndEditElsewhere();
  await act(() => phone.setConnected(false));
  await enterText('Caption', 'From the phone');

  await act(() => phone.setConnected(true));

  await waitForRows('select body from drafts order by body', [
    { body: 'From the phone' },
    { body: 'From the tablet' },
  ]);
});
