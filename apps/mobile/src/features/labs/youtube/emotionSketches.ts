import type { Emotion } from '@creator-planner/core/generation/ytLab';

import { DARK_COLORS, LIGHT_COLORS } from '../../../ui/colors.ts';

/** The colours of a sketch, and SVG paths whose origin is the centre of its face. */
export interface EmotionSketch {
  background: string;
  foreground: string;
  headTiltDegrees: number;
  /** Filled white: open eyes and teeth. */
  whitePath?: string;
  /** Filled black: pupils and an open mouth. */
  blackPath?: string;
  /** Stroked: brows, closed eyes and lips. */
  linePath: string;
  /** Stroked beside the head, in the foreground colour. */
  accentPath: string;
}

function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

function createEyesPath(offsetX: number, y: number, radiusX: number, radiusY = radiusX): string {
  return [-15, 15].map((x) => createEllipsePath(x + offsetX, y, radiusX, radiusY)).join('');
}

// A sketch is a picture, so its colours are the same in both colour schemes.
export const EMOTION_SKETCHES: Record<Emotion, EmotionSketch> = {
  surprise: {
    background: LIGHT_COLORS.accent,
    foreground: LIGHT_COLORS.text,
    headTiltDegrees: 5,
    whitePath: createEyesPath(0, 0, 9, 10),
    blackPath: createEyesPath(0, 0, 2) + createEllipsePath(0, 28, 6, 8),
    linePath: 'M-25 -15Q-17 -22 -8 -18M8 -18Q17 -22 25 -15',
    accentPath: 'M40 -62L46 -76M50 -53L62 -62M56 -41L68 -43',
  },
  joy: {
    background: DARK_COLORS.warning,
    foreground: LIGHT_COLORS.text,
    headTiltDegrees: -7,
    whitePath: 'M-19 17Q0 21 19 17Q16 36 0 36Q-16 36 -19 17Z',
    linePath: 'M-24 -13Q-16 -19 -8 -15M8 -15Q16 -19 24 -13M-23 2Q-15 -9 -7 2M7 2Q15 -9 23 2',
    accentPath:
      'M54 -74Q55 -63 65 -62Q55 -61 54 -50Q53 -61 43 -62Q53 -63 54 -74ZM60 -36V-26M55 -31H65',
  },
  curiosity: {
    background: LIGHT_COLORS.linkedin,
    foreground: LIGHT_COLORS.onEmphasis,
    headTiltDegrees: -9,
    whitePath: createEllipsePath(-15, 1, 8, 6) + createEllipsePath(15, 0, 8, 9),
    blackPath: createEyesPath(-3, 0, 2),
    linePath: 'M-24 -12L-8 -10M7 -16Q16 -24 25 -16M-8 28Q2 22 13 24',
    accentPath: 'M48 -64Q48 -74 57 -74Q66 -74 66 -66Q66 -61 61 -58Q57 -56 57 -51M57 -42V-41',
  },
  determination: {
    background: DARK_COLORS.accentBackground,
    foreground: LIGHT_COLORS.accent,
    headTiltDegrees: 0,
    blackPath: createEyesPath(0, 1, 2.5, 3),
    linePath: 'M-26 -13L-6 -5M6 -5L26 -13M-11 27Q3 29 14 22',
    accentPath: 'M60 -78L47 -58H56L52 -42L66 -63H57Z',
  },
  frustration: {
    background: LIGHT_COLORS.youtube,
    foreground: LIGHT_COLORS.onEmphasis,
    headTiltDegrees: 6,
    whitePath: 'M-11 20H11Q17 20 18 31Q18 34 14 33Q0 31 -14 33Q-18 34 -18 31Q-17 20 -11 20Z',
    linePath: 'M-25 -18L-7 -10M7 -10L25 -18M-23 -6L-10 0L-23 5M23 -6L10 0L23 5M-6 21V31M6 21V31',
    accentPath:
      'M52 -72Q53 -63 44 -64M60 -72Q59 -63 68 -64M44 -56Q53 -57 52 -48M68 -56Q59 -57 60 -48',
  },
  worry: {
    background: LIGHT_COLORS.instagram,
    foreground: LIGHT_COLORS.onEmphasis,
    headTiltDegrees: -4,
    whitePath: createEyesPath(0, 1, 8),
    blackPath: createEyesPath(-2, 2, 2),
    linePath: 'M-26 -11Q-14 -12 -7 -19M7 -19Q14 -12 26 -11M-13 30Q-7 22 0 27Q7 22 13 30',
    accentPath: 'M56 -66Q65 -53 65 -48A9 9 0 0 1 47 -48Q47 -53 56 -66Z',
  },
  calm: {
    background: LIGHT_COLORS.tiktok,
    foreground: LIGHT_COLORS.onEmphasis,
    headTiltDegrees: 7,
    linePath:
      'M-24 -13Q-16 -17 -8 -14M8 -14Q16 -17 24 -13M-23 -1Q-15 7 -7 -1M7 -1Q15 7 23 -1M-11 24Q0 33 11 24',
    accentPath: 'M44 -66Q50 -72 55 -66T66 -66M50 -54Q55 -59 59 -54T68 -54',
  },
};
