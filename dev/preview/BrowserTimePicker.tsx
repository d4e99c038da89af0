import type { ReactNode } from 'react';

import type { TimePickerProps } from '../../apps/mobile/src/services/services.ts';
import { useColors } from '../../apps/mobile/src/ui/theme.ts';
import { fonts, radii, spacing } from '../../apps/mobile/src/ui/tokens.ts';

export function BrowserTimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();

  return (
    <input
      type="time"
      aria-label="Time"
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.field,
        background: colors.surface,
        color: colors.text,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
