import Earth from 'lucide-react-native/icons/earth';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Send from 'lucide-react-native/icons/send';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useSlideDeck } from '../slides/slideDeck.ts';
import { SlidePager } from '../slides/SlidePager.tsx';

import { Avatar } from './Avatar.tsx';
import type { FeedPostProps } from './feedPost.ts';
import { FeedText } from './FeedText.tsx';

const REACTIONS = [
  { label: 'Like', icon: ThumbsUp },
  { label: 'Comment', icon: MessageSquareText },
  { label: 'Repost', icon: Repeat2 },
  { label: 'Send', icon: Send },
];

export function LinkedInPost({ draft, width }: FeedPostProps): ReactNode {
  const deck = useSlideDeck(draft);

  return (
    <Card variant="rows">
      <View style={styles.post}>
        <View style={styles.header}>
          <Avatar size={44} />
          <View style={styles.account}>
            <Text variant="control">You</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {deck.label}
            </Text>
            <View aria-hidden style={styles.visibility}>
              <Text variant="caption" color="textSecondary">
                Now ·
              </Text>
              <Icon source={Earth} size={12} color="textSecondary" />
            </View>
          </View>
        </View>
        <FeedText draft={draft} placeholder="Your post shows here" variant="body" />
      </View>

      {draft.slides.length > 0 ? (
        <SlidePager deck={deck} slideWidth={width} />
      ) : (
        <Divider isInset />
      )}

      <View aria-hidden style={styles.reactions}>
        {REACTIONS.map(({ label, icon }) => (
          <View key={label} style={styles.reaction}>
            <Icon source={icon} size={16} color="textSecondary" />
            <Text variant="badge" color="textSecondary" allowFontScaling={false}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  account: { flex: 1 },
  visibility: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reactions: { flexDirection: 'row', paddingVertical: spacing.sm },
  reaction: { flex: 1, alignItems: 'center', gap: 2 },
});
