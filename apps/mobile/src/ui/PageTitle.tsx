import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';

/** A large title in the content of a screen, above the sentence in `children`. */
export function PageTitle({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="editor" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.sm },
});
