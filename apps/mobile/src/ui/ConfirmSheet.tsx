import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';
import type { SheetState } from './useSheet.ts';

interface ConfirmSheetProps {
  state: SheetState;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  state,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet state={state} title={title}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => state.close(onConfirm)}
      />
      <Button label="Cancel" variant="secondary" onPress={() => state.close()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.md },
});
