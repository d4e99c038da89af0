import { fitSlideText, type FontMetrics } from '@creator-planner/core/carousel/fitSlideText';
import { getLeadPhrase } from '@creator-planner/core/carousel/leadPhrase';
import type { Slide } from '@creator-planner/core/records/draft';
import type { ReactNode } from 'react';
import { Text, type TextStyle, View } from 'react-native';

import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';

import { FittedArea } from './FittedArea.tsx';
import { getTextArea } from './getTextArea.ts';
import type { SlideDeck } from './slideDeck.ts';
import type { SlidePalette } from './themes/slideTheme.ts';

interface SlideTextProps {
  deck: SlideDeck;
  slide: Slide;
  index: number;
  palette: SlidePalette;
  /** Points per canvas unit. */
  scale: number;
}

function getFontStyle({ fontSize, lineHeight }: FontMetrics, scale: number): TextStyle {
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** A slide's heading and text, or a notice if they fit at no legible size. */
export function SlideText(props: SlideTextProps): ReactNode {
  const { deck, slide, index, palette, scale } = props;
  const area = getTextArea(deck, index);
  const fit = fitSlideText(slide, area);

  if (!fit) {
    const notice = {
      heading: `Slide ${index + 1} is too long`,
      text: 'Shorten it, or split it in two.',
    };
    return <SlideText {...props} slide={notice} />;
  }

  const heading = slide.heading.trim();
  const text = slide.text.trim();
  const leadPhrase = index === 0 ? getLeadPhrase(heading) : '';

  return (
    <FittedArea area={area} scale={scale}>
      <View style={{ gap: fit.gap * scale }}>
        {heading !== '' && (
          <Text
            allowFontScaling={false}
            style={[
              getFontStyle(fit.heading, scale),
              getDirectionStyle(heading),
              deck.theme.headingStyle,
              { color: palette.heading },
            ]}
          >
            <Text style={[deck.theme.emphasisStyle, { color: palette.emphasis }]}>
              {leadPhrase}
            </Text>
            {heading.slice(leadPhrase.length)}
          </Text>
        )}
        {text !== '' && (
          <Text
            allowFontScaling={false}
            style={[
              getFontStyle(fit.text, scale),
              getDirectionStyle(text),
              deck.theme.textStyle,
              { color: palette.text },
            ]}
          >
            {text}
          </Text>
        )}
      </View>
    </FittedArea>
  );
}
