import { type Platform, PLATFORM_NAMES, PLATFORMS } from '@creator-planner/core/platforms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from '../../ui/CheckCircle.tsx';
import { PlatformRow } from '../../ui/PlatformRow.tsx';
import { SelectableCard } from '../../ui/SelectableCard.tsx';
import { spacing } from '../../ui/tokens.ts';

const PLATFORM_DESCRIPTIONS: Record<Platform, string> = {
  instagram: 'Reels and carousels',
  tiktok: 'Short video',
  youtube: 'Shorts and long video',
  linkedin: 'Text posts and documents',
};

interface PlatformChecklistProps {
  value: Platform[];
  onChange: (platforms: Platform[]) => void;
  options?: readonly Platform[];
}

/** Selects any number of platforms. */
export function PlatformChecklist({
  value,
  onChange,
  options = PLATFORMS,
}: PlatformChecklistProps): ReactNode {
  function togglePlatform(platform: Platform): void {
    const isSelected = value.includes(platform);
    onChange(isSelected ? value.filter((other) => other !== platform) : [...value, platform]);
  }

  return (
    <View style={styles.list}>
      {options.map((platform) => (
        <SelectableCard
          key={platform}
          role="checkbox"
          aria-label={PLATFORM_NAMES[platform]}
          isSelected={value.includes(platform)}
          onPress={() => togglePlatform(platform)}
          style={styles.option}
        >
          <PlatformRow
            platform={platform}
            title={PLATFORM_NAMES[platform]}
            subtitle={PLATFORM_DESCRIPTIONS[platform]}
          >
            <CheckCircle isChecked={value.includes(platform)} />
          </PlatformRow>
        </SelectableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  option: { padding: spacing.xs },
});
