import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftRow } from '../../components/drafts/DraftRow.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useDraftSummaries } from '../../data/drafts/useDraftSummaries.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { CardSegment, getSegmentPosition } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { List } from '../../ui/List.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { spacing } from '../../ui/tokens.ts';

import { PASTED_TEXT, PasteFields, PasteFooter } from './PasteForm.tsx';

const SOURCES = [
  { value: 'draft', label: 'Pick a draft' },
  { value: 'paste', label: 'Paste text' },
] as const;

export function AuditSourceScreen({ navigation }: ScreenProps<'AuditSource'>): ReactNode {
  const { localStore } = useAccount();
  const summaries = useDraftSummaries();
  const [source, setSource] = useState<'draft' | 'paste'>(() =>
    summaries.length === 0 || localStore.getValue(PASTED_TEXT) !== '' ? 'paste' : 'draft',
  );

  const header = (
    <>
      <ScreenHeader title="Post Audit" />
      <SegmentedControl options={SOURCES} value={source} onChange={setSource} />
    </>
  );

  if (source === 'paste') {
    return (
      <Screen
        footer={<PasteFooter onSaved={(draftId) => navigation.replace('PostAudit', { draftId })} />}
      >
        {header}
        <PasteFields />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.controls}>
        {header}
        <OfflineBanner message="You can read past audits" />
      </View>
      <List
        data={summaries}
        keyExtractor={({ draft }) => draft.id}
        ListEmptyComponent={
          <EmptyState
            icon={SquarePen}
            title="No drafts yet"
            message="You can audit a post that you wrote somewhere else."
            action={{ label: 'Paste a post', onPress: () => setSource('paste') }}
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment {...getSegmentPosition(index, summaries.length)}>
            <DraftRow
              summary={item}
              onPress={() => navigation.navigate('PostAudit', { draftId: item.draft.id })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
