const USAGE = { count: 1, resetsAt: '2027-01-13T00:00:00.000Z' };

/** Answers the next generation with `output`, for content that the fake generator does not have. */
export function stubGeneration(page, output) {
  const event = { type: 'result', output, isSample: false, usage: USAGE };
  const response = { contentType: 'text/event-stream', body: `data: ${JSON.stringify(event)}\n\n` };
  return page.route('**/v1/generations', (route) => route.fulfill(response), { times: 1 });
}
