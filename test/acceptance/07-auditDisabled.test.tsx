import { screen } from '@testing-library/react-native';

import { launchEditor } from '../support/app/draftEditor.ts';
import { openTab, pressButton } from '../support/app/interactions.ts';
import { launchApp } from '../support/app/launchApp.tsx';
import { buildDraft } from '../support/builders.ts';

const draft = buildDraft({ hook: 'Hey' });
const REASON = 'Audit needs a hook of 5+ characters.';

test('Post Audit disables Audit for a draft with a 3-character hook', async () => {
  const { phone } = await launchApp({ drafts: [draft] });

  await openTab('Create');
  await pressButton('Post Audit');
  await pressButton(/Hey/);

  expect(await screen.findByRole('button', { name: 'Audit' })).toBeDisabled();
  expect(screen.getByText(REASON)).toBeOnTheScreen();
  expect(phone.requests).not.toContain('POST /v1/generations');
});

test('the editor disables Audit for a draft with a 3-character hook', async () => {
  await launchEditor(draft);

  expect(screen.getByRole('button', { name: 'Audit' })).toBeDisabled();
  expect(screen.getByText(REASON)).toBeOnTheScreen();
});
