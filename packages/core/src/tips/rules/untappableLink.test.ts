import { expect, test } from 'vitest';

import { createBlankContent } from '../../drafts/draftContent.ts';

import { findUntappableLink } from './untappableLink.ts';

function findTip(fields) {
  return findUntappableLink({ ...createBlankContent('instagram'), ...fields });
}

const hook = 'Your back is bored, and this is the fix.';
const body = 'Full routine: example.com/desk';

test.each(['instagram', 'tiktok'])('a link in a caption is reported on %s', (platform) => {
  expect(findTip({ platform, body }).message).toContain('“example.com/desk”');
});

test.each(['youtube', 'linkedin'])('a link in the body is tappable on %s', (platform) => {
  expect(findTip({ platform, body })).toBeNull();
});

test('a link in a YouTube title is reported', () => {
  expect(findTip({ platform: 'youtube', hook: body }).message).toContain('YouTube titles');
});

test('a company name is not a link', () => {
  expect(findTip({ body: 'We found it on Example.com last May.' })).toBeNull();
});

test('the fix replaces a labelled link', () => {
  expect(findTip({ hook, body: `${body}\n#desk` }).fix.changes).toEqual({
    body: 'Full routine: link in bio\n#desk',
  });
});

test.each([
  ['a link inside a sentence', { hook, body: 'Go to example.com/desk for more' }],
  ['two links', { hook, body: `${body}\nMat: example.com/mat` }],
  ['a post that already points to the bio', { hook, body, cta: 'Link in bio' }],
  ['a post in another language', { body: 'La rutina completa: example.com/desk' }],
])('there is no fix for %s', (_name, fields) => {
  expect(findTip(fields)).not.toHaveProperty('fix');
});
