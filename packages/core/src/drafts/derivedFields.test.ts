import { expect, test } from 'vitest';

import { buildAudit } from '../../../../test/support/builders.ts';

import { getDraftStatus, groupAuditsByDraft } from './derivedFields.ts';

test.each([
  [undefined, 'draft'],
  [{ posted: false }, 'scheduled'],
  [{ posted: true }, 'posted'],
])('a draft with the slot %o has the status %s', (slot, expected) => {
  expect(getDraftStatus(slot)).toBe(expected);
});

test("a draft's audits are ordered newest first", () => {
  const olderAudit = buildAudit({ draftId: 'a', createdAt: '2027-01-01T00:00:00.000Z' });
  const newerAudit = buildAudit({ draftId: 'a', createdAt: '2027-01-02T00:00:00.000Z' });

  const groups = groupAuditsByDraft([olderAudit, buildAudit({ draftId: 'b' }), newerAudit]);

  expect(groups.get('a')).toEqual([newerAudit, olderAudit]);
});
