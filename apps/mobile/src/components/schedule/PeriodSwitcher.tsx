import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '../../ui/IconButton.tsx';

interface PeriodSwitcherProps {
  unit: 'week' | 'month';
  onStep: (offset: -1 | 1) => void;
  style?: StyleProp<ViewStyle>;
  /** The name of the displayed period. */
  children: ReactNode;
}

export function PeriodSwitcher({ unit, onStep, style, children }: PeriodSwitcherProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        variant="plain"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
