import type { VideoIdeas } from '@creator-planner/core/generation/videoIdeas';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import {
  type OutputSource,
  useOutputField,
} from '../../../components/generation/cards/outputSource.ts';
import { markResultSaved } from '../../../components/generation/tool/toolActions.ts';
import { useAccount } from '../../../data/account/AccountContext.ts';
import {
  isInLibrary,
  type NewLibraryItem,
  saveToLibrary,
} from '../../../data/library/libraryActions.ts';
import { useStoreValue } from '../../../data/useRecords.ts';
import { Button } from '../../../ui/Button.tsx';

import { YOUTUBE_LAB } from './youTubeLabTool.ts';

function createItems(kind: NewLibraryItem['kind'], texts: string[]): NewLibraryItem[] {
  return texts.map((text) => ({ kind, text, tags: [], platform: 'youtube' }));
}

export function SaveStarredButton({ source }: { source: OutputSource<VideoIdeas> }): ReactNode {
  const account = useAccount();
  const items = [
    ...createItems('title', useOutputField(source, 'starredTitles')),
    ...createItems('thumbnail', useOutputField(source, 'starredThumbnails')),
  ];
  const unsavedCount = useStoreValue(
    (store) => items.filter((item) => !isInLibrary(store, item)).length,
  );

  function saveItems(): void {
    saveToLibrary(account, items);
    markResultSaved(account.localStore, YOUTUBE_LAB);
  }

  if (source.phase !== 'complete') return <Button label="Save to Library" shouldGrow disabled />;
  if (items.length === 0) {
    return <Button label="Star the ones to save" icon={Star} shouldGrow disabled />;
  }
  if (unsavedCount === 0) {
    return <Button label="In your Library" icon={BookmarkCheck} shouldGrow disabled />;
  }

  return (
    <Button
      label={`Save ${unsavedCount} to Library`}
      icon={Bookmark}
      shouldGrow
      onPress={saveItems}
    />
  );
}
