import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from './interactions.ts';
import { launchApp, startApp } from './launchApp.tsx';
import { server } from './remoteServer.ts';

export const TOPIC = '5-minute desk stretches';

async function openTool(name) {
  await openTab('Create');
  await pressButton(name);
}

/** Launches the app with the given records, opens the builder or a lab, and enters `TOPIC`. */
export async function launchTool(name, records) {
  const app = await launchApp(records);
  await openTool(name);
  await enterText('Topic', TOPIC);
  return app;
}

export async function restartInTool(phone, name) {
  await startApp(phone);
  await openTool(name);
}

/** Report is offered under a finished result only. */
export function waitForResult() {
  return screen.findByRole('button', { name: 'Report' });
}

export async function generateResult() {
  await pressButton('Generate');
  await waitForResult();
}

export async function getLastGeneratorInputs() {
  return (await server.listGeneratorCalls()).at(-1).inputs;
}
