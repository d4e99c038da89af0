import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from './colors.ts';
import { useColors } from './theme.ts';

interface SparklineProps {
  /** Oldest first. Points are spaced by date, so a missing day stays visible as a gap. */
  points: readonly { date: string; value: number }[];
  color: ColorName;
  height: number;
  /** By default the chart takes the width that its parent gives it. */
  width?: number;
}

const DOT_RADIUS = 3.5;
/** The fraction of the height below the lowest point. */
const BASELINE_FRACTION = 0.2;

/** Maps `values` linearly onto `start`…`end`. Equal values map to the middle. */
function scaleValues(values: number[], start: number, end: number): number[] {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return values.map((value) => start + (range === 0 ? 0.5 : (value - min) / range) * (end - start));
}

export function Sparkline({ points, color, height, width: fixedWidth }: SparklineProps): ReactNode {
  const stroke = useColors()[color];
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = fixedWidth ?? measuredWidth;

  const times = points.map(({ date }) => Date.parse(date));
  const values = points.map(({ value }) => value);
  const xCoordinates = scaleValues(times, 1, width - DOT_RADIUS);
  const yCoordinates = scaleValues(values, height * (1 - BASELINE_FRACTION), DOT_RADIUS);
  const linePath = `M${xCoordinates.map((x, index) => `${x},${yCoordinates[index]}`).join('L')}`;

  return (
    <View
      aria-hidden
      onLayout={
        fixedWidth ? undefined : (event) => setMeasuredWidth(event.nativeEvent.layout.width)
      }
      style={{ width: fixedWidth, height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Path d={`${linePath}V${height}H1Z`} fill={stroke} fillOpacity={0.14} />
          <Path
            d={linePath}
            fill="none"
            stroke={stroke}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={xCoordinates.at(-1)} cy={yCoordinates.at(-1)} r={DOT_RADIUS} fill={stroke} />
        </Svg>
      )}
    </View>
  );
}
