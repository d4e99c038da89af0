import { expect, test } from 'vitest';

import { buildIdea } from '../../../../test/support/builders.ts';

import { groupIdeasByStage } from './ideaStages.ts';

test.each([
  [['draft'], 'ready'],
  [[], 'structured'],
])('with the drafts %j, a ready idea is displayed as %s', (draftIds, expectedStage) => {
  const idea = buildIdea({ stage: 'ready', draftId: 'draft' });

  expect(groupIdeasByStage([idea], new Set(draftIds))[expectedStage]).toEqual([idea]);
});
