import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from './CheckCircle.tsx';
import { ListRow } from './ListRow.tsx';
import { spacing } from './tokens.ts';

/** One option of a single-choice list. */
export function RadioRow({
  isSelected,
  ...props
}: ComponentProps<typeof ListRow> & { isSelected: boolean }): ReactNode {
  const indicator = (
    <View style={styles.indicator}>
      <CheckCircle isChecked={isSelected} />
    </View>
  );

  return <ListRow role="radio" aria-checked={isSelected} accessory={indicator} {...props} />;
}

const styles = StyleSheet.create({
  indicator: { marginLeft: spacing.xs },
});
