import { expect, test } from 'vitest';

import { buildOutputSchema, MAX_HOOK_COUNT } from './build.ts';
import {
  applyRevision,
  completeBuiltPost,
  getRevisionContext,
  redoRevision,
  undoRevision,
} from './builtPost.ts';

const post = completeBuiltPost({ hooks: ['A', 'B'], caption: 'First' }, { hookIndex: 1 });
const revised = completeBuiltPost({ hooks: ['C'], caption: 'Second' });

test('a partial output past the limits of a draft is completed to a valid output', () => {
  const partial = {
    hooks: Array(9).fill('Hook'),
    slides: Array(11).fill({ heading: 'Slide' }),
    script: Array(51).fill({ label: 'Open', seconds: 2.5 }),
  };

  expect(buildOutputSchema.safeParse(completeBuiltPost(partial)).success).toBe(true);
});

test('hooks past the limit are omitted', () => {
  const hooks = Array(MAX_HOOK_COUNT + 1).fill('Hook');

  expect(completeBuiltPost({ hooks }).hooks).toHaveLength(MAX_HOOK_COUNT);
});

test('a section that has no text yet is omitted', () => {
  expect(completeBuiltPost({ script: [{}] }).script).toEqual([]);
});

test('a selected hook that the final output lacks falls back to the first', () => {
  expect(completeBuiltPost({ hooks: ['A'] }, { hookIndex: 2 }).hookIndex).toBe(0);
});

test('a revision changes only the fields of its type', () => {
  expect(applyRevision(post, 'caption', revised)).toMatchObject({
    hooks: ['A', 'B'],
    hookIndex: 1,
    caption: 'Second',
  });
});

test('undoing one type keeps the revision of another', () => {
  const revisedTwice = applyRevision(applyRevision(post, 'hook', revised), 'caption', revised);

  expect(undoRevision(revisedTwice, 'hook')).toMatchObject({
    hooks: ['A', 'B'],
    caption: 'Second',
  });
});

test('undo steps back through every revision', () => {
  const revisedTwice = applyRevision(applyRevision(post, 'caption', revised), 'caption', revised);

  expect(undoRevision(undoRevision(revisedTwice, 'caption'), 'caption').caption).toBe('First');
});

test('redo restores the edits made before undo', () => {
  const edited = { ...applyRevision(post, 'caption', revised), caption: 'Edited' };

  expect(redoRevision(undoRevision(edited, 'caption'), 'caption').caption).toBe('Edited');
});

test('a new caption is written to fit the selected hook', () => {
  expect(getRevisionContext(post, 'caption').hooks).toEqual(['B']);
});

test('new hooks are written to differ from all current hooks', () => {
  expect(getRevisionContext(post, 'hook').hooks).toEqual(['A', 'B']);
});

test('a post without a hook still gives a valid revision context', () => {
  const context = getRevisionContext(completeBuiltPost({}), 'hook');

  expect(buildOutputSchema.safeParse(context).success).toBe(true);
});
