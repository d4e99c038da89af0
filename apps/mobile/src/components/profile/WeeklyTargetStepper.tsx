import { WEEKLY_TARGET } from '@creator-planner/core/records/profile';
import { formatCount } from '@creator-planner/core/text/numberText';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';

interface WeeklyTargetStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export function WeeklyTargetStepper({ value, onChange }: WeeklyTargetStepperProps): ReactNode {
  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(`${formatCount(nextValue, 'post')} a week`);
    onChange(nextValue);
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon={Minus}
        label="Fewer posts"
        disabled={value <= WEEKLY_TARGET.min}
        onPress={() => changeValue(value - 1)}
      />
      <View accessible style={styles.value}>
        <Text variant="display">{value}</Text>
        <Text color="textSecondary">{value === 1 ? 'post a week' : 'posts a week'}</Text>
      </View>
      <IconButton
        icon={Plus}
        label="More posts"
        disabled={value >= WEEKLY_TARGET.max}
        onPress={() => changeValue(value + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, alignItems: 'center' },
});
