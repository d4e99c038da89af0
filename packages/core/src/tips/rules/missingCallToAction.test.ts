import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findMissingCallToAction } from './missingCallToAction.ts';

function findTip(fields) {
  return findMissingCallToAction({ ...createBlankContent('instagram'), ...fields });
}

const body =
  'Eight hours in one shape would make anyone grumpy. These five stretches take a minute each, and you never leave your chair. I save the twist for last, because it is the one that my back likes most.';

test('a finished post that asks for nothing is reported', () => {
  expect(findTip({ body }).kind).toBe('missingCallToAction');
});

test('a question in the hook is not a call to action', () => {
  expect(findTip({ hook: 'Stiff back?', body }).kind).toBe('missingCallToAction');
});

test('a just-started draft is not reported', () => {
  expect(findTip({ hook: 'Your back is bored', body: 'This is the first line of it.' })).toBeNull();
});

test('any text in the call to action field counts', () => {
  expect(findTip({ body, cta: 'Your turn' })).toBeNull();
});

test.each([
  'Which one is yours?\n\n#desk #yoga',
  'Save this for Monday.',
  '📌 save for later',
  'Don’t forget to share it.',
  'The routine is in my bio.',
  'Routine: example.com/desk',
])('the body ending %j counts', (ending) => {
  expect(findTip({ body: `${body} ${ending}` })).toBeNull();
});

test('a call to action on a slide counts', () => {
  expect(findTip({ body, slides: [{ heading: 'Follow for part 2', text: '' }] })).toBeNull();
});

test('a call to action in the script counts', () => {
  expect(findTip({ body, script: [{ label: 'End', text: 'Try it now.', seconds: 2 }] })).toBeNull();
});

test('a post in another language is not reported', () => {
  expect(
    findTip({ body: 'Dit is de oefening die ik elke dag doe. Bewaar hem voor later. '.repeat(4) }),
  ).toBeNull();
});
