import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PageDots } from '../../components/slides/PageDots.tsx';
import type { SlideDeck } from '../../components/slides/slideDeck.ts';
import { SlidePager } from '../../components/slides/SlidePager.tsx';
import { useMeasuredWidth } from '../../components/slides/useMeasuredWidth.ts';
import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';

/** The current slide, centred between the edges of its neighbours. */
export function SlideGallery({
  deck,
  maxSlideHeight,
}: {
  deck: SlideDeck;
  maxSlideHeight: number;
}): ReactNode {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const [slideIndex, setSlideIndex] = useState(0);

  const aspectRatio = deck.format.width / deck.format.height;
  const slideWidth = Math.floor(Math.min(width - 2 * spacing.xxl, maxSlideHeight * aspectRatio));

  return (
    <View onLayout={onLayout} style={styles.gallery}>
      <SlidePager
        deck={deck}
        slideWidth={slideWidth}
        gap={spacing.md}
        sideInset={(width - slideWidth) / 2}
        slideStyle={styles.slide}
        onIndexChange={setSlideIndex}
      />
      <PageDots count={deck.slides.length} currentIndex={slideIndex} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  gallery: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
  },
  // The outline separates a dark cover from the dark background.
  slide: {
    marginVertical: 1,
    overflow: 'hidden',
    borderRadius: radii.field,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
