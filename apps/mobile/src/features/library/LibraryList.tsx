import { LIBRARY_KIND_NAMES } from '@creator-planner/core/library/kindNames';
import { type LibraryGroup, searchLibrary } from '@creator-planner/core/library/searchLibrary';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import { formatNumber } from '@creator-planner/core/text/numberText';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { List } from '../../ui/List.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { useAnnouncement } from '../../ui/useAnnouncement.ts';
import { useSheet } from '../../ui/useSheet.ts';

import { LIBRARY_FILTER } from './libraryFilter.ts';
import { LibraryItemCard } from './LibraryItemCard.tsx';
import { LibraryItemMenu } from './LibraryItemMenu.tsx';

/** A group stands for its header, and is followed by its items. */
type LibraryRow = LibraryGroup | LibraryItem;

const NO_RESULTS_TITLE = 'Nothing matches';
const MemoizedItemCard = memo(LibraryItemCard);

function formatGroupTitle({ kind, items }: LibraryGroup): string {
  return `${LIBRARY_KIND_NAMES[kind].plural} · ${formatNumber(items.length)}`;
}

export function LibraryList({ items }: { items: readonly LibraryItem[] }): ReactNode {
  const { localStore } = useAccount();
  const filter = useDeferredValue(useLocalValue(LIBRARY_FILTER));
  const itemMenu = useSheet<LibraryItem>();

  const rows = useMemo(
    () => searchLibrary(items, filter).flatMap((group): LibraryRow[] => [group, ...group.items]),
    [items, filter],
  );
  useAnnouncement(rows.length === 0 ? NO_RESULTS_TITLE : null);

  return (
    <>
      <List
        // The key resets the scroll offset when a filter changes or a search starts.
        key={[filter.kind, filter.tag, Boolean(filter.query)].join()}
        data={rows}
        keyExtractor={(row) => ('items' in row ? row.kind : row.id)}
        getItemType={(row) => ('items' in row ? 'header' : 'item')}
        renderItem={({ item: row }) =>
          'items' in row ? (
            <SectionHeader title={formatGroupTitle(row)} />
          ) : (
            <MemoizedItemCard item={row} onPress={itemMenu.open} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={NO_RESULTS_TITLE}
            action={{
              label: 'Show everything',
              onPress: () => localStore.setValue(LIBRARY_FILTER, {}),
            }}
          />
        }
      />
      {itemMenu.phase !== 'closed' && itemMenu.value && (
        <LibraryItemMenu state={itemMenu} item={itemMenu.value} />
      )}
    </>
  );
}
