import { expect, test } from 'vitest';

import { buildDraft } from '../../../../test/support/builders.ts';

import { describeAuditBlocker, describePasteBlocker } from './describeAuditBlocker.ts';

test('the reason uses the platform’s name for the short field', () => {
  const draft = buildDraft({ platform: 'youtube', body: 'Short' });

  expect(describeAuditBlocker(draft)).toBe('Audit needs a description of 20+ characters.');
});

test('pasted text with a hook and a body can be audited', () => {
  expect(describePasteBlocker('Stop sitting.\nThese five stretches take a minute.')).toBeNull();
});

test('a few pasted words have no body to audit', () => {
  expect(describePasteBlocker('Stop sitting all day.')).toBe(
    'Add 20+ characters after the first line or sentence.',
  );
});

test('pasted text over the storage limit says how much to cut', () => {
  expect(describePasteBlocker('a'.repeat(50_002))).toBe('Cut 2 characters to audit this.');
});
