import { randomUUID } from 'node:crypto';

import type { Write, WriteResult } from '@creator-planner/core/api/sync';
import { listDraftTexts } from '@creator-planner/core/drafts/draftContent';
import type { SyncedRecord } from '@creator-planner/core/records/collections';
import type { Draft } from '@creator-planner/core/records/draft';
import type { Idea } from '@creator-planner/core/records/idea';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import { compareStrings } from '@creator-planner/core/records/recordFields';

import type { SyncMetadata } from '../database/tables.ts';

import type { RecordRow } from './recordQueries.ts';

/** The sender and the user version of one push. */
export interface Writer {
  userId: string;
  deviceId: string;
  version: number;
}

export interface Resolution {
  result: WriteResult;
  rows: RecordRow[];
}

// A retry from a device beyond this count can cause an extra conflict copy, but no data loss.
const MAX_TRACKED_DEVICE_COUNT = 10;

/** A change that is sent back after an epoch mismatch counts as a write of its original author. */
function getAuthorId(write: Write, writer: Writer): string {
  return write.authorId ?? writer.deviceId;
}

function isRetry(write: Write, stored: SyncMetadata, writer: Writer): boolean {
  const lastTimestamp = stored.deviceTimestamps[getAuthorId(write, writer)];
  return lastTimestamp !== undefined && write.updatedAt <= lastTimestamp;
}

function isConcurrent(write: Write, stored: SyncMetadata, writer: Writer): boolean {
  return stored.writeVersion > write.baseVersion && stored.deviceId !== getAuthorId(write, writer);
}

function addDeviceTimestamp(
  write: Write,
  stored: SyncMetadata | undefined,
  writer: Writer,
): Record<string, string> {
  const deviceId = getAuthorId(write, writer);
  const otherDevices = Object.entries(stored?.deviceTimestamps ?? {})
    .filter(([id]) => id !== deviceId)
    .sort(([, left], [, right]) => compareStrings(right, left))
    .slice(0, MAX_TRACKED_DEVICE_COUNT - 1);
  return Object.fromEntries([...otherDevices, [deviceId, write.updatedAt]]);
}

function listTexts(record: Draft | Idea | LibraryItem): string[] {
  if ('body' in record) return listDraftTexts(record);
  if ('rawText' in record) {
    return [record.rawText, record.title ?? '', record.angle ?? '', ...record.outline];
  }
  return [record.text];
}

/** Returns a labelled copy of `loser` if it holds text that `winner` lacks. */
function createConflictCopy(
  loser: SyncedRecord | null,
  winner: SyncedRecord | null,
): SyncedRecord | null {
  if (loser === null || !('isConflictCopy' in loser)) return null;

  const winnerTexts = winner !== null && 'isConflictCopy' in winner ? listTexts(winner) : [];
  const hasLostText = listTexts(loser).some((text) => text !== '' && !winnerTexts.includes(text));
  return hasLostText ? { ...loser, id: randomUUID(), isConflictCopy: true } : null;
}

/** Whether `write` replaces `stored` without a conflict, so the stored content need not be read. */
export function isFastForward(write: Write, stored: SyncMetadata, writer: Writer): boolean {
  return write.updatedAt > stored.updatedAt && !isConcurrent(write, stored, writer);
}

export function acceptWrite(
  write: Write,
  stored: SyncMetadata | undefined,
  writer: Writer,
): Resolution {
  const { collection, id, updatedAt, record } = write;
  const row: RecordRow = {
    ...writer,
    collection,
    id,
    updatedAt,
    record,
    writeVersion: writer.version,
    deviceId: getAuthorId(write, writer),
    deviceTimestamps: addDeviceTimestamp(write, stored, writer),
  };
  return { result: { status: 'applied', version: writer.version }, rows: [row] };
}

function createSupersededResult(stored: RecordRow): WriteResult {
  const { collection, id, updatedAt, version, deviceId, record } = stored;
  const current = { collection, id, updatedAt, version, authorId: deviceId ?? undefined, record };
  return { status: 'superseded', current };
}

/** Keeps the stored record, and notes the write on it so that a retry is recognized. */
function rejectWrite(write: Write, stored: RecordRow, writer: Writer): Resolution {
  const deviceTimestamps = addDeviceTimestamp(write, stored, writer);
  return { result: createSupersededResult(stored), rows: [{ ...stored, deviceTimestamps }] };
}

/** Resolves a write that is not a fast-forward: the later `updatedAt` wins, and no text is lost. */
export function resolveConflict(write: Write, stored: RecordRow, writer: Writer): Resolution {
  if (isRetry(write, stored, writer)) return { result: createSupersededResult(stored), rows: [] };

  const isWriteLater = write.updatedAt > stored.updatedAt;
  const { result, rows } = isWriteLater
    ? acceptWrite(write, stored, writer)
    : rejectWrite(write, stored, writer);

  const copy = isWriteLater
    ? createConflictCopy(stored.record, write.record)
    : createConflictCopy(write.record, stored.record);
  if (copy === null) return { result, rows };

  const copyWrite = { ...write, id: copy.id, updatedAt: copy.updatedAt, record: copy };
  return { result, rows: [...rows, ...acceptWrite(copyWrite, undefined, writer).rows] };
}
