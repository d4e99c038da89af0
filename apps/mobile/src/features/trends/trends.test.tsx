import { act, screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, setAppState, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { server } from '../../../../../test/support/app/remoteServer.ts';
import { buildTrend } from '../../../../../test/support/builders.ts';

const trends = [
  buildTrend({ title: 'Trend A', momentum: 99 }),
  buildTrend({ title: 'Trend B', momentum: 20, tags: ['Fitness'] }),
  buildTrend({
    title: 'Trend C',
    momentum: 40,
    tags: ['#homefitness'],
    platform: 'instagram',
    format: 'reel',
  }),
];

async function findTitles() {
  return (await screen.findAllByText(/^Trend \w$/)).map((title) => title.props.children);
}

async function openDetail(overrides) {
  const app = await launchApp({ trends: [buildTrend({ title: 'Trend A', ...overrides })] });
  await pressButton(/^Trend A/);
  await screen.findByText('Build post');
  return app;
}

describe('the feed', () => {
  test('lists niche matches first, each group by momentum', async () => {
    await launchApp({ trends });

    expect(await findTitles()).toEqual(['Trend C', 'Trend B', 'Trend A']);
  });

  test('is filtered by a platform chip', async () => {
    await launchApp({ trends });

    await pressControl('radio', 'TikTok');

    expect(await findTitles()).toEqual(['Trend B', 'Trend A']);
  });

  test('is filtered by the format picker', async () => {
    await launchApp({ trends });

    await pressButton('Format');
    await pressControl('radio', 'Reel');

    expect(await findTitles()).toEqual(['Trend C']);
  });

  test('is refreshed on return to the foreground', async () => {
    await launchApp();
    await screen.findByText('Edit platforms');
    await server.insertTrends(trends);

    await setAppState('active');

    expect(await findTitles()).toHaveLength(3);
  });

  test('is refreshed by a pull', async () => {
    await launchApp();
    await screen.findByText('Edit platforms');
    await server.insertTrends(trends);
    const [list] = screen.container.queryAll((element) => element.props.refreshControl);

    await act(list.props.refreshControl.props.onRefresh);

    expect(await findTitles()).toHaveLength(3);
  });

  test.each([
    ['without a network', (phone) => phone.setConnected(false)],
    ['with an unreachable server', (phone) => (phone.isServerReachable = false)],
  ])('starts from the cache under an Offline banner %s', async (_condition, disconnectPhone) => {
    const { phone } = await launchApp({ trends });
    await findTitles();

    disconnectPhone(phone);
    await startApp(phone);

    await screen.findByText('Offline');
    expect(await findTitles()).toHaveLength(3);
  });

  test('drops a cached trend when it expires', async () => {
    const { phone } = await launchApp({
      trends: [trends[0], { ...trends[1], expiresAt: '2027-01-13T00:00:00.000Z' }],
    });
    await findTitles();
    await act(() => phone.setConnected(false));

    phone.advanceTime({ days: 1 });
    await setAppState('active');

    expect(await findTitles()).toEqual(['Trend A']);
  });
});

describe('the detail screen', () => {
  test('says which tag matches the niche', async () => {
    await openDetail({ tags: ['mobility', 'fitness'] });

    expect(screen.getByText('Matches fitness')).toBeOnTheScreen();
  });

  test('shows the change between the last two observations', async () => {
    await openDetail({
      momentum: 94,
      observedAt: '2027-01-12T07:00:00.000Z',
      observations: [
        { date: '2027-01-11', momentum: 76, viewCount: null },
        { date: '2027-01-12', momentum: 94, viewCount: null },
      ],
    });

    expect(screen.getByText('Up 18 since yesterday')).toBeOnTheScreen();
  });

  test('leads to the other trends of its platform', async () => {
    await launchApp({ trends });
    await pressButton(/^Trend A/);

    await pressButton(/^Trend B/);

    expect(await screen.findByText('Matches Fitness')).toBeOnTheScreen();
  });

  test('shows the raw figures', async () => {
    await openDetail({ metrics: { likeCount: 12_840 } });

    expect(screen.getByText('12,840')).toBeOnTheScreen();
  });

  test('names a sample as its source', async () => {
    await openDetail({ source: 'sample' });

    expect(screen.getByText(/^Sample · seen/)).toBeOnTheScreen();
  });

  test('opens the example', async () => {
    const { services } = await openDetail({ exampleUrl: 'https://example.com/video' });

    await pressControl('link', 'See an example on TikTok');

    expect(services.sharing.openUrl).toHaveBeenCalledWith('https://example.com/video');
  });

  test('saves the hook pattern to the Library', async () => {
    await openDetail({ hookPattern: 'Stop [habit]' });

    await pressButton('Save to Library');

    await waitForRows('select kind, text from library_items', [
      { kind: 'hook', text: 'Stop [habit]' },
    ]);
  });
});
