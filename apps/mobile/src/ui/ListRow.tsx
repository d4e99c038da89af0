import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Card, Divider } from './Card.tsx';
import type { ColorName } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';
import { sizes, spacing } from './tokens.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconSource;
  color?: ColorName;
}

function RowLabel({ label, description, icon, color = 'text' }: RowLabelProps): ReactNode {
  return (
    <>
      {icon && <Icon source={icon} color={color} />}
      <View style={styles.labels}>
        <Text variant="menuItem" color={color} numberOfLines={3}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps, TouchableProps {
  value?: string;
  /** Replaces the chevron. Pass null for a row that opens nothing. */
  accessory?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  color,
  value,
  accessory = <Icon source={ChevronRight} size={18} color="textSecondary" />,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      style={styles.row}
      {...props}
    >
      <RowLabel
        label={label}
        description={description}
        icon={icon}
        color={props.disabled ? 'textSecondary' : color}
      />
      {value !== undefined && (
        <Text color="textSecondary" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...labelProps }: SwitchRowProps): ReactNode {
  const colors = useColors();

  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <View>
        <Switch
          // `Switch` does not translate `aria-label` for the native view.
          accessibilityLabel={labelProps.label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.success, false: colors.borderStrong }}
          thumbColor={colors.onEmphasis}
        />
      </View>
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card variant="rows">
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%', marginRight: -spacing.xs, textAlign: 'right' },
});
