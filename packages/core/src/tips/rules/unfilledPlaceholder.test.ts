import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findUnfilledPlaceholder } from './unfilledPlaceholder.ts';

function findTip(fields) {
  return findUnfilledPlaceholder({ ...createBlankContent('instagram'), ...fields });
}

test('the message names each placeholder once', () => {
  expect(findTip({ hook: '[N] ways to fix [problem]', body: 'About [problem]' }).message).toBe(
    'You still need to fill in “[N]” and “[problem]”.',
  );
});

test.each([
  'Hi, I’m [Your Name]',
  '[insert your story here]',
  'I quit [something you loved] for a month',
  'Probé [hábito] durante 30 días',
  '私が[商品名]を選んだ理由',
])('the placeholder in %j is reported', (hook) => {
  expect(findTip({ hook }).kind).toBe('unfilledPlaceholder');
});

test.each([
  '[AD] My desk setup',
  'Tokyo at night [4K] with rain',
  'Sleep helps [1] a lot',
  'They wrote “definately [sic] yes”',
  'Meine Routine [unbezahlte Werbung]',
  '[광고][협찬] 오늘의 요리',
  '[x] Drink water',
  '“It was not [so much] lost as hidden.”',
  'It took [our team] two days',
  '[desk yoga, posture, back pain]',
])('%j has no unfilled placeholder', (body) => {
  expect(findTip({ body })).toBeNull();
});

test('a placeholder on a slide is reported', () => {
  expect(findTip({ slides: [{ heading: '[Topic]', text: '' }] }).message).toContain('[Topic]');
});

test('a placeholder in a script is reported', () => {
  expect(
    findTip({ script: [{ label: '', text: 'I use [product name].', seconds: 3 }] }).message,
  ).toContain('[product name]');
});

test.each([
  'And then [pause] it broke.',
  '[show product]',
  '[insert clip]',
  'Y luego [pausa] nada',
])('the stage direction in %j is not reported', (text) => {
  expect(findTip({ script: [{ label: '', text, seconds: 3 }] })).toBeNull();
});
