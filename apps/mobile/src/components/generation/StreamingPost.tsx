import type { PartialOutput } from '@creator-planner/core/api/generation';
import type { BuildOutput } from '@creator-planner/core/generation/build';
import type { ReactNode } from 'react';

import { Text } from '../../ui/Text.tsx';

/** A short view of a post that is being written: its hook and one further passage. */
export function StreamingPost({
  partial,
}: {
  partial: PartialOutput<BuildOutput> | null;
}): ReactNode {
  const hook = partial?.hooks?.[0];
  const passage =
    partial?.caption || partial?.script?.at(-1)?.text || partial?.slides?.at(-1)?.text;

  return (
    <>
      {Boolean(hook) && <Text variant="bodyStrong">{hook}</Text>}
      {Boolean(passage) && (
        <Text color="textSecondary" numberOfLines={4}>
          {passage}
        </Text>
      )}
    </>
  );
}
