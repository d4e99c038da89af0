import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { buildDraft } from '../../../../../test/support/builders.ts';

const PASTED_TEXT = 'Sitting all day? These five stretches take a minute each.';

async function openAuditSource() {
  await openTab('Create');
  await pressButton('Post Audit');
}

test('picking a draft audits it', async () => {
  await launchApp({ drafts: [buildDraft({ hook: 'Pick this one' })] });
  await openAuditSource();

  await pressButton(/Pick this one/);

  expect(await screen.findByText('Solid')).toBeOnTheScreen();
});

test('auditing pasted text saves it as a draft with its first sentence as the hook', async () => {
  await launchApp();
  await openAuditSource();

  await enterText('Your post', PASTED_TEXT);
  await pressControl('radio', 'LinkedIn');
  await pressButton('Audit');

  await waitForRows('select platform, hook, body, last_score from drafts', [
    {
      platform: 'linkedin',
      hook: 'Sitting all day?',
      body: 'These five stretches take a minute each.',
      lastScore: 65,
    },
  ]);
});

test('pasted text and its platform survive a restart', async () => {
  const { phone } = await launchApp({ drafts: [buildDraft()] });
  await openAuditSource();
  await openTab('Paste text');
  await enterText('Your post', PASTED_TEXT);
  await pressControl('radio', 'LinkedIn');

  await startApp(phone);
  await openAuditSource();

  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue(PASTED_TEXT);
  expect(screen.getByRole('radio', { name: 'LinkedIn' })).toBeChecked();
});

test('pasted text without a body cannot be audited', async () => {
  await launchApp();
  await openAuditSource();

  await enterText('Your post', 'Sitting all day?');

  expect(screen.getByRole('button', { name: 'Audit' })).toBeDisabled();
  expect(
    screen.getByText('Add 20+ characters after the first line or sentence.'),
  ).toBeOnTheScreen();
});

test('pasted text cannot be audited offline', async () => {
  const { phone } = await launchApp();
  await openAuditSource();
  await enterText('Your post', PASTED_TEXT);

  await act(() => phone.setConnected(false));

  expect(screen.getByRole('button', { name: 'Audit' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
