import {
  MAX_PUSH_LENGTH,
  type Refusal,
  type RefusalReason,
  type Write,
  writeEnvelopeSchema,
} from '@creator-planner/core/api/sync';
import { getRecordKey, RECORD_SCHEMAS } from '@creator-planner/core/records/collections';
import type * as z from 'zod';

import { getJsonLength } from './jsonLength.ts';

export function createRefusal(reason: RefusalReason, message: string): Refusal {
  return { status: 'refused', reason, message };
}

export function isWrite(item: Write | Refusal): item is Write {
  return !('status' in item);
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.') || 'write'}: ${issue?.message}`;
}

function parseWrite(input: unknown): Write | Refusal {
  const envelope = writeEnvelopeSchema.safeParse(input);
  if (!envelope.success) return createRefusal('invalid', describeFirstIssue(envelope.error));

  const { collection, id, updatedAt, record } = envelope.data;
  if (collection === 'audits') return createRefusal('read_only', 'collection audits is read-only');
  if (record === null) return { ...envelope.data, record };

  const parsed = RECORD_SCHEMAS[collection].safeParse({ ...record, id, updatedAt });
  if (!parsed.success) return createRefusal('invalid', describeFirstIssue(parsed.error));

  if (getJsonLength(parsed.data) > MAX_PUSH_LENGTH) {
    return createRefusal('too_large', `record exceeds ${MAX_PUSH_LENGTH} characters as JSON`);
  }
  return { ...envelope.data, record: parsed.data };
}

/** Validates each write separately. Of several writes to one record, the latest is kept. */
export function parseWrites(inputs: unknown[]): (Write | Refusal)[] {
  const items = inputs.map(parseWrite);

  const latestWrites = new Map<string, Write>();
  for (const write of items.filter(isWrite)) {
    const latest = latestWrites.get(getRecordKey(write));
    if (!latest || write.updatedAt >= latest.updatedAt)
      latestWrites.set(getRecordKey(write), write);
  }

  return items.map((item) =>
    !isWrite(item) || latestWrites.get(getRecordKey(item)) === item
      ? item
      : createRefusal('duplicate', 'writes contains a later write with the same id'),
  );
}
