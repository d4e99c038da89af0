import { screen } from '@testing-library/react-native';

import { buildDraft } from '../builders.ts';

import { openTab, pressButton } from './interactions.ts';
import { launchApp } from './launchApp.tsx';

/** Opens the account's only draft from the Create tab. */
export async function openOnlyDraft() {
  await openTab('Create');
  await pressButton(/Edited|Scheduled|Posted/);
  await screen.findByLabelText('Call to action');
}

/** Launches the app with one draft, and opens it in the editor. */
export async function launchEditor(draft = buildDraft(), records = {}) {
  const app = await launchApp({ drafts: [draft], ...records });
  await openOnlyDraft();
  return app;
}
