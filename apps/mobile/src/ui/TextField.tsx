import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from './Icon.tsx';
import { LengthCounter } from './LengthCounter.tsx';
import { SectionHeader } from './SectionHeader.tsx';
import { Text } from './Text.tsx';
import { TextInput, type TextInputProps } from './TextInput.tsx';
import { createStyles } from './theme.ts';
import { radii, spacing } from './tokens.ts';
import { useAnnouncement } from './useAnnouncement.ts';

interface TextFieldProps extends TextInputProps {
  value: string;
  /** Pass true if the placeholder or an icon already says what the field is for. */
  isLabelHidden?: boolean;
  /** Shows a counter beside the label. Longer text is kept. */
  lengthLimit?: number;
  error?: string | null;
  icon?: IconSource;
  /** Displayed inside the frame, after the input. */
  accessory?: ReactNode;
}

/** An input with a frame, a label and its error. */
export function TextField({
  isLabelHidden = false,
  lengthLimit,
  error,
  icon,
  accessory,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const counter = lengthLimit !== undefined && (
    <LengthCounter length={props.value.trim().length} maxLength={lengthLimit} />
  );

  return (
    <View>
      {!isLabelHidden && <SectionHeader title={props.label} accessory={counter} />}

      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon source={icon} size={18} color="textSecondary" />}
        <TextInput
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...props}
        />
        {accessory}
      </View>

      {Boolean(error) && (
        <Text variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { flex: 1, minHeight: 48, paddingVertical: spacing.md, paddingRight: 10 },
  error: { marginTop: 6 },
}));
