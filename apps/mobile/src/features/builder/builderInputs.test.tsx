import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import {
  generateResult,
  getLastGeneratorInputs,
  launchTool,
  restartInTool,
  TOPIC,
} from '../../../../../test/support/app/toolInteractions.ts';
import { buildLibraryItem, buildVoiceSample } from '../../../../../test/support/builders.ts';

test('Undo restores a cleared topic', async () => {
  await launchTool('Post Builder');
  await pressButton('Clear');

  await pressButton('Undo');

  expect(screen.getByLabelText('Topic')).toHaveDisplayValue(TOPIC);
});

test.each([
  ['', 'Add a topic to get started.'],
  ['ab ', 'Add a topic of at least 3 characters.'],
  ['a'.repeat(201), 'Shorten the topic to 200 characters.'],
])('a topic outside the limits disables Generate and says why (%#)', async (topic, message) => {
  await launchTool('Post Builder');

  await enterText('Topic', topic);

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('Generate needs at least one output type', async () => {
  await launchTool('Post Builder');

  await pressControl('checkbox', 'Hook');
  await pressControl('checkbox', 'Caption');

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText('Pick at least one thing to write.')).toBeOnTheScreen();
});

test('Generate is disabled offline', async () => {
  const { phone } = await launchTool('Post Builder');

  await act(() => phone.setConnected(false));

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('the inputs survive a restart', async () => {
  const { phone } = await launchTool('Post Builder');
  await pressControl('radio', 'LinkedIn');
  await pressControl('radio', 'Bold');

  await restartInTool(phone, 'Post Builder');

  expect(screen.getByLabelText('Topic')).toHaveDisplayValue(TOPIC);
  expect(screen.getByRole('radio', { name: 'LinkedIn' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Bold' })).toBeChecked();
});

test('My voice is the default tone once the account has a voice sample', async () => {
  await launchTool('Post Builder', { voice: [buildVoiceSample()] });

  await generateResult();

  expect(await getLastGeneratorInputs()).toMatchObject({ tone: 'my_voice' });
});

test('My voice without a sample leads to the voice samples', async () => {
  await launchTool('Post Builder');

  await pressControl('radio', 'My voice');

  expect(await screen.findByRole('heading', { name: /voice/i })).toBeOnTheScreen();
});

test('a Library item to follow is sent as the template', async () => {
  const item = buildLibraryItem({ kind: 'framework', text: 'Mistake, cost, fix' });
  await launchTool('Post Builder', { library: [item] });

  await pressButton('Follow a hook or framework');
  await pressButton(item.text);
  await generateResult();

  expect((await getLastGeneratorInputs()).template).toEqual({ kind: 'framework', text: item.text });
});

test('Write it myself starts a draft with the topic as its hook', async () => {
  await launchTool('Post Builder');

  await pressButton('Write it myself');

  await waitForRows('select platform, hook from drafts', [{ platform: 'instagram', hook: TOPIC }]);
});

test('Write it myself reuses its draft while nothing has been added to it', async () => {
  const { phone } = await launchTool('Post Builder');
  await pressButton('Write it myself');
  await restartInTool(phone, 'Post Builder');

  await pressButton('Write it myself');
  await enterText('Caption', 'My own words');

  await waitForRows('select body from drafts', [{ body: 'My own words' }]);
});
