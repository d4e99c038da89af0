import { describeRefusal } from '@creator-planner/core/account/describeRefusal';
import { getRecordKey } from '@creator-planner/core/records/collections';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '../../data/useRecords.ts';
import { CardSegment, getSegmentPosition, type SegmentPosition } from '../../ui/Card.tsx';
import { List } from '../../ui/List.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

import { RecordCounts } from './RecordCounts.tsx';
import { RecordRow, type RecordRowProps } from './RecordRow.tsx';
import { SyncNowButton } from './SyncNowButton.tsx';
import { SyncStatusCard } from './SyncStatusCard.tsx';
import { useSyncSummary } from './useSyncSummary.ts';

interface SectionRow {
  sectionTitle: string;
  position: SegmentPosition;
  record: RecordRowProps;
}

function createSectionRows(sectionTitle: string, records: RecordRowProps[]): SectionRow[] {
  return records.map((record, index) => ({
    sectionTitle,
    position: getSegmentPosition(index, records.length),
    record,
  }));
}

function useConflictCopies(collection: 'drafts' | 'ideas' | 'library'): RecordRowProps[] {
  return useRecords(collection)
    .filter((record) => record.isConflictCopy)
    .map(({ id }) => ({ collection, id }));
}

export function SyncStatusScreen(): ReactNode {
  const { unsyncedEntries, ...description } = useSyncSummary();
  const conflictCopies = [
    ...useConflictCopies('drafts'),
    ...useConflictCopies('ideas'),
    ...useConflictCopies('library'),
  ];
  const pendingRecords = unsyncedEntries
    .filter(({ status }) => status === 'pending')
    .map(({ collection, id }) => ({ collection, id }));
  const refusedRecords = unsyncedEntries
    .filter(({ status }) => status === 'refused')
    .map(({ collection, id, refusalReason, record }) => ({
      collection,
      id,
      detail: describeRefusal(refusalReason, record),
    }));

  const conflictNote = (
    <Text variant="caption" color="textSecondary" style={styles.spaced}>
      When something changes on two devices at once, we keep both versions. Open a copy to keep or
      delete it.
    </Text>
  );

  return (
    <Screen
      isScrollable={false}
      footer={<SyncNowButton label={refusedRecords.length > 0 ? 'Try again' : 'Sync now'} />}
    >
      <ScreenHeader title="Sync" />
      <List
        data={[
          ...createSectionRows('Needs your attention', refusedRecords),
          ...createSectionRows('Waiting to sync', pendingRecords),
          ...createSectionRows('Conflict copies', conflictCopies),
        ]}
        keyExtractor={({ sectionTitle, record }) => `${sectionTitle}/${getRecordKey(record)}`}
        ListHeaderComponent={<SyncStatusCard {...description} />}
        ListEmptyComponent={<RecordCounts />}
        ListFooterComponent={conflictCopies.length > 0 ? conflictNote : null}
        renderItem={({ item: { sectionTitle, position, record } }) => (
          <View style={position.isFirst && styles.spaced}>
            {position.isFirst && <SectionHeader title={sectionTitle} />}
            <CardSegment {...position}>
              <RecordRow {...record} />
            </CardSegment>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.md },
});
