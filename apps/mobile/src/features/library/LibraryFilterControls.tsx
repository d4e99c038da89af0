import { LIBRARY_KIND_NAMES } from '@creator-planner/core/library/kindNames';
import { LIBRARY_KINDS, type LibraryItem } from '@creator-planner/core/records/libraryItem';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../data/useLocalValue.ts';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { LIBRARY_FILTER } from './libraryFilter.ts';
import { TagList } from './TagList.tsx';

export function LibrarySearchField(): ReactNode {
  const { localStore } = useAccount();
  const value = useLocalSelector(LIBRARY_FILTER, (filter) => filter.query ?? '');

  return (
    <SearchField
      label="Search text or tags"
      value={value}
      onChangeText={(query) => localStore.updateValue(LIBRARY_FILTER, { query })}
    />
  );
}

export function LibraryFilterChips({ items }: { items: readonly LibraryItem[] }): ReactNode {
  const { localStore } = useAccount();
  const selectedKind = useLocalSelector(LIBRARY_FILTER, (filter) => filter.kind);
  const selectedTag = useLocalSelector(LIBRARY_FILTER, (filter) => filter.tag);
  const tagSheet = useSheet();

  const hasTagChip = selectedTag !== undefined || items.some((item) => item.tags.length > 0);
  const kinds = LIBRARY_KINDS.filter(
    (kind) => kind === selectedKind || items.some((item) => item.kind === kind),
  );

  function selectTag(tag: string | undefined): void {
    localStore.updateValue(LIBRARY_FILTER, { tag });
    tagSheet.close();
  }

  return (
    <ChipScroller>
      {hasTagChip && (
        <Chip
          role="button"
          label={selectedTag ?? 'Tag'}
          aria-label={selectedTag === undefined ? 'Filter by tag' : `Filter by tag, ${selectedTag}`}
          isSelected={selectedTag !== undefined}
          trailingIcon={ChevronDown}
          onPress={tagSheet.open}
          style={styles.tagChip}
        />
      )}
      {[undefined, ...kinds].map((kind) => (
        <Chip
          key={kind ?? 'all'}
          label={kind ? LIBRARY_KIND_NAMES[kind].plural : 'All'}
          isSelected={kind === selectedKind}
          onPress={() => localStore.updateValue(LIBRARY_FILTER, { kind })}
        />
      ))}

      <Sheet state={tagSheet} title="Filter by tag" hasList>
        <TagList items={items} selectedTag={selectedTag} onSelect={selectTag} />
      </Sheet>
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  tagChip: { maxWidth: 180 },
});
