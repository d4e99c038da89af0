import type { DraftContent } from '@creator-planner/core/records/draft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../ui/tokens.ts';
import { useMeasuredWidth } from '../slides/useMeasuredWidth.ts';

import { HookVisibilityNote } from './HookVisibilityNote.tsx';
import { InstagramPost } from './InstagramPost.tsx';
import { LinkedInPost } from './LinkedInPost.tsx';
import { TikTokPost } from './TikTokPost.tsx';
import { YouTubePost } from './YouTubePost.tsx';

const FEED_POSTS = {
  instagram: InstagramPost,
  tiktok: TikTokPost,
  youtube: YouTubePost,
  linkedin: LinkedInPost,
};
const CARD_BORDER_WIDTH = 1;

/** The post as its platform's feed shows it on a phone. The parent scrolls. */
export function PostPreview({ draft }: { draft: DraftContent }): ReactNode {
  const { width, onLayout } = useMeasuredWidth(2 * spacing.lg);
  const FeedPost = FEED_POSTS[draft.platform];

  return (
    <View onLayout={onLayout} style={styles.preview}>
      <FeedPost draft={draft} width={width - 2 * CARD_BORDER_WIDTH} />
      <View style={styles.note}>
        <HookVisibilityNote draft={draft} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
  note: { alignSelf: 'center', maxWidth: '100%' },
});
