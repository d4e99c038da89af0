import { expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';

import { buildInputsSchema } from './build.ts';
import { buildAdaptationInputs } from './buildAdaptationInputs.ts';

const sources = {
  carousel: buildDraft({ slides: [{ heading: 'Cover', text: '' }] }),
  video: buildDraft({ script: [{ label: 'Open', text: 'Hello', seconds: 3 }] }),
};

test.each([
  ['carousel', 'linkedin', ['hook', 'caption', 'carousel']],
  ['carousel', 'tiktok', ['hook', 'caption', 'script']],
  ['video', 'instagram', ['hook', 'caption', 'script']],
  ['video', 'linkedin', ['hook', 'caption']],
])('a %s adapted for %s requests %j', (sourceName, platform, expected) => {
  expect(buildAdaptationInputs(sources[sourceName], platform).outputTypes).toEqual(expected);
});

test.each([2, 500])('a hook of %i characters gives a valid topic', (length) => {
  const inputs = buildAdaptationInputs(buildDraft({ hook: 'a'.repeat(length) }), 'tiktok');

  expect(buildInputsSchema.safeParse(inputs).success).toBe(true);
});
