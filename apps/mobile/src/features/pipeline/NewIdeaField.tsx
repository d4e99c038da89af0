import { IDEA_LENGTH } from '@creator-planner/core/records/idea';
import { hasValidLength } from '@creator-planner/core/text/storableText';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { LengthCounter } from '../../ui/LengthCounter.tsx';
import { TextInput } from '../../ui/TextInput.tsx';
import { createStyles } from '../../ui/theme.ts';
import { sizes, spacing } from '../../ui/tokens.ts';

export const NEW_IDEA_TEXT: LocalValue<string> = { key: 'newIdeaText', defaultValue: '' };
const COUNTER_THRESHOLD_LENGTH = 0.9 * IDEA_LENGTH.max;

export function NewIdeaField({ onAdded }: { onAdded: () => void }): ReactNode {
  const styles = useStyles();
  const { store, localStore, createId, getTimestamp } = useAccount();
  const text = useLocalValue(NEW_IDEA_TEXT);
  const rawText = text.trim();

  function addIdea(): void {
    store.saveRecord('ideas', {
      id: createId(),
      rawText,
      stage: 'raw',
      title: null,
      angle: null,
      outline: [],
      suggestedPlatform: null,
      draftId: null,
      isConflictCopy: false,
      createdAt: getTimestamp(),
    });
    localStore.setValue(NEW_IDEA_TEXT, '');
    onAdded();
  }

  return (
    <>
      {rawText.length >= COUNTER_THRESHOLD_LENGTH && (
        <LengthCounter length={rawText.length} maxLength={IDEA_LENGTH.max} />
      )}
      <View style={styles.row}>
        <TextInput
          label="New idea"
          placeholder="Jot down an idea…"
          value={text}
          onChangeText={(nextText) => localStore.setValue(NEW_IDEA_TEXT, nextText)}
          multiline
          scrollEnabled
          autoCapitalize="sentences"
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label="Add idea"
          variant="accent"
          disabled={!hasValidLength(text, IDEA_LENGTH)}
          onPress={addIdea}
        />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.control,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: 13,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
