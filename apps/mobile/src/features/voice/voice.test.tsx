import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { buildDraft, buildSlot, buildVoiceSample } from '../../../../../test/support/builders.ts';

const SAMPLE_TEXT = 'Kettle on.\n\nYou have three minutes ☕';

async function openVoiceScreen() {
  await openTab('Profile');
  await pressButton(/^Your voice/);
}

async function launchVoiceScreen(records) {
  const app = await launchApp(records);
  await openVoiceScreen();
  return app;
}

function buildSamples(count) {
  return Array.from({ length: count }, () => buildVoiceSample());
}

test('a pasted sample is stored as typed', async () => {
  await launchVoiceScreen();

  await enterText('New sample', SAMPLE_TEXT);
  await pressButton('Add sample');

  await waitForRows('select text from voice_samples', [{ text: SAMPLE_TEXT }]);
});

test('adding a sample clears the field', async () => {
  await launchVoiceScreen();
  await enterText('New sample', SAMPLE_TEXT);

  await pressButton('Add sample');

  expect(screen.getByLabelText('New sample')).toHaveDisplayValue('');
});

test('half-typed text survives a restart', async () => {
  const { phone } = await launchVoiceScreen();
  await enterText('New sample', 'Kettle o');

  await startApp(phone);
  await openVoiceScreen();

  expect(screen.getByLabelText('New sample')).toHaveDisplayValue('Kettle o');
});

test.each([
  [19, 'Use at least 20 characters.'],
  [3_001, '1 character over. Shorten it to add it.'],
])('a sample of %i characters cannot be added', async (length, expectedMessage) => {
  await launchVoiceScreen();

  await enterText('New sample', 'a'.repeat(length));

  expect(screen.getByRole('button', { name: 'Add sample' })).toBeDisabled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a posted draft is added as its post text', async () => {
  const draft = buildDraft({ hook: 'One mat', body: 'Five moves.', cta: 'Save it.' });
  await launchVoiceScreen({
    drafts: [draft],
    slots: [buildSlot({ draftId: draft.id, posted: true })],
  });

  await pressButton('Pick from your posted drafts');
  await pressButton(/One mat/);

  await waitForRows('select text from voice_samples', [
    { text: 'One mat\n\nFive moves.\n\nSave it.' },
  ]);
});

test('the picker omits drafts that are not posted or are samples already', async () => {
  await launchVoiceScreen({
    drafts: [
      buildDraft({ id: 'scheduled' }),
      buildDraft({ id: 'sampled', hook: '', body: SAMPLE_TEXT, cta: '' }),
    ],
    slots: [buildSlot({ draftId: 'scheduled' }), buildSlot({ draftId: 'sampled', posted: true })],
    voice: [buildVoiceSample({ text: SAMPLE_TEXT })],
  });

  await pressButton('Pick from your posted drafts');

  expect(await screen.findByText('No posts to add yet')).toBeOnTheScreen();
});

test('a sixth sample cannot be added', async () => {
  await launchVoiceScreen({ voice: buildSamples(5) });

  expect(screen.getByText(/Remove a sample to add another/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add sample|Pick from)/ })).toBeNull();
});

test('replacing a sample of a full set stores five samples', async () => {
  await launchVoiceScreen({ voice: buildSamples(5) });
  await pressButton('Remove sample 1');

  await enterText('New sample', SAMPLE_TEXT);
  await pressButton('Add sample');

  await waitForRows('select count(*)::int from voice_samples group by text order by 1', [
    { count: 1 },
    { count: 4 },
  ]);
});

test('a sixth sample from another device is marked as unused', async () => {
  await launchVoiceScreen({ voice: buildSamples(6) });

  expect(screen.getByText(/^Not used/)).toBeOnTheScreen();
});

test('Undo restores a removed sample', async () => {
  await launchVoiceScreen({ voice: buildSamples(1) });
  await pressButton('Remove sample 1');
  await screen.findByText('0 of 5');

  await pressButton('Undo');

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});
