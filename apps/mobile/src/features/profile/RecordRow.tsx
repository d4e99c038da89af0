import { getDraftTitle } from '@creator-planner/core/drafts/draftContent';
import { getItemTitle } from '@creator-planner/core/library/itemExcerpt';
import type { Collection, RecordAddress } from '@creator-planner/core/records/collections';
import { truncateGraphemes } from '@creator-planner/core/text/graphemes';
import type { RecordStore } from '@creator-planner/sync/RecordStore';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useRecord, useStoreValue } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import type { IconSource } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

const MAX_TITLE_LENGTH = 160;

const RECORD_TYPES: Record<Collection, { name: string; icon: IconSource }> = {
  profile: { name: 'Profile', icon: CircleUserRound },
  drafts: { name: 'Draft', icon: SquarePen },
  ideas: { name: 'Idea', icon: Columns3 },
  slots: { name: 'Scheduled post', icon: CalendarDays },
  library: { name: 'Library item', icon: Bookmark },
  watch: { name: 'Watchlist item', icon: Eye },
  voice: { name: 'Voice sample', icon: MicVocal },
  audits: { name: 'Audit', icon: Gauge },
};

function getRecordTitle(store: RecordStore, { collection, id }: RecordAddress): string | undefined {
  switch (collection) {
    // A slot has the id of its draft.
    case 'drafts':
    case 'slots': {
      const draft = store.getRecord('drafts', id);
      return draft && getDraftTitle(draft);
    }
    case 'library': {
      const item = store.getRecord('library', id);
      return item && getItemTitle(item);
    }
    case 'ideas': {
      const idea = store.getRecord('ideas', id);
      return idea?.title ?? idea?.rawText;
    }
    case 'voice':
      return store.getRecord('voice', id)?.text;
    case 'watch':
      return store.getRecord('watch', id)?.keyword ?? undefined;
    default:
      return undefined;
  }
}

export interface RecordRowProps extends RecordAddress {
  /** Displayed after the record's type. */
  detail?: string;
}

/** Names a record of any collection, and opens the screen that edits it. */
export function RecordRow({ collection, id, detail }: RecordRowProps): ReactNode {
  const { store } = useAccount();
  const navigation = useNavigation<ScreenProps<'SyncStatus'>['navigation']>();
  const isDeleted = useRecord(collection, id) === undefined;
  const title = useStoreValue(() => getRecordTitle(store, { collection, id }));
  const { name, icon } = RECORD_TYPES[collection];
  const typeName = isDeleted ? `Deleted ${name.toLowerCase()}` : name;

  function openRecord(): void {
    switch (collection) {
      case 'drafts':
        return navigation.navigate('DraftEditor', { draftId: id });
      case 'ideas':
        return navigation.navigate('IdeaEditor', { ideaId: id });
      case 'library':
        return navigation.navigate('LibraryItemEditor', { itemId: id });
      case 'slots': {
        const date = store.getRecord('slots', id)?.date;
        return navigation.popTo('Tabs', { screen: 'Planner', params: { date } });
      }
      case 'watch':
        return navigation.navigate('Watchlist');
      case 'voice':
        return navigation.navigate('Voice');
      case 'profile':
        return navigation.popTo('Tabs', { screen: 'Profile' });
    }
  }

  return (
    <ListRow
      icon={icon}
      label={title ? truncateGraphemes(title, MAX_TITLE_LENGTH) : typeName}
      description={[title && typeName, detail].filter(Boolean).join(' · ')}
      disabled={isDeleted}
      accessory={isDeleted ? null : undefined}
      onPress={openRecord}
    />
  );
}
