export type StopReason = 'stop' | 'length' | 'refusal';

/** A provider's streaming protocol. Each function returns server-sent events as text. */
export interface ModelProtocol {
  formatStart: () => string;
  formatDelta: (text: string, stopReason: StopReason) => string;
  formatEnd: (text: string, stopReason: StopReason) => string;
  formatOverloadedError: () => string;
  buildErrorBody: (type: string) => object;
}

function formatEvent(type: string, fields: object = {}): string {
  return `event: ${type}\ndata: ${JSON.stringify({ type, ...fields })}\n\n`;
}

function buildOpenAiErrorBody(type: string): object {
  return { error: { message: 'The request failed', type, param: null, code: type } };
}

const ANTHROPIC_STOP_REASONS = { stop: 'end_turn', length: 'max_tokens', refusal: 'refusal' };

const anthropicMessages: ModelProtocol = {
  formatStart() {
    const usage = { input_tokens: 1, output_tokens: 1 };
    const message = { id: 'msg_1', type: 'message', role: 'assistant', content: [], usage };
    return (
      formatEvent('message_start', { message }) +
      formatEvent('content_block_start', { index: 0, content_block: { type: 'text', text: '' } }) +
      formatEvent('ping')
    );
  },
  formatDelta: (text) =>
    formatEvent('content_block_delta', { index: 0, delta: { type: 'text_delta', text } }),
  formatEnd(_text, stopReason) {
    const delta = { stop_reason: ANTHROPIC_STOP_REASONS[stopReason], stop_sequence: null };
    return (
      formatEvent('content_block_stop', { index: 0 }) +
      formatEvent('message_delta', { delta, usage: { output_tokens: 1 } }) +
      formatEvent('message_stop')
    );
  },
  formatOverloadedError: () =>
    formatEvent('error', { error: { type: 'overloaded_error', message: 'Overloaded' } }),
  buildErrorBody: (type) => ({ type: 'error', error: { type, message: 'The request failed' } }),
};

const RESPONSE = { id: 'resp_1', object: 'response', created_at: 1, model: 'loopback' };
const MESSAGE_ITEM = { id: 'msg_1', type: 'message', role: 'assistant', content: [] };

const openAiResponses: ModelProtocol = {
  formatStart: () =>
    formatEvent('response.created', { response: { ...RESPONSE, status: 'in_progress' } }) +
    formatEvent('response.output_item.added', { output_index: 0, item: MESSAGE_ITEM }),
  formatDelta(delta, stopReason) {
    const type = stopReason === 'refusal' ? 'response.refusal.delta' : 'response.output_text.delta';
    return formatEvent(type, { item_id: 'msg_1', output_index: 0, content_index: 0, delta });
  },
  formatEnd(text, stopReason) {
    const part =
      stopReason === 'refusal'
        ? { type: 'refusal', refusal: text }
        : { type: 'output_text', text, annotations: [] };
    const item = { ...MESSAGE_ITEM, content: [part] };
    const response = {
      ...RESPONSE,
      status: stopReason === 'length' ? 'incomplete' : 'completed',
      incomplete_details: stopReason === 'length' ? { reason: 'max_output_tokens' } : null,
      output: [item],
      usage: { input_tokens: 1, output_tokens: 1 },
    };
    return (
      formatEvent('response.output_item.done', { output_index: 0, item }) +
      formatEvent(`response.${response.status}`, { response })
    );
  },
  formatOverloadedError: () =>
    formatEvent('error', { sequence_number: 1, ...buildOpenAiErrorBody('server_is_overloaded') }),
  buildErrorBody: buildOpenAiErrorBody,
};

const CHAT_FINISH_REASONS = { stop: 'stop', length: 'length', refusal: 'content_filter' };

function formatChatChunk(delta: object, finishReason: string | null = null): string {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  const chunk = { id: 'chatcmpl-1', object: 'chat.completion.chunk', created: 1, choices };
  return `data: ${JSON.stringify(chunk)}\n\n`;
}

const chatCompletions: ModelProtocol = {
  formatStart: () => formatChatChunk({ role: 'assistant', content: '' }),
  formatDelta: (content) => formatChatChunk({ content }),
  formatEnd: (_text, stopReason) =>
    `${formatChatChunk({}, CHAT_FINISH_REASONS[stopReason])}data: [DONE]\n\n`,
  formatOverloadedError: () =>
    `data: ${JSON.stringify({ error: { message: 'No capacity', type: 'server_error', code: 503 } })}\n\n`,
  buildErrorBody: buildOpenAiErrorBody,
};

export const PROTOCOLS_BY_PATH: Record<string, ModelProtocol> = {
  '/v1/messages': anthropicMessages,
  '/v1/responses': openAiResponses,
  '/v1/chat/completions': chatCompletions,
};
