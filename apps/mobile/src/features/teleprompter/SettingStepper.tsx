import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { DARK_COLORS } from '../../ui/colors.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, sizes } from '../../ui/tokens.ts';

import type { SteppedSetting } from './teleprompterSettings.ts';

interface SettingStepperProps {
  setting: SteppedSetting;
  title: string;
  decrementLabel: string;
  incrementLabel: string;
  formatValue: (value: number) => string;
}

export function SettingStepper({
  setting,
  title,
  decrementLabel,
  incrementLabel,
  formatValue,
}: SettingStepperProps): ReactNode {
  const { localStore } = useAccount();
  const value = useLocalValue(setting);

  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(`${title} ${formatValue(nextValue)}`);
    localStore.setValue(setting, nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={decrementLabel}
        variant="plain"
        color="onEmphasis"
        disabled={value <= setting.min}
        onPress={() => changeValue(value - setting.step)}
      />
      <View accessible style={styles.value}>
        <Text variant="control" color="onEmphasis" style={styles.figure}>
          {formatValue(value)}
        </Text>
        <Text variant="badge" color="onEmphasisSecondary">
          {title}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={incrementLabel}
        variant="plain"
        color="onEmphasis"
        disabled={value >= setting.max}
        onPress={() => changeValue(value + setting.step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: DARK_COLORS.surface,
  },
  value: { flexGrow: 1, minWidth: sizes.control, alignItems: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});
