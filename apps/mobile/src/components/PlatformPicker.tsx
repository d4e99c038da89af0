import { type Platform, PLATFORM_NAMES, PLATFORMS } from '@creator-planner/core/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile } from '../ui/IconTile.tsx';
import { SelectableCard } from '../ui/SelectableCard.tsx';
import { Text } from '../ui/Text.tsx';
import { radii, spacing } from '../ui/tokens.ts';

const MIN_SINGLE_ROW_WIDTH = 320;

interface PlatformPickerProps {
  value: Platform;
  onChange: (platform: Platform) => void;
}

/** Selects one platform. */
export function PlatformPicker({ value, onChange }: PlatformPickerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const needsTwoRows = width / fontScale < MIN_SINGLE_ROW_WIDTH;

  return (
    <View role="radiogroup" style={styles.grid}>
      {PLATFORMS.map((platform) => (
        <SelectableCard
          key={platform}
          role="radio"
          isSelected={platform === value}
          onPress={() => onChange(platform)}
          style={[styles.option, needsTwoRows && styles.halfWidthOption]}
        >
          <IconTile icon={platform} tint={platform} size={34} />
          <Text variant="badge">{PLATFORM_NAMES[platform]}</Text>
        </SelectableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  halfWidthOption: { flexBasis: '45%' },
});
