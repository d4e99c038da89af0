import { COLLECTIONS } from '@creator-planner/core/records/collections';
import { getEpoch } from '@creator-planner/server/sync/epoch';
import { afterAll, describe, expect, test, vi } from 'vitest';

import {
  buildReport,
  findAccountRows,
  populateAccount,
  PRIVATE_RECORDS,
  PRIVATE_WORD,
} from '../support/accountData.ts';
import { buildIdea, buildProfile, buildSlot, buildTrend, buildWrite } from '../support/builders.ts';
import { buildAuditRequest, requestGeneration } from '../support/generationClient.ts';
import { createHttpClient } from '../support/httpClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { insertTrends } from '../support/trends.ts';

const PUBLIC_ROUTES = ['GET /health', 'POST /v1/auth/code', 'POST /v1/auth/session'];

// The two servers differ only in that the owner has an account on the first.
const server = await startTestServer();
const controlServer = await startTestServer();
afterAll(() => Promise.all([server.close(), controlServer.close()]));

const trend = buildTrend({ tags: [PRIVATE_WORD] });
for (const { database } of [server, controlServer]) await insertTrends(database, [trend]);

const owner = await server.signIn();
await populateAccount(server, owner);
const ownerPage = await owner.pullChanges();
const ownerRows = await findAccountRows(server.database, owner);

const { paths } = (await server.sendRequest('GET', '/openapi.json')).body;
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);
const protectedRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(route));

const ownerIds = { userId: owner.uid, uid: owner.uid, email: owner.email };
const draftId = PRIVATE_RECORDS.drafts.id;

function buildPush(write) {
  return { body: { ...ownerIds, deviceId: owner.deviceId, writes: [{ ...ownerIds, ...write }] } };
}

function buildCollectionCases(collection) {
  const { record } = ownerPage.changes.find(
    (change) => change.collection === collection && change.record,
  );
  const write = buildWrite(collection, {
    ...record,
    ...ownerIds,
    updatedAt: '2030-01-01T00:00:00.000Z',
  });
  const earlierWrite = { ...write, updatedAt: '2020-01-01T00:00:00.000Z' };
  return [
    ['POST /v1/sync/push', `a later write to ${collection}`, buildPush(write)],
    ['POST /v1/sync/push', `an earlier write to ${collection}`, buildPush(earlierWrite)],
    ['POST /v1/sync/push', `a delete from ${collection}`, buildPush({ ...write, record: null })],
  ];
}

/** Requests by another account, each of which names the owner or one of the owner's records. */
const CASES = [
  ...COLLECTIONS.flatMap(buildCollectionCases),
  [
    'POST /v1/sync/push',
    'a slot for the draft',
    buildPush(buildWrite('slots', buildSlot({ draftId, posted: true }))),
  ],
  [
    'POST /v1/sync/push',
    'an idea with the draft',
    buildPush(buildWrite('ideas', buildIdea({ draftId }))),
  ],
  ['GET /v1/sync/pull', "the owner's ids", { query: ownerIds }],
  ['GET /v1/sync/pull', "the owner's cursor", { query: { cursor: ownerPage.cursor } }],
  ['GET /v1/trends', "the owner's ids", { query: ownerIds }],
  [
    'POST /v1/generations',
    'an audit of the draft',
    { body: { ...ownerIds, ...buildAuditRequest(PRIVATE_RECORDS.drafts) } },
  ],
  ['POST /v1/reports', "the owner's ids", { body: buildReport(ownerIds) }],
  ['DELETE /v1/auth/session', "the owner's ids", { query: ownerIds, body: ownerIds }],
  ['DELETE /v1/account', "the owner's ids", { query: ownerIds, body: ownerIds }],
];

/** Sends the request from a new account, and returns everything that this account can observe. */
async function sendAsOtherAccount(targetServer, route, { query, body }) {
  const account = await targetServer.signIn();
  await account.saveRecords({ profile: [buildProfile()] });

  const [method, path] = route.split(' ');
  const response = await account.sendRequest(method, `${path}?${new URLSearchParams(query)}`, body);
  const { changes, usage } = await account.pullChanges();

  const observation = { status: response.status, body: response.body, changes, usage };
  return JSON.stringify(observation, null, 2)
    .replaceAll(account.deviceId, 'deviceId')
    .replaceAll(await getEpoch(targetServer.database), 'epoch');
}

test('the cases cover every protected route of the OpenAPI document', () => {
  expect(new Set(CASES.map(([route]) => route))).toEqual(new Set(protectedRoutes));
});

describe.each(protectedRoutes)('%s', (route) => {
  test.each([
    ['no token', undefined],
    ["the owner's uid as a token", owner.uid],
  ])('a request with %s is unauthorized', async (_name, token) => {
    const response = await createHttpClient(server.url, token).sendRequest(...route.split(' '));

    expect(response.status).toBe(401);
  });
});

describe.each(CASES)('%s with %s', (route, _name, request) => {
  test("changes none of the owner's rows", async () => {
    await sendAsOtherAccount(server, route, request);

    expect(await findAccountRows(server.database, owner)).toEqual(ownerRows);
  });

  test('has the same outcome as on a server without the owner', async () => {
    const expected = await sendAsOtherAccount(controlServer, route, request);

    expect(await sendAsOtherAccount(server, route, request)).toBe(expected);
  });
});

test("a generation receives none of another account's text", async () => {
  const buildPost = vi.spyOn(server.generator, 'build');

  await requestGeneration(server, await server.signIn());

  expect(JSON.stringify(buildPost.mock.lastCall)).not.toContain(PRIVATE_WORD);
});
