import { buildPostText } from '@creator-planner/core/drafts/postText';
import { getFeedExcerpt } from '@creator-planner/core/preview/feedExcerpt';
import type { DraftContent } from '@creator-planner/core/records/draft';
import { type ReactNode, useState } from 'react';

import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { Text } from '../../ui/Text.tsx';
import { sizes, type TextVariant, typography } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

import { TintedText } from './TintedText.tsx';

interface FeedTextProps {
  draft: DraftContent;
  /** Displayed while the draft has no text. */
  placeholder: string;
  /** A span that starts the first line, such as the account's name. */
  prefix?: ReactNode;
  variant?: TextVariant;
  isOnMedia?: boolean;
}

/** A caption or a YouTube title, cut where the feed cuts it. A tap expands and collapses it. */
export function FeedText({
  draft,
  placeholder,
  prefix,
  variant = 'caption',
  isOnMedia = false,
}: FeedTextProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, text } = buildPostText(draft);
  const fullText = title ?? text;
  const { visibleText, isTruncated } = getFeedExcerpt(draft);

  const content = (
    <Text
      variant={variant}
      color={isOnMedia ? 'onEmphasis' : 'text'}
      style={getDirectionStyle(fullText)}
    >
      {prefix}
      <TintedText text={isExpanded ? fullText : visibleText} platform={draft.platform} />
      <Text variant={variant} color={isOnMedia ? 'onEmphasisSecondary' : 'textSecondary'}>
        {fullText === '' && placeholder}
        {isTruncated && !isExpanded && (title === null ? ' …\u00A0more' : '…')}
      </Text>
    </Text>
  );
  if (!isTruncated) return content;

  return (
    <Touchable
      aria-expanded={isExpanded}
      hitSlop={(sizes.touchTarget - typography[variant].lineHeight) / 2}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {content}
    </Touchable>
  );
}
