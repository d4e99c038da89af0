import { screen } from '@testing-library/react-native';

import {
  enterText,
  findTab,
  pressButton,
  signInWithCode,
} from '../../../../../test/support/app/interactions.ts';
import { createPhone, launchApp, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { server } from '../../../../../test/support/app/remoteServer.ts';

const email = 'creator@example.com';

async function openCodeScreen(phone = createPhone()) {
  await startApp(phone);
  await enterText('E-mail', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your e-mail');
  return server.getLatestCode(email);
}

test('the first sign-in leads to onboarding', async () => {
  await startApp(createPhone());

  await signInWithCode(email);

  expect(await screen.findByText('What do you post about?')).toBeOnTheScreen();
});

test('signing in to an existing account leads to Trends', async () => {
  const account = await launchApp();
  await startApp(createPhone());

  await signInWithCode(account.email);

  expect(await findTab('Trends')).toBeSelected();
});

test('a malformed address is reported beside the field', async () => {
  await startApp(createPhone());

  await enterText('E-mail', 'creator@');
  await pressButton('Send me a code');

  expect(screen.getByText('Enter an e-mail address like you@example.com.')).toBeOnTheScreen();
});

test('an unreachable server is reported as unavailable', async () => {
  const phone = createPhone();
  phone.isServerReachable = false;
  await startApp(phone);

  await enterText('E-mail', email);
  await pressButton('Send me a code');

  expect(await screen.findByText('Sign-in unavailable, retry')).toBeOnTheScreen();
});

test('a code pasted with spaces signs in', async () => {
  const code = await openCodeScreen();

  await enterText('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByText('What do you post about?')).toBeOnTheScreen();
});

test('an incorrect code is reported', async () => {
  const code = await openCodeScreen();

  await enterText('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code didn’t work/)).toBeOnTheScreen();
});

test('a code pasted after an incorrect one replaces it', async () => {
  const code = await openCodeScreen();
  const incorrectCode = code === '000000' ? '000001' : '000000';
  await enterText('Six-digit code', incorrectCode);
  await screen.findByText(/That code didn’t work/);

  await enterText('Six-digit code', incorrectCode + code);

  expect(await screen.findByText('What do you post about?')).toBeOnTheScreen();
});

test('a code requested just before a restart can still be entered', async () => {
  await openCodeScreen();
  await startApp(createPhone());

  await signInWithCode(email);

  expect(await screen.findByText('What do you post about?')).toBeOnTheScreen();
});

test('a new code can be requested after 60 seconds', async () => {
  const phone = createPhone();
  await openCodeScreen(phone);
  phone.advanceTime({ seconds: 60 });
  await server.advanceTime({ seconds: 60 });

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});
