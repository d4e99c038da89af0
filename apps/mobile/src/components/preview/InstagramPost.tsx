import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { spacing } from '../../ui/tokens.ts';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';
import { PageDots } from '../slides/PageDots.tsx';
import { useSlideDeck } from '../slides/slideDeck.ts';
import { SlidePager } from '../slides/SlidePager.tsx';

import { Avatar } from './Avatar.tsx';
import type { FeedPostProps } from './feedPost.ts';
import { FeedText } from './FeedText.tsx';
import { MediaPlaceholder } from './MediaPlaceholder.tsx';

// A 4:5 slide at the full width would push the caption below the screen, so the card narrows.
const SLIDE_WIDTH_PER_WINDOW_HEIGHT = 0.36;
const MIN_SLIDE_WIDTH = 286;
// A square placeholder would also push the caption below the screen.
const PLACEHOLDER_ASPECT_RATIOS = { regular: 4 / 3, compact: 1.91 };

export function InstagramPost({ draft, width }: FeedPostProps): ReactNode {
  const colors = useColors();
  const deck = useSlideDeck(draft);
  const [slideIndex, setSlideIndex] = useState(0);
  const { height } = useWindowDimensions();
  const aspectRatio = PLACEHOLDER_ASPECT_RATIOS[useIsCompactLayout() ? 'compact' : 'regular'];

  const isCarousel = draft.slides.length > 0;
  const isReel = draft.script.length > 0;
  const maxSlideWidth = Math.max(
    Math.round(height * SLIDE_WIDTH_PER_WINDOW_HEIGHT),
    MIN_SLIDE_WIDTH,
  );
  const slideWidth = Math.min(width, maxSlideWidth);

  return (
    <Card variant="rows" style={isCarousel && [styles.carouselCard, { width: slideWidth }]}>
      <View style={styles.header}>
        <Avatar size={28} />
        <Text variant="control">you</Text>
      </View>

      {isCarousel ? (
        <SlidePager deck={deck} slideWidth={slideWidth} onIndexChange={setSlideIndex} />
      ) : (
        <MediaPlaceholder
          icon={isReel ? Clapperboard : Camera}
          label={isReel ? 'Your Reel' : 'Your photo'}
          minHeight={width / aspectRatio}
          color={colors.instagram}
          backgroundColor={colors.instagramBackground}
        />
      )}

      <View style={styles.footer}>
        <View style={styles.actions}>
          <View style={styles.reactions}>
            <Icon source={Heart} />
            <Icon source={MessageCircle} />
            <Icon source={Send} />
          </View>
          <PageDots count={draft.slides.length} currentIndex={slideIndex} />
          <View style={styles.bookmark}>
            <Icon source={Bookmark} />
          </View>
        </View>
        <FeedText
          draft={draft}
          placeholder="Your caption shows here"
          prefix={<Text variant="label">you </Text>}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  carouselCard: { alignSelf: 'center', boxSizing: 'content-box' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  footer: { gap: spacing.sm, padding: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center' },
  reactions: { flex: 1, flexDirection: 'row', gap: spacing.md, minWidth: 96 },
  bookmark: { flex: 1, alignItems: 'flex-end' },
});
