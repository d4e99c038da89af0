import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

interface OutputTextProps extends TextProps {
  text: string;
  /** Shows a caret after the text. */
  isWriting: boolean;
}

/** Renders nothing for an empty `text`. */
export function OutputText({ text, isWriting, ...props }: OutputTextProps): ReactNode {
  const styles = useStyles();
  if (text === '') return null;

  return (
    <Text {...props}>
      {text}
      {isWriting && <View style={styles.caret} />}
    </Text>
  );
}

interface OutputRowProps {
  /** A number or a start time. */
  marker: string;
  heading: string;
  text: string;
  isWriting: boolean;
}

/** One slide, script section or shot. */
export function OutputRow({ marker, heading, text, isWriting }: OutputRowProps): ReactNode {
  const styles = useStyles();

  return (
    <View accessible style={styles.row}>
      <View style={styles.marker}>
        <Text variant="badge" color="textSecondary" style={styles.markerText}>
          {marker}
        </Text>
      </View>
      <View style={styles.texts}>
        <OutputText text={heading} variant="bodyStrong" isWriting={isWriting && text === ''} />
        <OutputText text={text} isWriting={isWriting} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  caret: {
    width: 2,
    height: 14,
    transform: [{ translateX: 2 }, { translateY: 2 }],
    backgroundColor: colors.primary,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  marker: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceMuted,
  },
  // Digits of equal width keep the texts of consecutive rows aligned.
  markerText: { fontVariant: ['tabular-nums'] },
  texts: { flex: 1 },
}));
