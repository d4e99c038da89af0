import { NICHE_LENGTH } from '@creator-planner/core/records/profile';
import type { ReactNode } from 'react';

import { TextField } from '../../ui/TextField.tsx';
import type { TextInputProps } from '../../ui/TextInput.tsx';

/** Returns why `niche` cannot be saved, or null. */
export function getNicheError(niche: string): string | null {
  const { length } = niche.trim();
  if (length < NICHE_LENGTH.min) return `Use at least ${NICHE_LENGTH.min} characters.`;
  if (length > NICHE_LENGTH.max) return `Shorten it to ${NICHE_LENGTH.max} characters.`;
  return null;
}

interface NicheFieldProps extends Omit<TextInputProps, 'label'> {
  value: string;
  error?: string | null;
}

export function NicheField(props: NicheFieldProps): ReactNode {
  return (
    <TextField
      label="Your niche"
      placeholder="For example, home fitness"
      lengthLimit={NICHE_LENGTH.max}
      autoCapitalize="none"
      returnKeyType="done"
      {...props}
    />
  );
}
