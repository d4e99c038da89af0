import { describe, expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';
import { createTextChanges } from '../drafts/textAddress.ts';

import { getImprovementState } from './improvementState.ts';

const BODY = 'Sit tall. Turn slowly. Then breathe out for a count of five.';
const draft = buildDraft({ hook: 'Old hook', body: BODY, cta: 'Old ask' });

const APPEND = { area: 'retention', suggestedEdit: 'Stay for the last one.' };
const REWRITE = { area: 'clarity', originalText: 'Turn slowly.', suggestedEdit: 'Look back.' };
const EXTEND = { ...REWRITE, suggestedEdit: 'Turn slowly. Both sides.' };
const SHORTEN = { ...REWRITE, originalText: 'Sit tall. Turn slowly.', suggestedEdit: 'Sit tall.' };
const NEW_HOOK = { area: 'hook', suggestedEdit: 'New hook' };
const ALL_IMPROVEMENTS = Object.entries({ APPEND, REWRITE, EXTEND, SHORTEN, NEW_HOOK });

function applyImprovement(content, improvement) {
  const { edit } = getImprovementState(content, improvement);
  const changes = createTextChanges(content, edit.address, edit.fieldText);
  return { edit, content: { ...content, ...changes } };
}

function undoImprovement(content, improvement, edit) {
  return { ...content, ...getImprovementState(content, improvement, edit).undoChanges };
}

describe('Apply', () => {
  test.each(['hook', 'cta'])('without a passage, the area %s replaces that field', (area) => {
    const { content } = applyImprovement(draft, { area, suggestedEdit: 'New text' });

    expect(content).toEqual({ ...draft, [area]: 'New text' });
  });

  test('without a passage, another area appends a paragraph before the hashtags', () => {
    const { content } = applyImprovement({ ...draft, body: 'Sit tall.\n\n#desk' }, APPEND);

    expect(content.body).toBe('Sit tall.\n\nStay for the last one.\n\n#desk');
  });

  test('replaces only the quoted passage', () => {
    const { content } = applyImprovement(draft, REWRITE);

    expect(content.body).toBe('Sit tall. Look back. Then breathe out for a count of five.');
  });

  test.each([
    ['slides', { heading: 'Twist' }],
    ['script', { label: 'Twist', seconds: 4 }],
  ])('replaces a passage in the %s', (field, item) => {
    const original = buildDraft({ [field]: [{ ...item, text: 'Now. Turn slowly.' }] });

    const { content } = applyImprovement(original, REWRITE);

    expect(content[field]).toEqual([{ ...item, text: 'Now. Look back.' }]);
  });

  test('prefers the area’s own field if the passage occurs in two', () => {
    const original = { ...draft, cta: 'Turn slowly.' };

    const { content } = applyImprovement(original, { ...REWRITE, area: 'cta' });

    expect(content).toEqual({ ...draft, cta: 'Look back.' });
  });

  test('treats pattern and replacement syntax as text', () => {
    const improvement = { area: 'cta', originalText: '($5.*)', suggestedEdit: '$& $1 $$' };

    const { content } = applyImprovement({ ...draft, cta: 'Only ($5.*) now' }, improvement);

    expect(content.cta).toBe('Only $& $1 $$ now');
  });

  test.each([REWRITE, SHORTEN])('is blocked after "$originalText" has changed', (improvement) => {
    const state = getImprovementState({ ...draft, body: 'Sit tall. Turn fast.' }, improvement);

    expect(state).toEqual({ status: 'blocked', reason: 'passageChanged' });
  });

  test('never replaces the whole body with a fragment', () => {
    const state = getImprovementState(draft, { ...REWRITE, originalText: BODY });

    expect(state).toEqual({ status: 'blocked', reason: 'replacesBody' });
  });

  test('accepts a rewrite of the whole body at a similar length', () => {
    const suggestedEdit = 'Sit tall, turn, and breathe out for five.';

    const { content } = applyImprovement(draft, { ...REWRITE, originalText: BODY, suggestedEdit });

    expect(content.body).toBe(suggestedEdit);
  });
});

describe('the applied state', () => {
  test.each(ALL_IMPROVEMENTS)('%s cannot be applied twice', (_name, improvement) => {
    const { content, edit } = applyImprovement(draft, improvement);

    expect(getImprovementState(content, improvement, edit).status).toBe('applied');
  });

  test.each(ALL_IMPROVEMENTS)('%s cannot be repeated on another device', (_name, improvement) => {
    const { content } = applyImprovement(draft, improvement);

    expect(getImprovementState(content, improvement).status).not.toBe('available');
  });

  test('holds while a second copy of the passage remains', () => {
    const { content, edit } = applyImprovement({ ...draft, cta: 'Turn slowly.' }, REWRITE);

    expect(getImprovementState(content, REWRITE, edit).status).toBe('applied');
  });

  test.each(ALL_IMPROVEMENTS)('%s ends when the old text is typed back', (_name, improvement) => {
    const { edit } = applyImprovement(draft, improvement);

    expect(getImprovementState(draft, improvement, edit).status).toBe('available');
  });
});

describe('Undo', () => {
  test.each(ALL_IMPROVEMENTS)('restores the exact text after %s', (_name, improvement) => {
    const original = { ...draft, body: ` ${BODY}\n#desk\n` };
    const { content, edit } = applyImprovement(original, improvement);

    expect(undoImprovement(content, improvement, edit)).toEqual(original);
  });

  test.each([APPEND, REWRITE])('of "$suggestedEdit" keeps a later edit', (improvement) => {
    const { content, edit } = applyImprovement(draft, improvement);
    const editedContent = { ...content, body: `Ready? ${content.body}\n\nDone.` };

    expect(undoImprovement(editedContent, improvement, edit).body).toBe(`Ready? ${BODY}\n\nDone.`);
  });

  test('keeps words added to a replaced hook', () => {
    const { content, edit } = applyImprovement(draft, NEW_HOOK);
    const editedContent = { ...content, hook: 'New hook, part 2' };

    expect(undoImprovement(editedContent, NEW_HOOK, edit).hook).toBe('Old hook, part 2');
  });

  test('is not offered after the inserted text was rewritten', () => {
    const { content, edit } = applyImprovement(draft, NEW_HOOK);

    const state = getImprovementState({ ...content, hook: 'My own words' }, NEW_HOOK, edit);

    expect(state.status).toBe('available');
  });

  test('is not offered if the inserted text now occurs twice', () => {
    const { content, edit } = applyImprovement(draft, REWRITE);
    const editedContent = { ...content, body: `Look back. ${content.body}` };

    expect(getImprovementState(editedContent, REWRITE, edit).undoChanges).toBeNull();
  });

  test('follows a slide that has moved', () => {
    const slides = [
      { heading: 'Cover', text: '' },
      { heading: 'Twist', text: 'Turn slowly.' },
    ];
    const { content, edit } = applyImprovement(buildDraft({ slides }), REWRITE);
    const reorderedContent = { ...content, slides: content.slides.toReversed() };

    expect(undoImprovement(reorderedContent, REWRITE, edit).slides).toEqual(slides.toReversed());
  });

  test('restores a passage that the improvement deleted', () => {
    const improvement = { ...REWRITE, suggestedEdit: '' };
    const { content, edit } = applyImprovement(draft, improvement);

    expect(undoImprovement(content, improvement, edit)).toEqual(draft);
  });
});
