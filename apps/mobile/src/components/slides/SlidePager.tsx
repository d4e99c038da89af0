import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { SlideDeck } from './slideDeck.ts';
import { SlideView } from './SlideView.tsx';

interface SlidePagerProps {
  deck: SlideDeck;
  slideWidth: number;
  gap?: number;
  /** The space before the first slide and after the last. */
  sideInset?: number;
  slideStyle?: StyleProp<ViewStyle>;
  onIndexChange?: (index: number) => void;
}

/** Swipeable slides. A screen reader visits each slide in turn, which scrolls it into view. */
export function SlidePager({
  deck,
  slideWidth,
  gap = 0,
  sideInset = 0,
  slideStyle,
  onIndexChange,
}: SlidePagerProps): ReactNode {
  const interval = slideWidth + gap;

  return (
    <ScrollView
      horizontal
      snapToInterval={interval}
      disableIntervalMomentum
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={(event) =>
        onIndexChange?.(Math.round(event.nativeEvent.contentOffset.x / interval))
      }
      style={styles.pager}
      contentContainerStyle={{ gap, paddingHorizontal: sideInset }}
    >
      {deck.slides.map(({ heading, text }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`Slide ${index + 1} of ${deck.slides.length}: ${heading} ${text}`}
          style={slideStyle}
        >
          <SlideView deck={deck} index={index} width={slideWidth} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0 },
});
