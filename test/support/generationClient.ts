export function buildCreator(overrides = {}) {
  return {
    niche: 'home fitness',
    platforms: ['instagram', 'tiktok'],
    voiceSamples: [],
    ...overrides,
  };
}

/** The options for a direct call to a `Generator` method. */
export function buildCallOptions(overrides = {}) {
  const { signal } = new AbortController();
  return { creator: buildCreator(), signal, onPartial() {}, ...overrides };
}

export function buildGenerationRequest(inputOverrides = {}, platform = 'tiktok') {
  const inputs = { topic: '5-minute desk stretches', outputTypes: ['hook'], ...inputOverrides };
  return { task: 'build', platform, inputs };
}

export function buildAuditRequest(draft) {
  return { task: 'audit', platform: draft.platform, inputs: { draftId: draft.id } };
}

async function* readEvents(response) {
  let buffer = '';
  for await (const chunk of response.body.pipeThrough(new TextDecoderStream())) {
    const blocks = (buffer + chunk).split('\n\n');
    buffer = blocks.pop();
    for (const block of blocks) {
      if (block.startsWith('data: ')) yield JSON.parse(block.slice('data: '.length));
    }
  }
}

/** Starts a generation as `device`. `events` is an async iterator, and `stop` disconnects. */
export async function startGeneration(
  server,
  device,
  request = buildGenerationRequest(),
  abortController = new AbortController(),
) {
  const response = await fetch(`${server.url}/v1/generations`, {
    method: 'POST',
    headers: { authorization: `Bearer ${device.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(request),
    signal: abortController.signal,
  });
  if (!response.ok) throw new Error(`Generation request failed with status ${response.status}`);

  const events = readEvents(response);
  return {
    headers: response.headers,
    events,
    readNextEvent: async () => (await events.next()).value,
    readFinalEvent: async () => (await Array.fromAsync(events)).at(-1),
    stop: () => abortController.abort(),
  };
}

/** Runs a generation to its end, and returns the result or error event. */
export async function requestGeneration(server, device, request) {
  return (await startGeneration(server, device, request)).readFinalEvent();
}
