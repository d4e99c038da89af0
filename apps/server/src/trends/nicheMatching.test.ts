import { afterAll, afterEach, expect, test } from 'vitest';

import { buildTrend } from '../../../../test/support/builders.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';
import { deleteAllTrends, fetchFeed, insertTrends } from '../../../../test/support/trends.ts';

const server = await startTestServer();
afterEach(() => deleteAllTrends(server.database));
afterAll(server.close);

async function getMatchedTags(niche, tags) {
  await insertTrends(server.database, [buildTrend({ tags })]);
  const [trend] = await fetchFeed(server, { niche });
  return trend.matchedTags;
}

test.each([
  ['home fitness', 'Fitness'],
  ['home fitness', '#homefitness'],
  ['home fitness', 'fitnesstok'],
  ['home fitness', 'womensfitnessclub'],
  ['home fitness', 'work from home'],
  ['#Fitness💪', 'fitness'],
  ['art', 'ArtTok'],
  ['cats', '#catsofinstagram'],
  ['skincare', 'skin care'],
  ['easy meal prep', 'mealprepsunday'],
  ['café', 'CAFE'],
  ['cafe', 'Cafés'],
  ['recipes', 'recipe'],
  ['dog', 'dogs'],
  ['babies', 'baby'],
  ['story', 'stories'],
  ['watches', 'watch'],
  ['knife', 'knives'],
  ['women’s health', 'woman'],
  ['IT', 'it'],
  ['Фитнес дома', '#фитнес'],
  ['ΧΟΡΟΣ', 'χορός'],
  ['İstanbul', 'istanbul'],
  ['家庭健身', '健身'],
  ['健身', '居家健身教程'],
  ['猫の写真', '子猫'],
  ['운동', '홈트운동'],
  ['อาหารไทย', 'อาหาร'],
  ['घर पर योग', 'योग'],
  ['طبخ', '#طبخ_سهل'],
])('the niche "%s" matches the tag "%s"', async (niche, tag) => {
  expect(await getMatchedTags(niche, [tag, 'unrelated'])).toEqual([tag]);
});

test.each([
  ['art', 'party'],
  ['art', 'article'],
  ['cars', 'career'],
  ['sports', 'transport'],
  ['cycling', 'recycling'],
  ['news', 'new'],
  ['yoga for the office', 'for the win'],
  ['fitness tips', 'money tips'],
  ['recetas de cocina', 'fin de semana'],
  ['猫の写真', '今日のごはん'],
  ['योग', 'याग'],
  ['💪💪', 'fitness'],
  ["a' | b:* \\ !(", 'fitness'],
  ['fitness', '#'],
])('the niche "%s" does not match the tag "%s"', async (niche, tag) => {
  expect(await getMatchedTags(niche, [tag])).toEqual([]);
});
