import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelledAction } from './Banner.tsx';
import { Text } from './Text.tsx';
import { sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface SectionHeaderProps {
  title: string;
  /** Displayed at the end of the line, such as a `SectionAction`. */
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export function SectionAction({ label, onPress }: LabelledAction): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

/** A header and its content, kept together inside a parent that spaces its children. */
export function Section({
  children,
  ...props
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...props} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  // The negative margin gives a full touch target without making the header taller.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: (spacing.xxl - sizes.touchTarget) / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
