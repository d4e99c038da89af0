import { fireEvent, screen } from '@testing-library/react-native';

import { launchEditor } from '../../../../../test/support/app/draftEditor.ts';
import { pressButton } from '../../../../../test/support/app/interactions.ts';
import { setAppState } from '../../../../../test/support/app/launchApp.tsx';
import { buildDraft } from '../../../../../test/support/builders.ts';

const SCRIPT = [
  { label: 'Open', text: 'You own a doorway.', seconds: 20 },
  { label: 'Close', text: 'So you own a gym.', seconds: 46 },
];

async function openTeleprompter(script = SCRIPT) {
  const { services } = await launchEditor(buildDraft({ script }));
  await pressButton('Teleprompter');
  return services;
}

test('the screen is kept awake while the teleprompter is open', async () => {
  const { display } = await openTeleprompter();

  const releaseKeepAwake = display.keepAwake.mock.results[0].value;
  expect(releaseKeepAwake).not.toHaveBeenCalled();
});

test('closing the teleprompter lets the screen sleep', async () => {
  const { display } = await openTeleprompter();

  await pressButton('Close teleprompter');

  const releaseKeepAwake = display.keepAwake.mock.results[0].value;
  expect(releaseKeepAwake).toHaveBeenCalled();
});

test('Start begins a countdown', async () => {
  await openTeleprompter();

  await pressButton('Start');

  expect(screen.getByRole('timer', { name: 'Starting in 3' })).toBeOnTheScreen();
});

test('Pause cancels the countdown', async () => {
  await openTeleprompter();
  await pressButton('Start');

  await pressButton('Pause');

  expect(screen.queryByRole('timer')).toBeNull();
});

test('leaving the app pauses the script', async () => {
  await openTeleprompter();
  await pressButton('Start');

  await setAppState('background');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('a higher speed shortens the total time', async () => {
  await openTeleprompter();

  await pressButton('Faster');

  expect(screen.getByText('0:00 / 1:00')).toBeOnTheScreen();
});

test('the text size is remembered', async () => {
  await openTeleprompter();
  await pressButton('Larger text');

  await pressButton('Close teleprompter');
  await pressButton('Teleprompter');

  expect(screen.getByText('You own a doorway.')).toHaveStyle({ fontSize: 40 });
});

test('a stage direction is smaller than the spoken text', async () => {
  await openTeleprompter([{ label: 'Open', text: '(Side view) Sit tall.', seconds: 2 }]);

  expect(screen.getByText('(Side view)')).toHaveStyle({ fontSize: 15 });
  expect(screen.getByText('Sit tall.')).toHaveStyle({ fontSize: 36 });
});

test('a screen reader moves through the script by sentence', async () => {
  await openTeleprompter();

  await fireEvent(screen.getByRole('slider', { name: 'Script' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(
    await screen.findByRole('slider', { value: { text: 'So you own a gym.' } }),
  ).toBeOnTheScreen();
});

test('a long script mounts only the sentences near the reading line', async () => {
  await openTeleprompter([{ label: 'Open', text: 'Keep going. '.repeat(500), seconds: 600 }]);

  expect(screen.getAllByText('Keep going.')).toHaveLength(16);
});

test('a script without text leads to the script editor', async () => {
  await openTeleprompter([{ label: 'Open', text: '', seconds: 5 }]);

  await pressButton('Write the script');

  expect(await screen.findByLabelText('Section 1 text')).toBeOnTheScreen();
});
