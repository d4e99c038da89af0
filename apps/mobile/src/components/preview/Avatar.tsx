import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii } from '../../ui/tokens.ts';

export function Avatar({ size }: { size: number }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="control"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size }}
      >
        Y
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
