import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  signInWithCode,
  waitForRows,
} from '../support/app/interactions.ts';
import { createPhone, startApp } from '../support/app/launchApp.tsx';
import { server } from '../support/app/remoteServer.ts';
import { buildTrend } from '../support/builders.ts';

async function completeOnboarding() {
  await startApp(createPhone());
  await signInWithCode('creator@example.com');

  await enterText('Your niche', 'home fitness');
  await pressButton('Continue');
  await pressControl('checkbox', 'TikTok');
  await pressControl('checkbox', 'Instagram');
  await pressButton('Continue');
  await pressButton('More posts');
  await pressButton('Agree and start');
}

test('after onboarding, Trends shows only the chosen platforms', async () => {
  const platforms = ['tiktok', 'instagram', 'youtube', 'linkedin'];
  await server.insertTrends(
    platforms.map((platform, index) =>
      buildTrend({ platform, title: `On ${platform}`, momentum: 90 - index }),
    ),
  );

  await completeOnboarding();

  const titles = await screen.findAllByText(/^On /);
  expect(titles.map((title) => title.props.children)).toEqual(['On tiktok', 'On instagram']);
});

test('after onboarding, the Planner bar reads 0/4', async () => {
  await completeOnboarding();

  await openTab('Planner');

  expect(await screen.findByText('0/4')).toBeOnTheScreen();
});

test('onboarding stores the profile', async () => {
  await completeOnboarding();

  await waitForRows(
    'select niche, platforms, weekly_target, timezone, reminders_on from profiles',
    [
      {
        niche: 'home fitness',
        platforms: ['tiktok', 'instagram'],
        weeklyTarget: 4,
        timezone: 'Europe/Lisbon',
        remindersOn: false,
      },
    ],
  );
});
