import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { ModelConfig } from '@creator-planner/server/config';

import { SAMPLE_POST } from '../../dev/server/sampleOutputs.ts';

import { type ModelProtocol, PROTOCOLS_BY_PATH, type StopReason } from './modelProtocols.ts';

type Provider = ModelConfig['AI_PROVIDER'];

interface ModelReply {
  /** Sent as JSON unless it is a string. The default is the sample post. */
  output?: object | string;
  stopReason?: StopReason;
  /** Happens after `output`, in place of the normal end of the stream. */
  failure?: 'overloaded' | 'stall' | 'disconnect';
  /** An error response in place of a stream. */
  httpError?: { status: number; type: string };
  firstTokenDelayMs?: number;
  tokenDelayMs?: number;
}

interface ModelRequest {
  headers: IncomingHttpHeaders;
  body: unknown;
  isClosed: boolean;
}

interface ModelServer {
  url: string;
  requests: ModelRequest[];
  getConfig: (provider: Provider) => ModelConfig;
  /** Clears `requests`, and sets the replies to the next ones. The last reply repeats. */
  setReplies: (...replies: ModelReply[]) => void;
  close: () => Promise<void>;
}

const MODEL_IDS: Record<Provider, string> = {
  anthropic: 'claude-sonnet-5-6',
  openai: 'gpt-5.5',
  'openai-compatible': 'loopback',
};

// A token is about four characters.
const TOKEN_PATTERN = /.{1,4}/gsu;

async function sendReply(
  response: ServerResponse,
  protocol: ModelProtocol,
  { output = SAMPLE_POST, stopReason = 'stop', failure, httpError, ...delays }: ModelReply,
): Promise<void> {
  if (httpError) {
    response.writeHead(httpError.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(protocol.buildErrorBody(httpError.type)));
    return;
  }

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  response.write(protocol.formatStart());
  if (delays.firstTokenDelayMs) await setTimeout(delays.firstTokenDelayMs);

  const text = typeof output === 'string' ? output : JSON.stringify(output);
  for (const [token] of text.matchAll(TOKEN_PATTERN)) {
    if (response.destroyed) return;
    response.write(protocol.formatDelta(token, stopReason));
    if (delays.tokenDelayMs) await setTimeout(delays.tokenDelayMs);
  }

  if (failure === undefined) response.end(protocol.formatEnd(text, stopReason));
  if (failure === 'overloaded') response.end(protocol.formatOverloadedError());
  if (failure === 'disconnect') response.socket?.end();
}

/** Starts a model on a loopback port that speaks the streaming protocol of every provider. */
export async function startModelServer(initialReply: ModelReply = {}): Promise<ModelServer> {
  const requests: ModelRequest[] = [];
  let replies = [initialReply];

  const server = createServer(async (request, response) => {
    const protocol = PROTOCOLS_BY_PATH[request.url ?? ''];
    if (!protocol) {
      response.writeHead(404).end();
      return;
    }

    const modelRequest = { headers: request.headers, body: await json(request), isClosed: false };
    response.once('close', () => {
      modelRequest.isClosed = true;
    });
    const reply = replies[requests.length] ?? replies.at(-1) ?? {};
    requests.push(modelRequest);
    await sendReply(response, protocol, reply);
  });
  // With the default of 5 s, a client under load reuses a connection just as it is closed.
  server.keepAliveTimeout = 120_000;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    url,
    requests,
    getConfig: (provider) => ({
      AI_PROVIDER: provider,
      AI_MODEL: MODEL_IDS[provider],
      AI_API_KEY: 'loopback-key',
      AI_BASE_URL: url,
    }),
    setReplies(...nextReplies) {
      requests.length = 0;
      replies = nextReplies;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
