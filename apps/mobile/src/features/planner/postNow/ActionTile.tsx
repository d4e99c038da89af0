import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { LabelledAction } from '../../../ui/Banner.tsx';
import type { ColorName } from '../../../ui/colors.ts';
import { Icon, type IconSource } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { radii, spacing } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface ActionTileProps extends LabelledAction {
  icon: IconSource;
  color?: ColorName;
}

/** Three tiles fit a wrapping row at the default text size, and fewer with large text. */
const MIN_TILE_WIDTH = 88;

export function ActionTile({ icon, label, color = 'text', onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable onPress={onPress} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Icon source={icon} size={18} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
