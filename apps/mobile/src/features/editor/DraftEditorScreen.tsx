import type { Platform } from '@creator-planner/core/platforms';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingDraftScreen } from '../../components/drafts/MissingDraftScreen.tsx';
import { PostPreview } from '../../components/preview/PostPreview.tsx';
import { useRecord } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Screen } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { spacing } from '../../ui/tokens.ts';

import { ConflictBanner } from './ConflictBanner.tsx';
import { EditorFooter } from './EditorFooter.tsx';
import { EditorHeader } from './EditorHeader.tsx';
import { PlatformChip } from './PlatformChip.tsx';
import { PostFields } from './PostFields.tsx';
import { ScheduleBanner } from './ScheduleBanner.tsx';
import { ScriptSummary } from './ScriptSummary.tsx';
import { SlideStrip } from './SlideStrip.tsx';
import { useDraftValue } from './useDraftValue.ts';
import { useOpenDraftTracking } from './useOpenDraftTracking.ts';
import { useUnusedDraftCleanup } from './useUnusedDraftCleanup.ts';

const MODES = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

function DraftPreview({ draftId }: { draftId: string }): ReactNode {
  const draft = useRecord('drafts', draftId);
  return draft && <PostPreview draft={draft} />;
}

/** Each child subscribes to the part of the draft that it displays, so typing stays local. */
function DraftEditor({ draftId, platform }: { draftId: string; platform: Platform }): ReactNode {
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  useOpenDraftTracking(draftId);
  useUnusedDraftCleanup(draftId);

  return (
    <Screen footer={<EditorFooter draftId={draftId} platform={platform} />}>
      <EditorHeader draftId={draftId} />
      <View style={styles.toolbar}>
        <PlatformChip draftId={draftId} platform={platform} />
        <SegmentedControl options={MODES} value={mode} onChange={setMode} />
      </View>
      <ConflictBanner draftId={draftId} />
      <ScheduleBanner draftId={draftId} />

      {mode === 'write' ? (
        <>
          <PostFields draftId={draftId} platform={platform} />
          <SlideStrip draftId={draftId} />
          <ScriptSummary draftId={draftId} />
        </>
      ) : (
        <DraftPreview draftId={draftId} />
      )}
    </Screen>
  );
}

export function DraftEditorScreen({ route }: ScreenProps<'DraftEditor'>): ReactNode {
  const { draftId } = route.params;
  const platform = useDraftValue(draftId, (draft) => draft.platform);

  if (!platform) return <MissingDraftScreen />;
  return <DraftEditor key={draftId} draftId={draftId} platform={platform} />;
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
