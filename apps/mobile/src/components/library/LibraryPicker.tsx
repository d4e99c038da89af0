import { LIBRARY_KIND_NAMES } from '@creator-planner/core/library/kindNames';
import { searchLibrary } from '@creator-planner/core/library/searchLibrary';
import {
  LIBRARY_KINDS,
  type LibraryItem,
  type LibraryKind,
} from '@creator-planner/core/records/libraryItem';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords } from '../../data/useRecords.ts';
import { Card } from '../../ui/Card.tsx';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Sheet, SheetList } from '../../ui/Sheet.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { SheetState } from '../../ui/useSheet.ts';

import { LibraryItemText } from './LibraryItemText.tsx';

interface LibraryPickerProps {
  state: SheetState;
  title: string;
  kinds?: readonly LibraryKind[];
  /** Called after the sheet has closed. */
  onSelect: (item: LibraryItem) => void;
}

function LibraryPickerContent({
  state,
  kinds = LIBRARY_KINDS,
  onSelect,
}: LibraryPickerProps): ReactNode {
  const items = useRecords('library');
  const allGroups = useMemo(() => searchLibrary(items), [items]);
  const [pickedKind, setPickedKind] = useState<LibraryKind>();

  const groups = kinds.flatMap((kind) => allGroups.filter((group) => group.kind === kind));
  const selectedGroup = groups.find(({ kind }) => kind === pickedKind) ?? groups[0];

  if (!selectedGroup) {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing saved yet"
        message="Hooks and frameworks from your Library show up here."
      />
    );
  }

  return (
    <>
      <ChipScroller>
        {groups.map(({ kind }) => (
          <Chip
            key={kind}
            label={LIBRARY_KIND_NAMES[kind].plural}
            isSelected={kind === selectedGroup.kind}
            onPress={() => setPickedKind(kind)}
          />
        ))}
      </ChipScroller>
      <SheetList
        key={selectedGroup.kind}
        data={selectedGroup.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <Touchable onPress={() => state.close(() => onSelect(item))} style={styles.item}>
            <Card>
              <LibraryItemText item={item} />
            </Card>
          </Touchable>
        )}
      />
    </>
  );
}

export function LibraryPicker(props: LibraryPickerProps): ReactNode {
  return (
    <Sheet state={props.state} title={props.title} hasList>
      <LibraryPickerContent {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.sm },
});
