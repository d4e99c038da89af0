import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { fonts } from '../../../ui/tokens.ts';

import type { ArtworkProps, SlideTheme } from './slideTheme.ts';

const INK = '#16170F';
const LIME = '#D5F65B';

/** A progress bar with a segment per slide, and an arrow on every slide but the last. */
function BoldArtwork({ textArea, index, slideCount }: ArtworkProps): ReactNode {
  const [foreground, background] = index === 0 ? [LIME, INK] : [INK, LIME];
  if (slideCount === 1) return null;

  return (
    <G transform={`translate(${textArea.x} ${textArea.y + textArea.height + 28})`}>
      {Array.from({ length: slideCount }, (_, segmentIndex) => (
        <Rect
          key={segmentIndex}
          x={segmentIndex * 20}
          y={-2}
          width={16}
          height={4}
          rx={2}
          fill={foreground}
          fillOpacity={segmentIndex <= index ? 1 : 0.22}
        />
      ))}
      {index < slideCount - 1 && (
        <G transform={`translate(${textArea.width - 18} 0)`}>
          <Circle r={18} fill={foreground} />
          <Path
            d="M-7 0H7M1-6l6 6-6 6"
            fill="none"
            stroke={background}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
    </G>
  );
}

export const BOLD_THEME: SlideTheme = {
  id: 'bold',
  title: 'Bold',
  coverPalette: {
    background: INK,
    heading: '#FFFFFF',
    emphasis: LIME,
    text: '#C3C5B8',
    label: '#C3C5B8',
  },
  pagePalette: { background: LIME, heading: INK, emphasis: INK, text: '#2E3416', label: '#48531C' },
  coverHeadingSize: 52,
  pageHeadingSize: 40,
  textSize: 20,
  headingStyle: { fontFamily: fonts.display },
  textStyle: { fontFamily: fonts.medium },
  labelStyle: { fontFamily: fonts.medium },
  margins: { top: 64, bottom: 72, side: 28 },
  Artwork: BoldArtwork,
};
