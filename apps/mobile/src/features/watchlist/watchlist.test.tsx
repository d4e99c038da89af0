import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, setAppState, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { swipeHorizontally } from '../../../../../test/support/app/swipeHorizontally.ts';
import { buildTrend, buildWatchItem } from '../../../../../test/support/builders.ts';

const trend = buildTrend({ title: 'Day-in-my-life in 7 cuts' });
const trendItem = buildWatchItem({ kind: 'trend', trendId: trend.id, keyword: null });
const keywordItem = buildWatchItem({ keyword: 'day-in-my-life' });

async function openWatchlist(watch = []) {
  const app = await launchApp({ trends: [trend], watch });
  await screen.findByText(trend.title);
  await pressButton(/^Watchlist/);
  return app;
}

async function addKeyword(keyword) {
  await enterText('Keyword to watch', keyword);
  await pressButton('Add');
}

test('an added keyword lists its matching trends', async () => {
  await openWatchlist();

  await addKeyword('DAY-IN-MY-LIFE');

  expect(await screen.findByText(trend.title)).toBeOnTheScreen();
});

test('a keyword of one character is rejected', async () => {
  await openWatchlist();

  await addKeyword('a');

  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
});

test('an overlong keyword says how far over it is', async () => {
  await openWatchlist();

  await enterText('Keyword to watch', 'a'.repeat(43));

  expect(screen.getByText('That’s 3 characters too long.')).toBeOnTheScreen();
});

test('a keyword cannot be added twice', async () => {
  await openWatchlist();
  await addKeyword('pov');

  await addKeyword('POV');

  expect(screen.getByText('You’re already watching that.')).toBeOnTheScreen();
});

test('a match is marked on the first visit', async () => {
  await openWatchlist([keywordItem]);

  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

test('a match is not marked on a later visit', async () => {
  const { phone } = await openWatchlist([keywordItem]);

  await startApp(phone);
  await pressButton('Watchlist');

  await screen.findByText('“day-in-my-life”');
  expect(screen.queryByText('1 new')).toBeNull();
});

test.each([
  [trend.title, trendItem],
  [keywordItem.keyword, keywordItem],
])('a swipe removes "%s" once its toast has ended', async (name, item) => {
  await openWatchlist([item]);

  await swipeHorizontally(name, -120);
  await screen.findByText('Undo');
  await setAppState('background');

  await waitForRows('select id from watch_items', []);
});

test('a short swipe removes nothing', async () => {
  await openWatchlist([trendItem]);

  await swipeHorizontally(trend.title, -40);

  expect(screen.getByText(trend.title)).toBeOnTheScreen();
});

test('Undo brings a removed trend back', async () => {
  await openWatchlist([trendItem]);
  await pressButton(`Stop watching ${trend.title}`);
  await screen.findByText('Nothing on your Watchlist yet');

  await pressButton('Undo');

  expect(await screen.findByText(trend.title)).toBeOnTheScreen();
});

test('watched trends that are no longer visible are counted and can be cleared', async () => {
  await openWatchlist([{ ...trendItem, trendId: 'expired' }]);
  await screen.findByText('1 watched trend left your feed');

  await pressButton('Clear');

  await waitForRows('select id from watch_items', []);
});
