import { formatNumber } from '@creator-planner/core/text/numberText';
import type { ReactNode } from 'react';

import { Text } from './Text.tsx';

interface LengthCounterProps {
  length: number;
  maxLength: number;
}

/** Red from the limit on. Above the limit it also says by how much. */
export function LengthCounter({ length, maxLength }: LengthCounterProps): ReactNode {
  const excessText = length > maxLength ? ` · ${formatNumber(length - maxLength)} over` : '';

  return (
    <Text variant="caption" color={length >= maxLength ? 'danger' : 'textSecondary'}>
      {`${formatNumber(length)} / ${formatNumber(maxLength)}${excessText}`}
    </Text>
  );
}
