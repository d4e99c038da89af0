import { sanitizeText } from '@creator-planner/core/text/storableText';
import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyles, useColors } from './theme.ts';
import { type TextVariant, typography } from './tokens.ts';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

/** `maxLength` is omitted because it would cut pasted text. Show a `LengthCounter` instead. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength' | 'onChangeText'> {
  /** Read by screen readers. */
  label: string;
  onChangeText: (text: string) => void;
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
}

/** An input without a frame. All typed text passes through it, and so is always storable. */
export function TextInput({
  label,
  onChangeText,
  variant = 'editor',
  style,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // iOS misaligns a single-line input that has a line height.
  const { lineHeight, ...singleLineFont } = typography[variant];

  return (
    <NativeTextInput
      aria-label={label}
      onChangeText={(text) => onChangeText(sanitizeText(text))}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      // A multiline input grows with its text, and the screen scrolls instead.
      scrollEnabled={props.multiline ? false : undefined}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[singleLineFont, props.multiline && { lineHeight }, styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: { minWidth: 0, padding: 0, color: colors.text },
}));
