import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDirectionStyle } from '../../../ui/getDirectionStyle.ts';
import { Text, type TextProps } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';

interface OutputTextProps extends TextProps {
  text: string;
  /** Shows a caret after the text. */
  isWriting: boolean;
}

/** Renders nothing for an empty `text`. */
export function OutputText({ text, isWriting, style, ...props }: OutputTextProps): ReactNode {
  const styles = useStyles();
  if (text === '') return null;

  return (
    <Text style={[getDirectionStyle(text), style]} {...props}>
      {text}
      {isWriting && <View style={styles.caret} />}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  caret: {
    width: 2,
    height: 14,
    transform: [{ translateX: 2 }, { translateY: 2 }],
    backgroundColor: colors.primary,
  },
}));
