import { SLIDE_FORMATS } from '@creator-planner/core/carousel/slideFormat';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLIDE_THEME_ID, SLIDE_THEMES, type SlideDeck } from '../../components/slides/slideDeck.ts';
import { SlideView } from '../../components/slides/SlideView.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { SelectableCard } from '../../ui/SelectableCard.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing } from '../../ui/tokens.ts';

interface ThemePickerProps {
  deck: SlideDeck;
  thumbnailWidth: number;
  isDisabled: boolean;
}

const THUMBNAIL_FORMAT = SLIDE_FORMATS.youtube;

/** The creator's own cover, as a square, in each theme. */
export const ThemePicker = memo(function ThemePicker({
  deck,
  thumbnailWidth,
  isDisabled,
}: ThemePickerProps): ReactNode {
  const { localStore } = useAccount();

  return (
    <View role="radiogroup" aria-label="Theme" style={styles.row}>
      {SLIDE_THEMES.map((theme) => (
        <SelectableCard
          key={theme.id}
          role="radio"
          aria-label={theme.title}
          isSelected={theme === deck.theme}
          disabled={isDisabled}
          onPress={() => localStore.setValue(SLIDE_THEME_ID, theme.id)}
          style={styles.option}
        >
          <View aria-hidden style={styles.thumbnail}>
            <SlideView
              deck={{ ...deck, theme, format: THUMBNAIL_FORMAT }}
              index={0}
              width={thumbnailWidth}
            />
          </View>
          <Text variant="label" color={theme === deck.theme ? 'text' : 'textSecondary'}>
            {theme.title}
          </Text>
        </SelectableCard>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  option: { minWidth: 80, alignItems: 'center', gap: spacing.xs, padding: 7 },
  thumbnail: { overflow: 'hidden', borderRadius: radii.tile },
});
