import { MAX_SECTION_SECONDS } from '@creator-planner/core/records/draft';
import { getSpokenSeconds } from '@creator-planner/core/script/scriptTiming';
import { formatNumber } from '@creator-planner/core/text/numberText';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRecordLock } from '../../data/useRecordLock.ts';
import { Text } from '../../ui/Text.tsx';
import { TextInput } from '../../ui/TextInput.tsx';
import { createStyles } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.ts';
import { radii, sizes, spacing } from '../../ui/tokens.ts';

import { useDraftValue } from './useDraftValue.ts';
import { useUpdateDraft } from './useUpdateDraft.ts';

const INPUT_WIDTH = 60;
const INVALID_SECONDS_MESSAGE = `Enter whole seconds, up to ${formatNumber(MAX_SECTION_SECONDS)}.`;

/** A section's seconds, beside the time that its text takes to say. An empty input stores 0. */
export function SectionDuration({ draftId, index }: { draftId: string; index: number }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const section = useDraftValue(draftId, (draft) => draft.script[index]);
  const updateDraft = useUpdateDraft(draftId);
  const lockHandlers = useRecordLock('drafts', draftId);
  if (!section) return null;

  function changeSeconds(text: string): void {
    const seconds = Number(text);
    if (!/^\d*$/.test(text) || seconds > MAX_SECTION_SECONDS) {
      showToast({ message: INVALID_SECONDS_MESSAGE, isError: true });
      return;
    }

    updateDraft(({ script }) => ({
      script: script.map((item, itemIndex) => (itemIndex === index ? { ...item, seconds } : item)),
    }));
  }

  const spokenSeconds = getSpokenSeconds(section.text);

  return (
    <View style={styles.row}>
      <TextInput
        label={`Section ${index + 1} seconds`}
        variant="rowTitle"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        placeholder={String(spokenSeconds)}
        value={section.seconds === 0 ? '' : String(section.seconds)}
        onChangeText={changeSeconds}
        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
        {...lockHandlers}
      />
      <Text aria-hidden variant="chip" style={styles.unit}>
        seconds
      </Text>
      {spokenSeconds > 0 && (
        <Text variant="caption" color="textSecondary">
          {`About ${formatNumber(spokenSeconds)} s to say`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  input: {
    minHeight: sizes.touchTarget,
    textAlign: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  unit: { flexGrow: 1 },
}));
