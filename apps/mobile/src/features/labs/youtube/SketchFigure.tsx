import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { LIGHT_COLORS } from '../../../ui/colors.ts';

import type { EmotionSketch } from './emotionSketches.ts';

const { text: BLACK, surface: WHITE, background: OFF_WHITE } = LIGHT_COLORS;

const SHOULDERS_PATH = 'M-62 100C-62 66 -40 55 0 55C40 55 62 66 62 100Z';
const NECK_PATH = 'M-13 36V56Q0 70 13 56V36Z';
const BACK_HAIR_PATH =
  'M-34 30A13 13 0 0 1 -48 10A14 14 0 0 1 -49 -15A15 15 0 0 1 -39 -40A16 16 0 0 1 -14 -55A18 18 0 0 1 14 -55A16 16 0 0 1 38 -40A15 15 0 0 1 48 -15A14 14 0 0 1 48 10A13 13 0 0 1 34 30Z';
const FRINGE_PATH =
  'M-39 -12Q-29 -16 -28 -31Q-17 -23 -9 -33Q1 -24 10 -33Q18 -24 28 -31Q29 -16 39 -12C44 -62 -44 -62 -39 -12Z';
const NOSE_PATH = 'M-3 12Q0 14.5 3 12';

/** A line drawing of a head and shoulders, with the centre of the face at the origin. */
export function SketchFigure({ sketch }: { sketch: EmotionSketch }): ReactNode {
  return (
    <G stroke={BLACK} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill={OFF_WHITE}>
      <Path d={SHOULDERS_PATH} fill={BLACK} />
      <Path d={NECK_PATH} />
      <G transform={`translate(0 6) scale(0.92) rotate(${sketch.headTiltDegrees} 0 20)`}>
        <Path d={BACK_HAIR_PATH} fill={BLACK} />
        <Circle cx={-39} cy={5} r={7} />
        <Circle cx={39} cy={5} r={7} />
        <Ellipse cx={0} cy={0} rx={39} ry={46} />
        <Path d={FRINGE_PATH} fill={BLACK} />
        {sketch.whitePath && <Path d={sketch.whitePath} fill={WHITE} strokeWidth={2.5} />}
        {sketch.blackPath && <Path d={sketch.blackPath} fill={BLACK} />}
        <Path d={NOSE_PATH} fill="none" strokeWidth={2.5} />
        <Path d={sketch.linePath} fill="none" />
      </G>
      <Path d={sketch.accentPath} fill="none" stroke={sketch.foreground} />
    </G>
  );
}
