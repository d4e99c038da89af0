import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon.tsx';
import { createStyles } from './theme.ts';
import { radii } from './tokens.ts';

/** The indicator only. The enclosing `Touchable` carries the role and the checked state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Icon source={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
