import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { openTab, pressButton } from '../../../../test/support/app/interactions.ts';
import { launchApp } from '../../../../test/support/app/launchApp.tsx';

test('the back button closes an open sheet and keeps its screen', async () => {
  await launchApp();
  await openTab('Create');
  await pressButton('New blank draft');
  await pressButton('Draft options');
  await screen.findByText('Delete draft');

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByLabelText('Hook')).toBeOnTheScreen();
  expect(screen.queryByText('Delete draft')).toBeNull();
});
