import { screen } from '@testing-library/react-native';

import { pressButton, waitForRows } from '../support/app/interactions.ts';
import { launchApp, startApp } from '../support/app/launchApp.tsx';
import { buildTrend } from '../support/builders.ts';

const trend = buildTrend({ title: 'Desk resets' });

test('a trend watched from the list is in the Watchlist after an offline restart', async () => {
  const { phone } = await launchApp({ trends: [trend] });
  await pressButton('Watch Desk resets');

  phone.setConnected(false);
  await startApp(phone);
  await pressButton('Watchlist');

  await screen.findByText('Watched trends');
  expect(screen.getByText('Desk resets')).toBeOnTheScreen();
});

test('a trend watched from its detail screen is stored on the server', async () => {
  await launchApp({ trends: [trend] });
  await pressButton(/^Desk resets/);

  await pressButton('Watch');

  await waitForRows('select kind, trend_id from watch_items', [
    { kind: 'trend', trendId: trend.id },
  ]);
});
