import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp.tsx';
import { buildTrend } from '../support/builders.ts';

test("Trends shows the empty state when the profile's only platform has no trends", async () => {
  await launchApp({
    profile: { platforms: ['linkedin'] },
    trends: [buildTrend({ platform: 'tiktok' })],
  });

  expect(
    await screen.findByText('No trends for your niche yet — widen your platforms.'),
  ).toBeOnTheScreen();
});
