import { getDraftStatus } from '@creator-planner/core/drafts/derivedFields';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { createSyncedDevices, synchronizeDevices } from '../../support/syncDevice.ts';
import { TEST_NOW } from '../../support/testClock.ts';
import { startTestServer } from '../../support/testServer.ts';

import { DEVICE_COUNT, OPERATION_HANDLERS, operationArbitrary } from './operations.ts';
import { getText, SimulatedCreator, TEXT_COLLECTIONS, TextModel } from './SimulatedCreator.ts';

const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT || 50);
const SEED = Number(process.env.SYNC_TEST_SEED || 1);
// Shrinking a counterexample takes several hundred additional runs.
const TIMEOUT_MS = (RUN_COUNT + 500) * 2_000;

const server = await startTestServer();
afterAll(server.close);

async function runOperations(devices, model, operations) {
  const creators = devices.map((device) => new SimulatedCreator(device, model));
  for (const collection of Object.keys(TEXT_COLLECTIONS)) creators[0].createRecord({ collection });
  await synchronizeDevices(devices);

  const sharedState = { database: server.database, delayedPushes: [] };
  let timeMs = Date.parse(TEST_NOW);
  for (const operation of operations) {
    const creator = creators[operation.deviceIndex];
    const { device } = creator;
    timeMs += operation.elapsedMs;
    device.timeMs = timeMs + (device.clockOffsetMs ?? 0);
    await OPERATION_HANDLERS[operation.type]({ ...sharedState, creator, device }, operation);
  }

  for (const creator of creators) {
    creator.closeEditor();
    creator.device.network.isOffline = false;
  }
  await synchronizeDevices(devices);
}

/** Returns the records by collection and id. */
async function readState(source) {
  const state = {};
  for (const collection of [...Object.keys(TEXT_COLLECTIONS), 'slots']) {
    const records = await source.listRecords(collection);
    state[collection] = Object.fromEntries(records.map((record) => [record.id, record]));
  }
  return state;
}

async function assertDeviceHasState(device, expectedState) {
  expect(await readState(device.store)).toEqual(expectedState);
  expect(device.table.listUnsyncedEntries()).toEqual([]);
}

function assertEachTextIsStoredOnce(state, model) {
  const texts = Object.keys(TEXT_COLLECTIONS).flatMap((collection) =>
    Object.values(state[collection]).map((record) => getText(collection, record)),
  );
  expect([...model.expectedTexts.difference(new Set(texts))], 'lost texts').toEqual([]);
  expect(texts, 'duplicated texts').toEqual([...new Set(texts)]);
}

async function assertDraftInvariants({ drafts, ideas, slots }, userId) {
  for (const slot of Object.values(slots)) expect(drafts).toHaveProperty([slot.draftId]);
  for (const idea of Object.values(ideas)) {
    expect(idea.stage === 'ready').toBe(idea.draftId in drafts);
  }

  const rows = await server.database
    .selectFrom('drafts')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  const draftIds = Object.keys(drafts).sort();
  expect(rows).toEqual(draftIds.map((id) => ({ id, status: getDraftStatus(slots[id]) })));
}

async function checkSequence(operations) {
  const account = await server.signIn();
  const devices = await createSyncedDevices(server, account, DEVICE_COUNT);
  const model = new TextModel();

  await runOperations(devices, model, operations);

  const serverState = await readState(account);
  assertEachTextIsStoredOnce(serverState, model);
  await assertDraftInvariants(serverState, account.uid);
  for (const device of devices) {
    await assertDeviceHasState(device, serverState);
    device.restart();
    await assertDeviceHasState(device, serverState);
  }
}

test('three devices and the server converge without losing text', { timeout: TIMEOUT_MS }, () => {
  const sequenceArbitrary = fc.array(operationArbitrary, { maxLength: 80, size: 'max' });
  return fc.assert(fc.property(sequenceArbitrary, checkSequence), {
    numRuns: RUN_COUNT,
    seed: SEED,
  });
});
