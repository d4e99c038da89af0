import { MAX_HASHTAG_COUNTS } from '@creator-planner/core/drafts/hashtagLimits';
import type { InstagramPost } from '@creator-planner/core/generation/instagramPost';
import { toggleOption } from '@creator-planner/core/generation/toggleOption';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import {
  type FieldsCardProps,
  OutputCard,
} from '../../../components/generation/cards/OutputCard.tsx';
import { useOutputField } from '../../../components/generation/cards/outputSource.ts';
import { Chip, ChipGroup } from '../../../ui/Chip.tsx';
import { Note } from '../../../ui/Note.tsx';
import { useAnnouncement } from '../../../ui/useAnnouncement.ts';

export function HashtagCard({ source }: FieldsCardProps<InstagramPost>): ReactNode {
  const hashtags = useOutputField(source, 'hashtags');
  const selectedHashtags = useOutputField(source, 'selectedHashtags');

  const excessCount = selectedHashtags.length - MAX_HASHTAG_COUNTS.instagram;
  const warningText =
    excessCount > 0
      ? `Instagram allows ${MAX_HASHTAG_COUNTS.instagram}. Remove ${excessCount} before you post.`
      : null;
  useAnnouncement(warningText);

  function toggleHashtag(hashtag: string): void {
    source.updateSelection({ selectedHashtags: toggleOption(hashtags, selectedHashtags, hashtag) });
  }

  return (
    <OutputCard
      name="Hashtags"
      detail={`${selectedHashtags.length} selected`}
      source={source}
      text={selectedHashtags.join(' ')}
      isEmpty={hashtags.length === 0}
      isWriting={source.activeField === 'hashtags'}
    >
      <ChipGroup>
        {hashtags.map((hashtag, index) => (
          <Chip
            key={index}
            role="checkbox"
            label={hashtag}
            isSelected={selectedHashtags.includes(hashtag)}
            onPress={() => toggleHashtag(hashtag)}
          />
        ))}
      </ChipGroup>
      {warningText ? (
        <Note icon={CircleAlert} color="warning" text={warningText} />
      ) : (
        <Note icon={Info} text="Only the selected ones go in your caption." />
      )}
    </OutputCard>
  );
}
