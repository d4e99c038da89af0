import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, waitForRows } from '../support/app/interactions.ts';
import { launchApp } from '../support/app/launchApp.tsx';
import { buildLibraryItem } from '../support/builders.ts';

test('offline, Generate is disabled and a Library edit is saved after reconnecting', async () => {
  const { phone } = await launchApp({ library: [buildLibraryItem({ text: 'Before take-off' })] });
  phone.setConnected(false);

  await openTab('Library');
  await pressButton(/Before take-off/);
  await pressButton('Edit');
  await enterText('Text', 'Edited in airplane mode');
  await pressButton('Done');
  await screen.findByText('Edited in airplane mode');

  await openTab('Create');
  await pressButton('Post Builder');
  await enterText('Topic', '5-minute desk stretches');

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  await waitForRows('select text from library_items', [{ text: 'Before take-off' }]);

  phone.setConnected(true);

  await waitForRows('select text from library_items', [{ text: 'Edited in airplane mode' }]);
  expect(
    await screen.findByRole('button', { name: 'Generate', disabled: false }),
  ).toBeOnTheScreen();
});
