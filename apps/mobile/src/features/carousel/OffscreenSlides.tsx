import { getImageSize } from '@creator-planner/core/carousel/slideFormat';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { SlideDeck } from '../../components/slides/slideDeck.ts';
import { SlideView } from '../../components/slides/SlideView.tsx';
import type { CapturableView } from '../../services/media.ts';

export interface SlideViews {
  getView: (index: number) => CapturableView | null | undefined;
}

/**
 * Every slide at one device pixel per exported pixel. Both platforms capture a view at its own
 * resolution, so the visible slides would be upscaled and blurred on a 2x phone.
 */
export function OffscreenSlides({
  deck,
  ref,
}: {
  deck: SlideDeck;
  ref: Ref<SlideViews>;
}): ReactNode {
  const viewsRef = useRef<(CapturableView | null)[]>([]);
  const width = getImageSize(deck.format).width / PixelRatio.get();

  useImperativeHandle(ref, () => ({ getView: (index) => viewsRef.current[index] }), []);

  return (
    <View aria-hidden style={styles.clip}>
      {deck.slides.map((_, index) => (
        <View
          key={index}
          ref={(view) => void (viewsRef.current[index] = view)}
          // A flattened view has no native view to capture.
          collapsable={false}
          style={styles.slide}
        >
          <SlideView deck={deck} index={index} width={width} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: 0, width: 0, height: 0, overflow: 'hidden' },
  slide: { position: 'absolute' },
});
