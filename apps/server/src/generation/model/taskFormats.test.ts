import { afterAll, describe, expect, test, vi } from 'vitest';

import {
  SAMPLE_ASSESSMENT,
  SAMPLE_POST,
  SAMPLE_SHOTS,
  SAMPLE_YT_LAB,
} from '../../../../../dev/server/sampleOutputs.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';
import { buildCallOptions } from '../../../../../test/support/generationClient.ts';
import { startModelServer } from '../../../../../test/support/modelServer.ts';

import { createModelGenerator } from './modelGenerator.ts';

const model = await startModelServer();
afterAll(model.close);

const generator = createModelGenerator(model.getConfig('openai-compatible'));
const UNPARSEABLE = { code: 'unparseable' };

describe('build', () => {
  function buildPost(outputOverrides, requestOverrides, optionOverrides) {
    model.setReplies({ output: { ...SAMPLE_POST, ...outputOverrides } });
    const request = { platform: 'tiktok', topic: 'stretches', outputTypes: ['hook'] };
    return generator.build({ ...request, ...requestOverrides }, buildCallOptions(optionOverrides));
  }

  test('slides and a script that were not requested are empty', async () => {
    expect(await buildPost()).toEqual({ ...SAMPLE_POST, slides: [], script: [] });
  });

  test('a revision asks the model for the requested fields only', async () => {
    const revision = { current: SAMPLE_POST, instruction: '' };

    await buildPost({}, { outputTypes: ['caption'], revision });

    const { schema } = model.requests[0].body.response_format.json_schema;
    expect(schema.required).toEqual(['caption', 'cta']);
  });

  test('text is trimmed and made storable', async () => {
    expect((await buildPost({ cta: ' Save\0 this \ud83d\n' })).cta).toBe('Save this \uFFFD');
  });

  test('a section gets the seconds that its words take to say', async () => {
    const script = [{ label: 'Open', text: 'word '.repeat(25), seconds: 2.5 }];

    const output = await buildPost({ script }, { outputTypes: ['script'] });

    expect(output.script[0].seconds).toBe(10);
  });

  test('a YouTube title over 100 characters is dropped', async () => {
    const hooks = ['a'.repeat(101), 'Desk stretches'];

    expect((await buildPost({ hooks }, { platform: 'youtube' })).hooks).toEqual(['Desk stretches']);
  });

  test.each([{ hooks: [' '] }, { caption: '' }, { cta: '' }, { slides: [] }, { script: [] }])(
    'output with %j is unparseable',
    async (overrides) => {
      const call = buildPost(overrides, { outputTypes: ['carousel', 'script'] });

      await expect(call).rejects.toMatchObject(UNPARSEABLE);
    },
  );

  test('a partial has only sanitized values of the expected types', async () => {
    const onPartial = vi.fn();
    const output = { hooks: [{ text: 'nested' }, 'Sit\0 less'], caption: ['list'], cta: 7 };

    await expect(buildPost(output, {}, { onPartial })).rejects.toMatchObject(UNPARSEABLE);

    expect(onPartial).toHaveBeenLastCalledWith({ hooks: ['Sit less'] });
  });
});

describe('audit', () => {
  function auditDraft(overrides) {
    model.setReplies({ output: { ...SAMPLE_ASSESSMENT, ...overrides } });
    return generator.audit(buildDraft(), buildCallOptions());
  }

  test('improvements without originalText are accepted', async () => {
    expect(await auditDraft()).toEqual(SAMPLE_ASSESSMENT);
  });

  test.each([21, -1, 14.5])('a sub-score of %d is unparseable', async (hook) => {
    await expect(auditDraft({ hook })).rejects.toMatchObject(UNPARSEABLE);
  });

  test('an improvement with an empty edit is dropped', async () => {
    const improvements = [{ area: 'hook', text: 'Cut it', originalText: null, suggestedEdit: ' ' }];

    expect((await auditDraft({ improvements })).improvements).toEqual([]);
  });
});

describe('igLab', () => {
  function runIgLab(format, overrides) {
    const output = { ...SAMPLE_POST, hashtags: [], shots: SAMPLE_SHOTS.reel, ...overrides };
    model.setReplies({ output });
    return generator.igLab({ topic: 'stretches', format }, buildCallOptions());
  }

  test.each([
    ['reel', 0],
    ['carousel', 6],
    ['single_image', 0],
  ])('a %s has %i slides', async (format, expectedCount) => {
    expect((await runIgLab(format)).slides).toHaveLength(expectedCount);
  });

  test('a still image lasts 0 seconds', async () => {
    expect((await runIgLab('single_image')).shots[0].seconds).toBe(0);
  });

  test.each([
    [
      ['desk stretches', '##self-care!'],
      ['#deskstretches', '#selfcare'],
    ],
    [['#yoga #pilates, barre'], ['#yoga', '#pilates', '#barre']],
    [['#Mobility', '#mobility'], ['#Mobility']],
    [['#2027', '#', '#❤️', '#love❤️'], ['#love']],
    [
      ['#café', '#ストレッチ', '#योग'],
      ['#café', '#ストレッチ', '#योग'],
    ],
  ])('the hashtags %j become %j', async (hashtags, expected) => {
    expect((await runIgLab('reel', { hashtags })).hashtags).toEqual(expected);
  });

  test('the first 30 hashtags are kept', async () => {
    const hashtags = Array.from({ length: 40 }, (_, index) => `#tag${index}`);

    expect((await runIgLab('reel', { hashtags })).hashtags).toEqual(hashtags.slice(0, 30));
  });

  test.each([
    ['Sit less.\n\n#desk #yoga', 'Sit less.'],
    ['Sit less. #desk #yoga', 'Sit less.'],
    ['Start with move #1', 'Start with move #1'],
  ])('the caption %j becomes %j', async (caption, expected) => {
    expect((await runIgLab('reel', { caption })).caption).toBe(expected);
  });
});

describe('ytLab', () => {
  const { titles, thumbnails } = SAMPLE_YT_LAB;
  const overlongThumbnail = { ...thumbnails[0], overlayText: 'This has five whole words' };

  function runYtLab(overrides) {
    model.setReplies({ output: { ...SAMPLE_YT_LAB, ...overrides } });
    return generator.ytLab({ topic: 'push-ups' }, buildCallOptions());
  }

  test('a title of 71 code units is dropped and one of 70 is kept', async () => {
    const output = await runYtLab({ titles: [`${'a'.repeat(69)}💪`, 'b'.repeat(70), ...titles] });

    expect(output.titles).toEqual(['b'.repeat(70), ...titles]);
  });

  test('a concept with an overlay of five words is dropped', async () => {
    const output = await runYtLab({ thumbnails: [overlongThumbnail, ...thumbnails] });

    expect(output.thumbnails).toEqual(thumbnails);
  });

  test('the first 10 titles are kept', async () => {
    const manyTitles = Array.from({ length: 12 }, (_, index) => `Title ${index}`);

    expect((await runYtLab({ titles: manyTitles })).titles).toEqual(manyTitles.slice(0, 10));
  });

  test.each([
    ['titles', { titles: [...titles.slice(0, 4), titles[0], 'a'.repeat(71)] }],
    ['concepts', { thumbnails: [overlongThumbnail, ...thumbnails.slice(1)] }],
  ])('output is unparseable if too few %s remain', async (_name, overrides) => {
    await expect(runYtLab(overrides)).rejects.toMatchObject(UNPARSEABLE);
  });
});
