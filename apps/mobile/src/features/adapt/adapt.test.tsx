import { act, screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp } from '../../../../../test/support/app/launchApp.tsx';
import { server } from '../../../../../test/support/app/remoteServer.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';

const source = buildDraft({ platform: 'instagram', hook: 'The original hook' });

async function openAdaptScreen() {
  const app = await launchApp({ drafts: [source] });
  await openTab('Create');
  await pressButton(/The original hook/);
  await pressButton('Draft options');
  await pressButton('Adapt for another platform');
  return app;
}

function waitForDraftPlatforms(platforms) {
  return waitForRows(
    'select platform from drafts order by platform',
    platforms.map((platform) => ({ platform })),
  );
}

test('each picked platform gets a new draft', async () => {
  await openAdaptScreen();

  await pressControl('checkbox', 'LinkedIn');
  await pressButton('Write 2 new drafts');

  await waitForDraftPlatforms(['instagram', 'linkedin', 'tiktok']);
});

test('the original is unchanged', async () => {
  const { otherDevice } = await openAdaptScreen();

  await pressButton('Write a new draft');

  await waitForDraftPlatforms(['instagram', 'tiktok']);
  expect(await otherDevice.listRecords('drafts')).toContainEqual(source);
});

test('the model receives the original and the target platform', async () => {
  await openAdaptScreen();

  await pressButton('Write a new draft');

  await screen.findByText('New draft');
  expect(await server.listGeneratorCalls()).toMatchObject([
    { task: 'build', inputs: { platform: 'tiktok', sourceDraft: { body: source.body } } },
  ]);
});

test('retrying a failed platform does not repeat the others', async () => {
  await openAdaptScreen();
  await server.failNextGeneration('busy');
  await pressControl('checkbox', 'LinkedIn');
  await pressButton('Write 2 new drafts');

  await pressButton('Retry');

  await waitForDraftPlatforms(['instagram', 'linkedin', 'tiktok']);
});

test('adapting is disabled offline', async () => {
  const { phone } = await openAdaptScreen();

  await act(() => phone.setConnected(false));

  expect(screen.getByRole('button', { name: 'Write a new draft' })).toBeDisabled();
});
