import { buildPostText } from '@creator-planner/core/drafts/postText';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { Text } from '../../ui/Text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useSlideDeck } from '../slides/slideDeck.ts';
import { SlidePager } from '../slides/SlidePager.tsx';

import { Avatar } from './Avatar.tsx';
import type { FeedPostProps } from './feedPost.ts';
import { FeedText } from './FeedText.tsx';
import { MediaPlaceholder } from './MediaPlaceholder.tsx';
import { TintedText } from './TintedText.tsx';

const THUMBNAIL_ASPECT_RATIO = 16 / 9;
const COLLAPSED_LINE_COUNT = 2;

function Description({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.description}
    >
      <View style={styles.descriptionHeader}>
        <Text variant="label">Description</Text>
        <Text variant="label" color="textSecondary">
          {isExpanded ? 'Show less' : 'Show all'}
        </Text>
      </View>
      <Text
        variant="caption"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        style={getDirectionStyle(text)}
      >
        <TintedText text={text} platform="youtube" />
      </Text>
    </Touchable>
  );
}

export function YouTubePost({ draft, width }: FeedPostProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const deck = useSlideDeck(draft);
  const description = buildPostText(draft).text;

  return (
    <Card variant="rows">
      {draft.slides.length > 0 ? (
        <SlidePager deck={deck} slideWidth={width} />
      ) : (
        <MediaPlaceholder
          icon={Play}
          label="Your thumbnail"
          minHeight={width / THUMBNAIL_ASPECT_RATIO}
          color={colors.youtube}
          backgroundColor={colors.youtubeBackground}
        />
      )}

      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Avatar size={36} />
          <View style={styles.titles}>
            <FeedText draft={draft} placeholder="Your title shows here" variant="bodyStrong" />
            <Text variant="caption" color="textSecondary">
              Your channel · Just now
            </Text>
          </View>
        </View>
        {description !== '' && <Description text={description} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  details: { gap: spacing.md, padding: spacing.md },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  description: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  descriptionHeader: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
}));
