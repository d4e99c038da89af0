import type { GenerationEvent, PartialOutput } from '@creator-planner/core/api/generation';
import { createParser } from 'eventsource-parser';

import type { BodyReader } from './transport.ts';

export type FinalEvent<Output> = Exclude<GenerationEvent<Output>, { type: 'partial' }>;

/** Passes each partial output to `onPartial`, and returns the result or error event. */
export async function readGenerationStream<Output>(
  readBody: BodyReader,
  onPartial: (output: PartialOutput<Output>) => void,
): Promise<FinalEvent<Output>> {
  let finalEvent: FinalEvent<Output> | undefined;
  const parser = createParser({
    onEvent({ data }) {
      const event: GenerationEvent<Output> = JSON.parse(data);
      if (event.type === 'partial') onPartial(event.output);
      else finalEvent = event;
    },
  });
  await readBody(parser.feed);

  if (!finalEvent) throw new TypeError('Generation stream ended without a result or an error');
  return finalEvent;
}
