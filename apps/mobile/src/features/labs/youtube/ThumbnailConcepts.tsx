import { toggleOption } from '@creator-planner/core/generation/toggleOption';
import { buildThumbnailText, type VideoIdeas } from '@creator-planner/core/generation/videoIdeas';
import type { ThumbnailConcept } from '@creator-planner/core/generation/ytLab';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type OutputSource,
  useOutputField,
} from '../../../components/generation/cards/outputSource.ts';
import { WritingBadge } from '../../../components/generation/cards/WritingBadge.tsx';
import { useSharing } from '../../../data/useSharing.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Section } from '../../../ui/SectionHeader.tsx';
import { Skeleton } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { radii, sizes, spacing } from '../../../ui/tokens.ts';

import { StarButton } from './StarButton.tsx';
import { THUMBNAIL_ASPECT_RATIO, ThumbnailSketch } from './ThumbnailSketch.tsx';

interface ConceptTileProps {
  concept: ThumbnailConcept;
  width: number;
  isStarred: boolean;
  onToggleStar: (text: string) => void;
}

/** Leaves part of the next sketch visible, which shows that the row scrolls. */
const WINDOW_WIDTH_FRACTION = 0.7;
const CAPTION_GAP = 2;

function ConceptTile({ concept, width, isStarred, onToggleStar }: ConceptTileProps): ReactNode {
  const { copyText } = useSharing();
  const text = buildThumbnailText(concept);

  return (
    <View style={{ width }}>
      <View accessible role="img" aria-label={`Thumbnail sketch: ${text}`}>
        <ThumbnailSketch {...concept} width={width} />
      </View>
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant="label">{concept.subject}</Text>
          <Text variant="caption" color="textSecondary">
            {capitalizeText(concept.emotion)}
          </Text>
        </View>
        <IconButton
          icon={Copy}
          label={`Copy ${text}`}
          variant="plain"
          onPress={() => copyText(text)}
        />
        <StarButton itemText={text} isStarred={isStarred} onPress={() => onToggleStar(text)} />
      </View>
    </View>
  );
}

function ConceptSkeleton({ width }: { width: number }): ReactNode {
  return (
    <View style={{ width }}>
      <Skeleton height={width / THUMBNAIL_ASPECT_RATIO} borderRadius={radii.field} />
      <View style={styles.skeletonCaption}>
        <Skeleton width="60%" />
      </View>
    </View>
  );
}

export function ThumbnailConcepts({ source }: { source: OutputSource<VideoIdeas> }): ReactNode {
  const width = Math.round(useWindowDimensions().width * WINDOW_WIDTH_FRACTION);
  const thumbnails = useOutputField(source, 'thumbnails');
  const starredThumbnails = useOutputField(source, 'starredThumbnails');
  const isStreaming = source.phase === 'streaming';
  if (thumbnails.length === 0 && !isStreaming) return null;

  function toggleStar(text: string): void {
    const texts = thumbnails.map(buildThumbnailText);
    source.editOutput({ starredThumbnails: toggleOption(texts, starredThumbnails, text) });
  }

  return (
    <Section
      title="Thumbnail concepts"
      accessory={source.activeField === 'thumbnails' && <WritingBadge />}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + spacing.md}
        decelerationRate="fast"
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
      >
        {thumbnails.map((concept, index) => (
          <ConceptTile
            key={index}
            concept={concept}
            width={width}
            isStarred={starredThumbnails.includes(buildThumbnailText(concept))}
            onToggleStar={toggleStar}
          />
        ))}
        {isStreaming && <ConceptSkeleton width={width} />}
        {thumbnails.length === 0 && <ConceptSkeleton width={width} />}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  scrollerContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  caption: { flexDirection: 'row', marginTop: CAPTION_GAP, marginRight: -spacing.xs },
  texts: { flex: 1, paddingTop: spacing.xs },
  skeletonCaption: { height: sizes.touchTarget + CAPTION_GAP, justifyContent: 'center' },
});
