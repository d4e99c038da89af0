import * as fc from 'fast-check';

import { StorageError } from '../../support/failingStorage.ts';
import { dropRequest, dropResponse, NetworkError } from '../../support/faultyNetwork.ts';

export const DEVICE_COUNT = 3;
const DAY_MS = 86_400_000;

/** `name` is a method of `SimulatedCreator`. A repeated value is chosen more often. */
const actionArbitrary = fc.record({
  name: fc.constantFrom(
    ...['editRecord', 'editRecord', 'editRecord', 'createRecord', 'deleteRecord', 'deleteRecord'],
    ...['createDraftFromIdea', 'scheduleDraft', 'scheduleDraft', 'unscheduleDraft'],
    ...['openEditor', 'openEditor', 'typeText', 'typeText', 'typeText', 'closeEditor'],
  ),
  collection: fc.constantFrom('drafts', 'drafts', 'drafts', 'ideas', 'library'),
  recordIndex: fc.nat(3),
  posted: fc.boolean(),
});

function createOperationArbitrary(weight, type, fields = {}) {
  const commonFields = { deviceIndex: fc.nat(DEVICE_COUNT - 1), elapsedMs: fc.nat(2) };
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...commonFields, ...fields }) };
}

const path = fc.constantFrom('/v1/sync/push', '/v1/sync/pull');

export const operationArbitrary = fc.oneof(
  createOperationArbitrary(24, 'performAction', { action: actionArbitrary }),
  createOperationArbitrary(8, 'synchronize'),
  createOperationArbitrary(2, 'dropRequest', { path }),
  createOperationArbitrary(4, 'dropResponse', { path }),
  createOperationArbitrary(2, 'delayPush'),
  createOperationArbitrary(2, 'deliverDelayedPushes'),
  createOperationArbitrary(4, 'performActionDuringRequest', { path, action: actionArbitrary }),
  createOperationArbitrary(4, 'crashDuringSync', { writeCount: fc.nat(4) }),
  createOperationArbitrary(2, 'failStorageDuringSync', { writeCount: fc.nat(4) }),
  createOperationArbitrary(2, 'restartApp'),
  createOperationArbitrary(2, 'setOffline', { isOffline: fc.boolean() }),
  createOperationArbitrary(3, 'setClockOffset', {
    clockOffsetMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
  }),
  createOperationArbitrary(1, 'changeEpoch'),
);

/** Returns the injected error that interrupted the run, if any. Any other error fails the test. */
async function attemptSync(device) {
  try {
    await device.synchronize();
  } catch (error) {
    if (error instanceof NetworkError || error instanceof StorageError) return error;
    throw error;
  }
}

async function attemptSyncWithInterceptor(device, path, interceptor) {
  device.network.interceptNextRequest(path, interceptor);
  await attemptSync(device);
  device.network.interceptNextRequest(path, undefined);
}

async function attemptSyncWithFailingStorage(device, writeCount) {
  device.storage.failAfterWrites(writeCount);
  const error = await attemptSync(device);
  device.storage.stopFailing();
  return error;
}

/** By operation type. Each receives the state of the simulation, and the operation. */
export const OPERATION_HANDLERS = {
  performAction: ({ creator }, { action }) => creator[action.name](action),
  synchronize: ({ device }) => attemptSync(device),
  dropRequest: ({ device }, { path }) => attemptSyncWithInterceptor(device, path, dropRequest),
  dropResponse: ({ device }, { path }) => attemptSyncWithInterceptor(device, path, dropResponse),

  delayPush: ({ device, delayedPushes }) =>
    attemptSyncWithInterceptor(device, '/v1/sync/push', (sendRequest) => {
      delayedPushes.push(sendRequest);
      return dropRequest();
    }),
  async deliverDelayedPushes({ delayedPushes }) {
    for (const sendRequest of delayedPushes.splice(0)) await (await sendRequest()).arrayBuffer();
  },

  performActionDuringRequest: ({ creator, device }, { path, action }) =>
    attemptSyncWithInterceptor(device, path, (sendRequest) => {
      creator[action.name](action);
      return sendRequest();
    }),

  async crashDuringSync({ creator, device }, { writeCount }) {
    const error = await attemptSyncWithFailingStorage(device, writeCount);
    if (error instanceof StorageError) creator.restartApp();
  },
  failStorageDuringSync: ({ device }, { writeCount }) =>
    attemptSyncWithFailingStorage(device, writeCount),

  restartApp: ({ creator }) => creator.restartApp(),
  setOffline: ({ device }, { isOffline }) => (device.network.isOffline = isOffline),
  setClockOffset: ({ device }, { clockOffsetMs }) => (device.clockOffsetMs = clockOffsetMs),
  changeEpoch: ({ database }) => database.deleteFrom('databaseEpoch').execute(),
};
