import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';

interface NoteProps {
  text: string;
  /** A note without an icon is centred, for use beside a footer's button. */
  icon?: IconSource;
  color?: ColorName;
}

/** One line of explanation, such as why a control is disabled. */
export function Note({ text, icon, color = 'textSecondary' }: NoteProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon source={icon} size={16} color={color} />}
      <Text variant="caption" color={color} style={!icon && styles.centered}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centered: { flexGrow: 1, textAlign: 'center' },
});
