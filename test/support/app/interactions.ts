import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { server } from './remoteServer.ts';

/** Waits for an enabled control with the given accessible name, and presses it. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function findTab(name, state) {
  return screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name, ...state });
}

export async function openTab(name) {
  await fireEvent.press(await findTab(name));
}

/** Replaces the text of the input with the given label. */
export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signInWithCode(email) {
  await enterText('E-mail', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your e-mail');
  await enterText('Six-digit code', await server.getLatestCode(email));
}

/** Call on the Profile tab. */
export async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await screen.findByText('Send me a code');
}

/** Waits until `query` returns exactly `expectedRows` from PostgreSQL. */
export function waitForRows(query, expectedRows) {
  return waitFor(async () => expect(await server.queryDatabase(query)).toEqual(expectedRows));
}
