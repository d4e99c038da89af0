import { MAX_SLIDE_COUNT, type Slide } from '@creator-planner/core/records/draft';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AddButton } from '../../ui/AddButton.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Section, SectionAction } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { fonts, radii, sizes, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

import { appendBlankItem, SLIDE_LIST } from './itemLists.ts';
import { useDraftValue } from './useDraftValue.ts';
import { useUpdateDraft } from './useUpdateDraft.ts';

const TILE_WIDTH = 100;

interface SlideTileProps {
  slide: Slide;
  index: number;
  onPress: () => void;
}

function SlideTile({ slide, index, onPress }: SlideTileProps): ReactNode {
  const styles = useStyles();
  const width = TILE_WIDTH * useWindowDimensions().fontScale;
  const isCover = index === 0;
  const text = slide.heading.trim() || slide.text.trim() || 'Empty slide';

  return (
    <Touchable
      aria-label={`Slide ${index + 1}, ${text}`}
      onPress={onPress}
      style={[styles.tile, isCover ? styles.coverTile : styles.slideTile, { width }]}
    >
      <Text color={isCover ? 'accent' : 'onAccent'} numberOfLines={5} style={styles.tileText}>
        {text}
      </Text>
    </Touchable>
  );
}

export function SlideStrip({ draftId }: { draftId: string }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const slides = useDraftValue(draftId, (draft) => draft.slides) ?? [];
  const updateDraft = useUpdateDraft(draftId);

  function openSlide(slideIndex: number): void {
    navigation.navigate('SlidesEditor', { draftId, slideIndex });
  }

  function addSlide(): void {
    updateDraft((draft) => appendBlankItem(draft, SLIDE_LIST));
    openSlide(slides.length);
  }

  if (slides.length === 0) return <AddButton label="Add carousel slides" onPress={addSlide} />;

  const exportAction = (
    <SectionAction
      label="Export"
      onPress={() => navigation.navigate('CarouselExport', { draftId })}
    />
  );

  return (
    <Section title={`Slides · ${slides.length} of ${MAX_SLIDE_COUNT}`} accessory={exportAction}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        {slides.map((slide, index) => (
          <SlideTile key={index} slide={slide} index={index} onPress={() => openSlide(index)} />
        ))}
        {slides.length < MAX_SLIDE_COUNT && (
          <Touchable
            aria-label="Add a slide"
            onPress={addSlide}
            style={[styles.tile, styles.addTile]}
          >
            <Icon source={Plus} color="textSecondary" />
          </Touchable>
        )}
      </ScrollView>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    minHeight: 125,
    justifyContent: 'flex-end',
    padding: 10,
    borderRadius: radii.field,
  },
  coverTile: { backgroundColor: colors.surfaceEmphasis },
  slideTile: { backgroundColor: colors.accent },
  addTile: {
    width: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  tileText: { fontFamily: fonts.display, fontSize: 15, lineHeight: 18, letterSpacing: -0.2 },
}));
