import { storeTrends } from '@creator-planner/server/trends/storeTrends';
import { sql } from 'kysely';

import { buildProfile } from './builders.ts';

/** Stores trends from `buildTrend`, each with exactly its `observations`. */
export async function insertTrends(database, trends) {
  await database.transaction().execute(async (transaction) => {
    await storeTrends(transaction, trends);

    // The database adds an observation for the day of `observedAt`.
    const idsWithExtraObservation = trends
      .filter((trend) => !trend.observations.some(({ date }) => trend.observedAt.startsWith(date)))
      .map(({ id }) => id);
    await sql`
      delete from trend_observations using trends
      where id = trend_id and id = any (${idsWithExtraObservation})
        and date = (observed_at at time zone 'UTC')::date
    `.execute(transaction);
  });
}

/** Signs in a new creator with the given profile fields and watch items. */
export async function createCreator(server, { watch = [], ...profile } = {}) {
  const device = await server.signIn();
  await device.saveRecords({ profile: [buildProfile(profile)], watch });
  return device;
}

/** Returns the feed of a new creator. */
export async function fetchFeed(server, creatorOptions) {
  const device = await createCreator(server, creatorOptions);
  const { status, body } = await device.sendRequest('GET', '/v1/trends');
  if (status !== 200) throw new Error(`Feed failed with status ${status}: ${body.message}`);
  return body.trends;
}

export async function deleteAllTrends(database) {
  await database.deleteFrom('trends').execute();
}
