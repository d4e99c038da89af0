import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, startApp } from '../../../../../test/support/app/launchApp.tsx';
import {
  generateResult,
  getLastGeneratorInputs,
  launchTool,
  restartInTool,
  TOPIC,
} from '../../../../../test/support/app/toolInteractions.ts';
import { buildTrend } from '../../../../../test/support/builders.ts';

const trend = buildTrend({ hookPattern: 'If you [habit] all day, do this' });

async function buildFromTrend() {
  await openTab('Trends');
  await pressButton(new RegExp(`^${trend.title}`));
  await pressButton('Build post');
}

test('a trend supplies the topic, platform, output types and hook pattern', async () => {
  await launchApp({ trends: [trend] });
  await buildFromTrend();

  await generateResult();

  expect(await getLastGeneratorInputs()).toMatchObject({
    topic: trend.title,
    platform: 'tiktok',
    outputTypes: ['hook', 'caption', 'script'],
    trend: { hookPattern: trend.hookPattern },
  });
});

test('a draft built from a trend links to that trend', async () => {
  await launchApp({ trends: [trend] });
  await buildFromTrend();
  await generateResult();

  await pressButton('Save as draft');

  await waitForRows('select source_trend_id from drafts', [{ sourceTrendId: trend.id }]);
});

test('a removed trend is not sent to the model', async () => {
  await launchApp({ trends: [trend] });
  await buildFromTrend();

  await pressButton('Remove trend');
  await generateResult();

  expect(await getLastGeneratorInputs()).not.toHaveProperty('trend');
});

test('a trend whose post was saved does not shape the next post', async () => {
  const { phone } = await launchApp({ trends: [trend] });
  await buildFromTrend();
  await generateResult();
  await pressButton('Save as draft');

  await restartInTool(phone, 'Post Builder');
  await enterText('Topic', TOPIC);
  await generateResult();

  expect(await getLastGeneratorInputs()).not.toHaveProperty('trend');
});

test('Undo restores a typed topic that a trend replaced', async () => {
  const { phone } = await launchTool('Post Builder', { trends: [trend] });
  await startApp(phone);
  await buildFromTrend();

  await pressButton('Undo');

  expect(screen.getByLabelText('Topic')).toHaveDisplayValue(TOPIC);
});

test('a trend whose topic was cleared does not shape the next post', async () => {
  const { phone } = await launchApp({ trends: [trend] });
  await buildFromTrend();
  await restartInTool(phone, 'Post Builder');

  await pressButton('Clear');
  await enterText('Topic', TOPIC);
  await generateResult();

  expect(await getLastGeneratorInputs()).not.toHaveProperty('trend');
});

test('Undo restores the trend of a cleared topic', async () => {
  await launchApp({ trends: [trend] });
  await buildFromTrend();
  await pressButton('Clear');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Remove trend' })).toBeOnTheScreen();
});

test('Build post resumes the results for the same trend', async () => {
  const { phone } = await launchApp({ trends: [trend] });
  await buildFromTrend();
  await generateResult();
  await startApp(phone);

  await buildFromTrend();

  expect(await screen.findByRole('button', { name: 'Save as draft' })).toBeOnTheScreen();
});

test('Build post pre-fills again once the topic is no longer the trend’s', async () => {
  const { phone } = await launchApp({ trends: [trend] });
  await buildFromTrend();
  await enterText('Topic', TOPIC);
  await generateResult();
  await startApp(phone);

  await buildFromTrend();

  expect(await screen.findByLabelText('Topic')).toHaveDisplayValue(trend.title);
});

test('Build post does not resume the results of another post', async () => {
  const { phone } = await launchTool('Post Builder', { trends: [trend] });
  await generateResult();
  await startApp(phone);
  await buildFromTrend();
  await pressButton('Your last results');
  await startApp(phone);

  await buildFromTrend();

  expect(await screen.findByLabelText('Topic')).toHaveDisplayValue(trend.title);
});
