import { countTags } from '@creator-planner/core/library/tags';
import type { LibraryItem } from '@creator-planner/core/records/libraryItem';
import { formatNumber } from '@creator-planner/core/text/numberText';
import { type ReactNode, useMemo } from 'react';

import { CardSegment, getSegmentPosition } from '../../ui/Card.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { SheetList } from '../../ui/Sheet.tsx';

interface TagListProps {
  items: readonly LibraryItem[];
  selectedTag: string | undefined;
  /** Receives undefined for "Any tag". */
  onSelect: (tag: string | undefined) => void;
}

export function TagList({ items, selectedTag, onSelect }: TagListProps): ReactNode {
  const options = useMemo(
    () => [{ tag: undefined, itemCount: items.length }, ...countTags(items)],
    [items],
  );

  return (
    <SheetList
      data={options}
      keyExtractor={({ tag }) => `#${tag ?? ''}`}
      renderItem={({ item: { tag, itemCount }, index }) => (
        <CardSegment {...getSegmentPosition(index, options.length)}>
          <RadioRow
            label={tag ?? 'Any tag'}
            value={formatNumber(itemCount)}
            isSelected={tag === selectedTag}
            onPress={() => onSelect(tag)}
          />
        </CardSegment>
      )}
    />
  );
}
