import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

interface StepProgressProps {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export function StepProgress({ stepNumber, stepCount, onBack }: StepProgressProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={stepNumber === 1 ? 'Back to sign-in' : 'Back'}
        onPress={onBack}
      />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * stepNumber) / stepCount}%` }]} />
      </View>
      <Text variant="label" color="textSecondary">
        {`${stepNumber} of ${stepCount}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
