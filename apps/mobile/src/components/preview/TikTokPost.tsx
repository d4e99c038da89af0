import Bookmark from 'lucide-react-native/icons/bookmark';
import Forward from 'lucide-react-native/icons/forward';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '../../ui/colors.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing } from '../../ui/tokens.ts';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';
import { PageDots } from '../slides/PageDots.tsx';
import { useSlideDeck } from '../slides/slideDeck.ts';
import { SlidePager } from '../slides/SlidePager.tsx';

import { Avatar } from './Avatar.tsx';
import type { FeedPostProps } from './feedPost.ts';
import { FeedText } from './FeedText.tsx';
import { MediaPlaceholder } from './MediaPlaceholder.tsx';

// At the full width of a phone, the caption of a 9:16 post would start below the screen.
const MAX_FRAME_WIDTH = 280;
const SCRIM_COLOR = '#0F100CE6';

function ActionRail(): ReactNode {
  return (
    <View style={styles.rail}>
      <Avatar size={26} />
      <Icon source={Heart} size={18} color="onEmphasis" fill="onEmphasis" />
      <Icon source={MessageCircle} size={18} color="onEmphasis" fill="onEmphasis" />
      <Icon source={Bookmark} size={18} color="onEmphasis" fill="onEmphasis" />
      <Icon source={Forward} size={18} color="onEmphasis" />
    </View>
  );
}

export function TikTokPost({ draft, width }: FeedPostProps): ReactNode {
  const deck = useSlideDeck(draft);
  const [slideIndex, setSlideIndex] = useState(0);
  const isCompact = useIsCompactLayout();

  const isCarousel = draft.slides.length > 0;
  // On a small phone the video placeholder is square, which keeps the caption on the screen.
  const aspectRatio = isCompact && !isCarousel ? 1 : deck.format.width / deck.format.height;
  const frameWidth = Math.min(width, MAX_FRAME_WIDTH);
  const minHeight = frameWidth / aspectRatio;

  return (
    <View style={[styles.frame, { width: frameWidth, minHeight }]}>
      <View style={StyleSheet.absoluteFill}>
        {isCarousel ? (
          <SlidePager deck={deck} slideWidth={frameWidth} onIndexChange={setSlideIndex} />
        ) : (
          <MediaPlaceholder
            icon={Video}
            label="Your video"
            minHeight={minHeight}
            color={DARK_COLORS.tiktok}
            backgroundColor={DARK_COLORS.tiktokBackground}
          />
        )}
      </View>

      <View aria-hidden style={styles.feedTabs}>
        <Text variant="label" color="onEmphasisSecondary" allowFontScaling={false}>
          Following
        </Text>
        <Text variant="label" color="onEmphasis" allowFontScaling={false}>
          For You
        </Text>
      </View>
      <ActionRail />
      <View style={styles.caption}>
        <View style={styles.accountRow}>
          <Text variant="control" color="onEmphasis">
            you
          </Text>
          <PageDots count={draft.slides.length} currentIndex={slideIndex} color="onEmphasis" />
        </View>
        <FeedText draft={draft} placeholder="Your caption shows here" isOnMedia />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: DARK_COLORS.tiktokBackground,
    boxShadow: `0 0 0 1px ${DARK_COLORS.border}`,
  },
  feedTabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    marginBottom: 'auto',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: SCRIM_COLOR,
    pointerEvents: 'none',
  },
  rail: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: 3,
    marginBottom: spacing.sm,
    padding: 2,
    paddingBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: SCRIM_COLOR,
    pointerEvents: 'none',
  },
  caption: { gap: 2, padding: spacing.md, backgroundColor: SCRIM_COLOR },
  accountRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
