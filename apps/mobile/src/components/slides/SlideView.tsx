import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';

import { FittedArea } from './FittedArea.tsx';
import { getTextArea } from './getTextArea.ts';
import type { SlideDeck } from './slideDeck.ts';
import { SlideText } from './SlideText.tsx';

interface SlideViewProps {
  deck: SlideDeck;
  index: number;
  /** In points. */
  width: number;
}

const HEADER = { top: 22, side: 28, height: 32, gap: 16, fontSize: 12, lineHeight: 16 };

/** One slide at any width. The feed preview, the theme picker and the export all render this. */
export const SlideView = memo(function SlideView({
  deck,
  index,
  width,
}: SlideViewProps): ReactNode {
  const { slides, format, theme, label } = deck;
  const slide = slides[index];
  if (!slide) return null;

  const scale = width / format.width;
  const height = format.height * scale;
  const palette = index === 0 ? theme.coverPalette : theme.pagePalette;
  const headerX = format.insets.side + HEADER.side;
  const headerArea = {
    x: headerX,
    y: format.insets.top + HEADER.top,
    width: format.width - 2 * headerX,
    height: HEADER.height,
  };
  const labelStyle = [
    theme.labelStyle,
    {
      color: palette.label,
      fontSize: HEADER.fontSize * scale,
      lineHeight: HEADER.lineHeight * scale,
    },
  ];

  return (
    <View style={[styles.slide, { width, height, backgroundColor: palette.background }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${format.width} ${format.height}`}>
        <theme.Artwork
          format={format}
          textArea={getTextArea(deck, index)}
          index={index}
          slideCount={slides.length}
        />
      </Svg>

      <FittedArea area={headerArea} scale={scale}>
        <View style={[styles.header, { gap: HEADER.gap * scale }]}>
          <Text allowFontScaling={false} style={[labelStyle, styles.label]}>
            {label}
          </Text>
          {slides.length > 1 && (
            <Text allowFontScaling={false} style={labelStyle}>
              {`${index + 1}/${slides.length}`}
            </Text>
          )}
        </View>
      </FittedArea>

      <SlideText deck={deck} slide={slide} index={index} palette={palette} scale={scale} />
    </View>
  );
});

const styles = StyleSheet.create({
  slide: { overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
