import { buildWrite } from './builders.ts';

/** Calls the API directly, as one device. It shares no code with the app's client. */
export function createHttpClient(serverUrl, token) {
  const deviceId = crypto.randomUUID();

  async function sendRequest(method, path, body, headers = {}) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : await response.text(),
    };
  }

  async function pushWrites(writes) {
    const { status, body } = await sendRequest('POST', '/v1/sync/push', { deviceId, writes });
    if (status !== 200) throw new Error(`Push failed with status ${status}: ${body.message}`);
    return body.results;
  }

  async function pullChanges(cursor) {
    const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
    return (await sendRequest('GET', `/v1/sync/pull${query}`)).body;
  }

  /** Pushes records by collection, such as `{ drafts: [draft] }`, and throws if one is refused. */
  async function saveRecords(recordsByCollection) {
    const writes = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
      records.map((record) => buildWrite(collection, record)),
    );
    for (let index = 0; index < writes.length; index += 100) {
      const results = await pushWrites(writes.slice(index, index + 100));
      const refusal = results.find(({ status }) => status === 'refused');
      if (refusal) throw new Error(`Write was refused: ${refusal.message}`);
    }
  }

  async function listRecords(collection) {
    const changes = [];
    let page = { hasMore: true };
    while (page.hasMore) {
      page = await pullChanges(page.cursor);
      changes.push(...page.changes);
    }
    return changes
      .filter((change) => change.collection === collection && change.record)
      .map((change) => change.record);
  }

  return { deviceId, sendRequest, pushWrites, pullChanges, saveRecords, listRecords };
}
