import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  buildTiktokHashtag,
  createTiktokHandler,
  createYoutubeHandler,
  resetCollectorState,
  runCollectors,
  startTiktokServer,
  startYoutubeServer,
} from '../../../../../test/support/collectors.ts';
import { startTestServer } from '../../../../../test/support/testServer.ts';
import { runTrendCommand } from '../../../../../test/support/trendCommands.ts';
import { createCreator, fetchFeed } from '../../../../../test/support/trends.ts';

const platforms = ['youtube'];

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => resetCollectorState(server));

async function createCreators(...niches) {
  for (const niche of niches) await createCreator(server, { niche, platforms });
}

async function collectYoutube(handleRequest) {
  const { environment, listSearches } = await startYoutubeServer(handleRequest);
  return { ...(await runCollectors(server, environment)), searches: listSearches() };
}

test('spellings of one niche share one search, without search operators', async () => {
  await createCreators('Home Fitness!', 'home -fitness', 'home|fitness');

  expect((await collectYoutube()).searches).toEqual(['home fitness']);
});

test('a trend collected for a niche does not reach a similar niche', async () => {
  await createCreators('home fitness');
  await collectYoutube();

  expect(await fetchFeed(server, { niche: 'fitness', platforms })).toEqual([]);
});

test('only active creators who use the platform are collected for', async () => {
  await createCreators('inactive');
  server.advanceTime({ days: 14 });
  await createCreator(server, { niche: 'other platform', platforms: ['linkedin'] });
  await createCreators('active');

  expect((await collectYoutube()).searches).toEqual(['active']);
});

test('a niche without words is not searched for', async () => {
  await createCreators('💪💪');

  expect((await collectYoutube()).output).toMatch('0 done, 0 deferred');
});

test('the least recently refreshed niche is first', async () => {
  for (const niche of ['oldest', 'newer']) {
    await createCreators(niche);
    await collectYoutube();
    server.advanceTime({ hours: 1 });
  }
  await createCreators('never refreshed');
  server.advanceTime({ days: 1 });

  expect((await collectYoutube()).searches).toEqual(['never refreshed', 'oldest', 'newer']);
});

test('a second run within 12 hours sends no request', async () => {
  await createCreators('chess');
  await collectYoutube();
  server.advanceTime({ hours: 11 });

  expect((await collectYoutube()).searches).toEqual([]);
});

test('a run on the next day extends the history of the same trend', async () => {
  await createCreators('chess');
  await collectYoutube();
  server.advanceTime({ days: 1 });

  await collectYoutube();

  expect(await fetchFeed(server, { niche: 'chess', platforms })).toMatchObject([
    { observations: [{ date: '2027-01-12' }, { date: '2027-01-13' }] },
  ]);
});

test('concurrent runs search for each niche once', async () => {
  await createCreators('chess', 'yoga');

  const runs = await Promise.all([collectYoutube(), collectYoutube(), collectYoutube()]);

  expect(runs.flatMap(({ searches }) => searches).sort()).toEqual(['chess', 'yoga']);
});

test('a niche that fails does not stop the next one', async () => {
  await createCreators('chess', 'chess', 'yoga');
  const handleSearch = createYoutubeHandler([]);

  const { output } = await collectYoutube((request) =>
    request.query.q === 'chess' ? { status: 502, body: '<html>' } : handleSearch(request),
  );

  expect(output).toMatch('1 done, 0 deferred, 1 failed');
});

test('a source stops after three failures', async () => {
  await createCreators('chess', 'yoga', 'golf', 'pottery');

  const { output } = await collectYoutube(() => ({ status: 500, body: {} }));

  expect(output).toMatch('0 done, 1 deferred, 3 failed');
});

test('the next run retries a niche that failed', async () => {
  await createCreators('chess');
  await collectYoutube(() => ({ status: 500, body: {} }));

  expect((await collectYoutube()).searches).toEqual(['chess']);
});

test('a source that fails does not stop the next one', async () => {
  await createCreators('chess');
  const youtube = await startYoutubeServer(() => ({ status: 500, body: {} }));
  const tiktok = await startTiktokServer(createTiktokHandler({ ALL: [buildTiktokHashtag()] }));

  expect(await runCollectors(server, { ...youtube.environment, ...tiktok.environment })).toEqual({
    failedSources: ['youtube'],
    output: expect.stringContaining('TikTok: 1 added'),
  });
});

describe('the command', () => {
  function runCollect(environment) {
    return runTrendCommand('collect', [], { DATABASE_URL: server.databaseUrl, ...environment });
  }

  test('prints progress and totals', async () => {
    const tiktok = await startTiktokServer(createTiktokHandler({ ALL: [buildTiktokHashtag()] }));

    expect(await runCollect(tiktok.environment)).toEqual({
      exitCode: 0,
      stderr: '',
      stdout:
        'Expired trends: 0 deleted.\n' +
        '  TikTok 1/1: 1 added, 0 updated, 0 skipped\n' +
        'TikTok: 1 added, 0 updated, 0 skipped. Queries: 1 done, 0 deferred, 0 failed.\n',
    });
  });

  test('reports a failed source in its exit status', async () => {
    const tiktok = await startTiktokServer(() => ({ body: { code: 40_105 } }));

    expect(await runCollect(tiktok.environment)).toMatchObject({
      exitCode: 1,
      stderr: 'Sources with failures: tiktok.\n',
    });
  });

  test.each([
    [{}, 'No source has credentials'],
    [{ INSTAGRAM_USER_ID: '42' }, 'INSTAGRAM_ACCESS_TOKEN is not set'],
  ])('with the settings %o says "%s"', async (environment, message) => {
    expect(await runCollect(environment)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
