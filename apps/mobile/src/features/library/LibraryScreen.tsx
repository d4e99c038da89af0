import { formatNumber } from '@creator-planner/core/text/numberText';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useRecords } from '../../data/useRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListControls } from '../../ui/List.tsx';
import { TabScreen } from '../../ui/TabScreen.tsx';

import { addStarterItems } from './addStarterItems.ts';
import { LIBRARY_FILTER } from './libraryFilter.ts';
import { LibraryFilterChips, LibrarySearchField } from './LibraryFilterControls.tsx';
import { LibraryList } from './LibraryList.tsx';

export function LibraryScreen(): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const items = useRecords('library');
  const isEmpty = items.length === 0;

  function openNewItem(): void {
    // The filter must not hide the new item, which takes its kind and tag but not its query.
    if (isEmpty) account.localStore.setValue(LIBRARY_FILTER, {});
    else account.localStore.updateValue(LIBRARY_FILTER, { query: '' });
    navigation.navigate('LibraryItemEditor');
  }

  function showStarterItems(): void {
    account.localStore.setValue(LIBRARY_FILTER, {});
    addStarterItems(account);
  }

  return (
    <TabScreen
      title="Library"
      subtitle={isEmpty ? 'Nothing saved yet' : `${formatNumber(items.length)} saved`}
      accessory={<IconButton icon={Plus} label="Add to Library" onPress={openNewItem} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <>
          <OfflineBanner />
          <EmptyState
            icon={Bookmark}
            title="No more blank pages"
            message="Keep hooks, frameworks and strategies here, and drop them into any draft."
            action={{ label: 'Add the starter set', onPress: showStarterItems }}
            secondaryAction={{ label: 'Write my own', onPress: openNewItem }}
          />
        </>
      ) : (
        <>
          <ListControls>
            <OfflineBanner />
            <LibrarySearchField />
            <LibraryFilterChips items={items} />
          </ListControls>
          <LibraryList items={items} />
        </>
      )}
    </TabScreen>
  );
}
