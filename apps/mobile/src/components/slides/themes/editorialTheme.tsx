import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { G, Path } from 'react-native-svg';

import type { ArtworkProps, SlideTheme } from './slideTheme.ts';

const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });
const BROWN = '#2B1D15';
const TERRACOTTA = '#A3401F';

const PALETTE = {
  background: '#FAF4E8',
  heading: BROWN,
  emphasis: TERRACOTTA,
  text: '#5A493D',
  label: TERRACOTTA,
};

/** A double rule under the masthead, and a rule with a star under the text. */
function EditorialArtwork({ textArea: { x, y, width, height } }: ArtworkProps): ReactNode {
  return (
    <>
      <Path d={`M${x} ${y - 16}h${width}`} stroke={BROWN} strokeWidth={2} />
      <Path d={`M${x} ${y - 12}h${width}`} stroke={BROWN} strokeWidth={0.67} />
      <G transform={`translate(${x + width / 2} ${y + height + 22})`}>
        <Path d={`M${-width / 2} 0H-22M22 0H${width / 2}`} stroke={BROWN} strokeWidth={0.67} />
        <Path d="M0-11Q1-1 11 0Q1 1 0 11Q-1 1-11 0Q-1-1 0-11Z" fill={TERRACOTTA} />
      </G>
    </>
  );
}

export const EDITORIAL_THEME: SlideTheme = {
  id: 'editorial',
  title: 'Editorial',
  coverPalette: { ...PALETTE, background: '#F1E3CB' },
  pagePalette: PALETTE,
  coverHeadingSize: 48,
  pageHeadingSize: 34,
  textSize: 20,
  headingStyle: { fontFamily: SERIF_FONT, textAlign: 'center' },
  emphasisStyle: { fontStyle: 'italic' },
  textStyle: { fontFamily: SERIF_FONT, textAlign: 'center' },
  labelStyle: { fontFamily: SERIF_FONT, fontWeight: 'bold' },
  margins: { top: 74, bottom: 60, side: 28 },
  Artwork: EditorialArtwork,
};
