import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { fonts } from '../../../ui/tokens.ts';

import type { ArtworkProps, Rectangle, SlideTheme } from './slideTheme.ts';

const BLUE = '#3341F0';
const NAVY = '#12154A';
const PINK = '#FF9EC7';
const YELLOW = '#FFD447';
const WHITE = '#FFFFFF';
const CARD_PADDING = 20;

const PALETTE = { background: BLUE, heading: NAVY, emphasis: BLUE, text: '#363A6B', label: WHITE };

/** The circle on the edge between two slides. Each draws half, so it continues across a swipe. */
function getEdgeCircle(
  edgeIndex: number,
  card: Rectangle,
): { cy: number; r: number; fill: string } {
  return edgeIndex % 2 === 0
    ? { cy: card.y + 64, r: 56, fill: '#5FE3C0' }
    : { cy: card.y + card.height - 8, r: 104, fill: PINK };
}

function PopArtwork({ format, textArea, index }: ArtworkProps): ReactNode {
  const card = {
    x: textArea.x - CARD_PADDING,
    y: textArea.y - CARD_PADDING,
    width: textArea.width + 2 * CARD_PADDING,
    height: textArea.height + 2 * CARD_PADDING,
  };
  const angle = index % 2 === 0 ? -3.5 : 3.5;
  const rotation = `rotate(${angle} ${format.width / 2} ${card.y + card.height / 2})`;
  const [frontColor, backColor] = index === 0 ? [YELLOW, WHITE] : [WHITE, YELLOW];

  return (
    <>
      <Circle cx={0} {...getEdgeCircle(index, card)} />
      <Circle cx={format.width} {...getEdgeCircle(index + 1, card)} />
      <Rect {...card} rx={26} fill={backColor} stroke={NAVY} strokeWidth={2} transform={rotation} />
      <Rect {...card} rx={26} fill={frontColor} stroke={NAVY} strokeWidth={2} />
    </>
  );
}

export const POP_THEME: SlideTheme = {
  id: 'pop',
  title: 'Pop',
  coverPalette: PALETTE,
  pagePalette: PALETTE,
  coverHeadingSize: 42,
  pageHeadingSize: 32,
  textSize: 19,
  headingStyle: { fontFamily: fonts.semibold },
  textStyle: { fontFamily: fonts.regular },
  labelStyle: { fontFamily: fonts.semibold },
  margins: { top: 88, bottom: 56, side: 48 },
  Artwork: PopArtwork,
};
