import type { BuildInputs, BuildOutput, OutputType } from '@creator-planner/core/generation/build';

export type BuildField = keyof BuildOutput;

/** In writing order: the caption comes after the script and slides that it accompanies. */
const BUILD_FIELDS: { name: BuildField; outputType: OutputType; isRequired: boolean }[] = [
  { name: 'hooks', outputType: 'hook', isRequired: true },
  { name: 'script', outputType: 'script', isRequired: false },
  { name: 'slides', outputType: 'carousel', isRequired: false },
  { name: 'caption', outputType: 'caption', isRequired: true },
  { name: 'cta', outputType: 'caption', isRequired: true },
];

/** The fields that a generator writes: the requested ones and, for a new post, the required ones. */
export function listWrittenFields({ outputTypes, revision }: BuildInputs): BuildField[] {
  return BUILD_FIELDS.filter(
    ({ outputType, isRequired }) => outputTypes.includes(outputType) || (isRequired && !revision),
  ).map(({ name }) => name);
}

/** Adds the fields that were not written. A revision keeps the current hooks, caption and cta. */
export function completeBuildOutput({ revision }: BuildInputs, writtenFields: object): object {
  return { ...revision?.current, slides: [], script: [], ...writtenFields };
}
