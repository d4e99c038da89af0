import { fitOverlayText } from '@creator-planner/core/generation/fitOverlayText';
import type { ThumbnailConcept } from '@creator-planner/core/generation/ytLab';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { FittedArea } from '../../../components/slides/FittedArea.tsx';
import { LIGHT_COLORS } from '../../../ui/colors.ts';
import { getDirectionStyle } from '../../../ui/getDirectionStyle.ts';
import { Text } from '../../../ui/Text.tsx';
import { radii } from '../../../ui/tokens.ts';

import { EMOTION_SKETCHES } from './emotionSketches.ts';
import { SketchFigure } from './SketchFigure.tsx';

interface ThumbnailSketchProps extends Omit<ThumbnailConcept, 'subject'> {
  width: number;
}

const CANVAS = { width: 320, height: 180 };
const TEXT_AREA = { x: 18, y: 14, width: 164, height: 152 };
export const THUMBNAIL_ASPECT_RATIO = CANVAS.width / CANVAS.height;

/** Draws a thumbnail concept. It is hidden from screen readers: the caller describes it. */
export function ThumbnailSketch({ overlayText, emotion, width }: ThumbnailSketchProps): ReactNode {
  const sketch = EMOTION_SKETCHES[emotion];
  const scale = width / CANVAS.width;
  const height = CANVAS.height * scale;
  const text = overlayText.toUpperCase();
  const { fontSize, lineHeight } = fitOverlayText(text, TEXT_AREA);

  return (
    <View aria-hidden style={[styles.frame, { width, height, backgroundColor: sketch.background }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <G transform="translate(242 92)">
          <Circle cx={8} cy={36} r={104} fill={LIGHT_COLORS.surface} fillOpacity={0.1} />
          <Circle cx={8} cy={36} r={76} fill={LIGHT_COLORS.surface} fillOpacity={0.2} />
          <SketchFigure sketch={sketch} />
        </G>
      </Svg>
      <FittedArea area={TEXT_AREA} scale={scale}>
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{
            ...getDirectionStyle(text),
            color: sketch.foreground,
            fontSize: fontSize * scale,
            lineHeight: lineHeight * scale,
          }}
        >
          {text}
        </Text>
      </FittedArea>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.field },
});
