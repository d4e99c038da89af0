import { LIBRARY_KIND_NAMES } from '@creator-planner/core/library/kindNames';
import {
  LIBRARY_KINDS,
  type LibraryItem,
  type LibraryKind,
} from '@creator-planner/core/records/libraryItem';
import { compareStrings } from '@creator-planner/core/records/recordFields';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords } from '../../data/useRecords.ts';
import { Card } from '../../ui/Card.tsx';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Sheet, SheetList } from '../../ui/Sheet.tsx';
import { TemplateText } from '../../ui/TemplateText.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { SheetState } from '../../ui/useSheet.ts';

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
  const availableKinds = kinds.filter((kind) => items.some((item) => item.kind === kind));
  const [pickedKind, setPickedKind] = useState<LibraryKind>();
  const selectedKind = pickedKind ?? availableKinds[0];

  if (selectedKind === undefined) {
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
        {availableKinds.map((kind) => (
          <Chip
            key={kind}
            label={LIBRARY_KIND_NAMES[kind].plural}
            isSelected={kind === selectedKind}
            onPress={() => setPickedKind(kind)}
          />
        ))}
      </ChipScroller>
      <SheetList
        data={items
          .filter((item) => item.kind === selectedKind)
          .sort((left, right) => compareStrings(right.createdAt, left.createdAt))}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <Touchable onPress={() => state.close(() => onSelect(item))} style={styles.item}>
            <Card>
              <TemplateText text={item.text} variant="menuItem" numberOfLines={4} />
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
