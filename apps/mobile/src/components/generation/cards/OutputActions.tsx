import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../data/account/AccountContext.ts';
import {
  isInLibrary,
  type NewLibraryItem,
  saveToLibrary,
} from '../../../data/library/libraryActions.ts';
import { useStoreValue } from '../../../data/useRecords.ts';
import { useSharing } from '../../../data/useSharing.ts';
import { Button } from '../../../ui/Button.tsx';
import type { IconSource } from '../../../ui/Icon.tsx';
import type { TouchableProps } from '../../../ui/Touchable.tsx';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout.ts';

import type { OutputSource } from './outputSource.ts';

export interface CardContent {
  name: string;
  source: OutputSource<unknown>;
  /** What Copy and Save take. */
  text: string;
  /** Without it the card has no Save action. */
  libraryKind?: 'hook' | 'framework';
  /** Saved as the item's first line. Omit it for text that is posted, as Insert would include it. */
  libraryTitle?: string;
}

interface OutputActionsProps {
  content: CardContent;
  onEdit?: () => void;
  onRegenerate?: () => void;
  isRegenerateDisabled?: boolean;
}

/** A framework is tagged with the card's name. */
function buildLibraryItem({
  name,
  source,
  text,
  libraryKind,
  libraryTitle,
}: CardContent): NewLibraryItem {
  const { platform } = source;
  if (libraryKind === 'hook') return { kind: 'hook', text, tags: [], platform };

  const titleLine = libraryTitle ? `${libraryTitle.replace(/\s+/g, ' ')}\n` : '';
  return { kind: 'framework', text: titleLine + text, tags: [name.toLowerCase()], platform };
}

function CardAction({
  icon,
  ...props
}: TouchableProps & { label: string; icon: IconSource }): ReactNode {
  const isCompact = useIsCompactLayout();
  return <Button variant="plain" size="small" icon={isCompact ? undefined : icon} {...props} />;
}

export function OutputActions({
  content,
  onEdit,
  onRegenerate,
  isRegenerateDisabled,
}: OutputActionsProps): ReactNode {
  const account = useAccount();
  const { copyText } = useSharing();
  const libraryItem = buildLibraryItem(content);
  const isSaved = useStoreValue((store) => isInLibrary(store, libraryItem));

  const noun = content.name.toLowerCase();
  const isIncomplete = content.source.phase !== 'complete';
  const hasText = content.text !== '';

  return (
    <View style={[styles.row, onRegenerate && styles.fullRow]}>
      {onEdit && (
        <CardAction
          label="Edit"
          aria-label={`Edit ${noun}`}
          icon={Pencil}
          disabled={isIncomplete}
          onPress={onEdit}
        />
      )}
      {onRegenerate && (
        <CardAction
          label="Regenerate"
          aria-label={`Regenerate ${noun}`}
          icon={RefreshCw}
          disabled={isIncomplete || isRegenerateDisabled}
          onPress={onRegenerate}
        />
      )}
      <CardAction
        label="Copy"
        aria-label={`Copy ${noun}`}
        icon={Copy}
        disabled={!hasText}
        onPress={() => copyText(content.text)}
      />
      {content.libraryKind && (
        <CardAction
          label={isSaved ? 'Saved' : 'Save'}
          aria-label={`${isSaved ? 'Saved' : 'Save'} ${noun} to Library`}
          icon={isSaved ? BookmarkCheck : Bookmark}
          disabled={!hasText}
          onPress={() => saveToLibrary(account, [libraryItem])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 22 },
  fullRow: { justifyContent: 'space-between', columnGap: 6 },
});
