import { expect, test } from 'vitest';

import { applyRevision, completeBuiltPost } from './builtPost.ts';
import { convertBuildOutput } from './convertBuildOutput.ts';
import { hasEditsOutsideDraft, listOutputTexts } from './outputTexts.ts';

const generatedPost = completeBuiltPost({ hooks: ['First', 'Second'], caption: 'Caption' });
const generatedTexts = listOutputTexts(generatedPost);
const editedPost = { ...generatedPost, caption: 'Edited' };

test('the texts of nested objects and arrays are listed', () => {
  const output = { hooks: ['Hook'], script: [{ text: 'Line', seconds: 3 }] };

  expect(listOutputTexts(output)).toEqual(['Hook', 'Line']);
});

test.each([
  ['no edit', false, generatedPost],
  ['an edited caption', false, editedPost],
  ['an edited hook that is selected', false, { ...generatedPost, hooks: ['Edited', 'Second'] }],
  ['an edited hook that is not selected', true, { ...generatedPost, hooks: ['First', 'Edited'] }],
  ['an edit in an earlier version', true, applyRevision(editedPost, 'caption', generatedPost)],
])('with %s, hasEditsOutsideDraft is %s', (_description, expected, output) => {
  const draft = convertBuildOutput(output, 'tiktok');

  expect(hasEditsOutsideDraft({ output, generatedTexts }, draft)).toBe(expected);
});
