import type { GenerationEvent, PartialOutput } from '@creator-planner/core/api/generation';
import { createParser } from 'eventsource-parser';

export type FinalEvent<Output> = Exclude<GenerationEvent<Output>, { type: 'partial' }>;

/** Passes each partial output to `onPartial`, and returns the result or error event. */
export async function readGenerationStream<Output>(
  response: Response,
  onPartial: (output: PartialOutput<Output>) => void,
): Promise<FinalEvent<Output>> {
  if (!response.body) throw new TypeError('Generation response has no body');

  let finalEvent: FinalEvent<Output> | undefined;
  const parser = createParser({
    onEvent({ data }) {
      const event: GenerationEvent<Output> = JSON.parse(data);
      if (event.type === 'partial') onPartial(event.output);
      else finalEvent = event;
    },
  });

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }

  if (!finalEvent) throw new TypeError('Generation stream ended without a result or an error');
  return finalEvent;
}
