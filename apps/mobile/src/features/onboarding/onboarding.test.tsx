import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
  signInWithCode,
} from '../../../../../test/support/app/interactions.ts';
import { createPhone, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { isSwitchOn } from '../../../../../test/support/app/switches.ts';

beforeEach(async () => {
  await startApp(createPhone());
  await signInWithCode('creator@example.com');
});

async function openLastStep() {
  await pressControl('radio', 'Cooking');
  await pressButton('Continue');
  await pressControl('checkbox', 'TikTok');
  await pressButton('Continue');
}

test.each([1, 61])('a niche of %i characters disables Continue', async (length) => {
  await enterText('Your niche', 'a'.repeat(length));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('Continue is disabled until a platform is picked', async () => {
  await pressControl('radio', 'Cooking');
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('going back keeps the earlier answer', async () => {
  await enterText('Your niche', 'sourdough');
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByLabelText('Your niche')).toHaveDisplayValue('sourdough');
});

test('the weekly target cannot go below 1', async () => {
  await openLastStep();

  await pressButton('Fewer posts');
  await pressButton('Fewer posts');

  expect(screen.getByRole('button', { name: 'Fewer posts' })).toBeDisabled();
});

test('the last step says that text goes to the AI provider', async () => {
  await openLastStep();

  expect(screen.getByText(/goes to our AI provider/)).toBeOnTheScreen();
});

test('diagnostics start off', async () => {
  await openLastStep();

  expect(isSwitchOn('Anonymous diagnostics')).toBe(false);
});
