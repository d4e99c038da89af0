import type { Platform } from '@creator-planner/core/platforms';
import * as instagram from '@fortawesome/free-brands-svg-icons/faInstagram';
import * as linkedin from '@fortawesome/free-brands-svg-icons/faLinkedinIn';
import * as tiktok from '@fortawesome/free-brands-svg-icons/faTiktok';
import * as youtube from '@fortawesome/free-brands-svg-icons/faYoutube';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from './colors.ts';
import { useColors } from './theme.ts';

/** A Lucide icon, or the name of a platform for its logo. */
export type IconSource = LucideIcon | Platform;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

const LOGOS = { instagram, tiktok, youtube, linkedin };

export function Icon({ source: Source, size = 20, color = 'text', fill }: IconProps): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden>
      {typeof Source === 'string' ? (
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${LOGOS[Source].width} ${LOGOS[Source].height}`}
        >
          <Path d={LOGOS[Source].svgPathData} fill={colors[color]} />
        </Svg>
      ) : (
        <Source size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
      )}
    </View>
  );
}
