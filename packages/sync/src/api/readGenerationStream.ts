import type { GenerationEvent, PartialOutput } from '@creator-planner/core/api/generation';
import { createParser } from 'eventsource-parser';

import type { BodyReader } from './transport.ts';

export type FinalEvent<Output> = Exclude<GenerationEvent<Output>, { type: 'partial' }>;

export type PartialListener<Output> = (output: PartialOutput<Output>, isSample: boolean) => void;

/** Passes each partial output to `onPartial`, and returns the result or error event. */
export async function readGenerationStream<Output>(
  readBody: BodyReader,
  onPartial: PartialListener<Output>,
): Promise<FinalEvent<Output>> {
  let finalEvent: FinalEvent<Output> | undefined;
  const parser = createParser({
    onEvent({ data }) {
      const event: GenerationEvent<Output> = JSON.parse(data);
      if (event.type === 'partial') onPartial(event.output, event.isSample);
      else finalEvent = event;
    },
  });
  await readBody(parser.feed);

  if (!finalEvent) throw new TypeError('Generation stream ended without a result or an error');
  return finalEvent;
}
