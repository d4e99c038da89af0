import type { Platform } from '@creator-planner/core/platforms';
import { splitTextSegments, type TextSegment } from '@creator-planner/core/preview/textSegments';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { DARK_COLORS } from '../../ui/colors.ts';
import { useColors } from '../../ui/theme.ts';

const TAPPABLE_KINDS: Record<Platform, TextSegment['kind'][]> = {
  instagram: ['hashtag', 'mention'],
  tiktok: ['hashtag', 'mention'],
  youtube: ['hashtag', 'mention', 'link'],
  linkedin: ['hashtag', 'mention', 'link'],
};

/** Spans for a parent `Text`, with the parts that `platform` makes tappable tinted. */
export function TintedText({ text, platform }: { text: string; platform: Platform }): ReactNode {
  const colors = useColors();
  // TikTok's caption is on a dark background in both colour schemes. Other feeds use a link blue.
  const color = platform === 'tiktok' ? DARK_COLORS.tiktok : colors.linkedin;

  return splitTextSegments(text).map((segment, index) =>
    TAPPABLE_KINDS[platform].includes(segment.kind) ? (
      <Text key={index} style={{ color }}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
