import type { ReactNode } from 'react';

import type { ColorName } from './colors.ts';
import { Icon, type IconSource } from './Icon.tsx';
import { createStyles } from './theme.ts';
import { radii, sizes } from './tokens.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export interface IconButtonProps extends TouchableProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  variant?: 'outlined' | 'plain' | 'accent';
  color?: ColorName;
  fill?: ColorName;
}

const DEFAULT_COLORS = { outlined: 'text', plain: 'textSecondary', accent: 'onAccent' } as const;

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = DEFAULT_COLORS[variant],
  fill,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const isMuted = props.disabled && variant === 'accent';

  return (
    <Touchable
      aria-label={label}
      style={[styles.plain, styles[variant], isMuted && styles.muted, style]}
      {...props}
    >
      <Icon source={icon} color={props.disabled ? 'iconDisabled' : color} fill={fill} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  accent: { width: sizes.control, height: sizes.control, backgroundColor: colors.accent },
  muted: { backgroundColor: colors.surfaceMuted },
}));
