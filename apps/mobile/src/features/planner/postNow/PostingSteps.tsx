import { buildPostText } from '@creator-planner/core/drafts/postText';
import { type Platform, PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { Draft } from '@creator-planner/core/records/draft';
import { formatCount } from '@creator-planner/core/text/numberText';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { useSharing } from '../../../data/useSharing.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { ListRow, RowGroup } from '../../../ui/ListRow.tsx';

/** Universal links: the platform's app opens them if it is installed, and the browser otherwise. */
const PLATFORM_URLS: Record<Platform, string> = {
  instagram: 'https://www.instagram.com/',
  tiktok: 'https://www.tiktok.com/foryou',
  youtube: 'https://www.youtube.com/',
  linkedin: 'https://www.linkedin.com/feed/',
};

function CopyRow({ label, text }: { label: string; text: string }): ReactNode {
  const { copyText } = useSharing();

  return (
    <ListRow
      icon={Copy}
      label={label}
      description={text === '' ? 'Nothing written yet' : formatCount(text.length, 'character')}
      disabled={text === ''}
      accessory={null}
      onPress={() => copyText(text)}
    />
  );
}

interface PostingStepsProps {
  draft: Draft;
  onSaveSlides: () => void;
}

export function PostingSteps({ draft, onSaveSlides }: PostingStepsProps): ReactNode {
  const { openUrl } = useSharing();
  const { title, text } = buildPostText(draft);

  return (
    <RowGroup>
      {title !== null && <CopyRow label="Copy the title" text={title} />}
      <CopyRow label={title === null ? 'Copy the text' : 'Copy the description'} text={text} />
      {draft.slides.length > 0 && (
        <ListRow
          icon={Images}
          label="Save the slides"
          description={formatCount(draft.slides.length, 'slide')}
          onPress={onSaveSlides}
        />
      )}
      <ListRow
        icon={draft.platform}
        label={`Open ${PLATFORM_NAMES[draft.platform]}`}
        description="Paste and publish there"
        accessory={<Icon source={ArrowUpRight} size={18} color="textSecondary" />}
        onPress={() => openUrl(PLATFORM_URLS[draft.platform])}
      />
    </RowGroup>
  );
}
