import { VOICE_SAMPLE_LENGTH } from '@creator-planner/core/records/voiceSample';
import { formatCount } from '@creator-planner/core/text/numberText';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useLocalSelector, useLocalValue } from '../../data/useLocalValue.ts';
import { Button } from '../../ui/Button.tsx';
import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { Note } from '../../ui/Note.tsx';
import { TextField } from '../../ui/TextField.tsx';

export const SAMPLE_INPUT: LocalValue<string> = { key: 'voiceSampleInput', defaultValue: '' };

export function SampleField(): ReactNode {
  const { localStore } = useAccount();
  const value = useLocalValue(SAMPLE_INPUT);

  return (
    <TextField
      label="New sample"
      placeholder="Paste a post that sounds like you"
      multiline
      autoCapitalize="sentences"
      lengthLimit={VOICE_SAMPLE_LENGTH.max}
      value={value}
      onChangeText={(text) => localStore.setValue(SAMPLE_INPUT, text)}
      style={[styles.input, getDirectionStyle(value)]}
    />
  );
}

/** Returns why `text` cannot be added, or null. */
function getSampleError(text: string, isFull: boolean): string | null {
  const { min, max } = VOICE_SAMPLE_LENGTH;
  const { length } = text.trim();
  if (isFull) return 'Remove a sample to add this one.';
  if (length < min) return `Use at least ${min} characters.`;
  if (length > max) return `${formatCount(length - max, 'character')} over. Shorten it to add it.`;
  return null;
}

interface AddSampleButtonProps {
  isFull: boolean;
  onAdd: (text: string) => void;
}

export function AddSampleButton({ isFull, onAdd }: AddSampleButtonProps): ReactNode {
  const { localStore } = useAccount();
  const error = useLocalSelector(SAMPLE_INPUT, (text) => getSampleError(text, isFull));

  function submitInput(): void {
    onAdd(localStore.getValue(SAMPLE_INPUT).trim());
    localStore.setValue(SAMPLE_INPUT, '');
  }

  return (
    <>
      {error !== null && <Note text={error} />}
      <Button label="Add sample" disabled={error !== null} onPress={submitInput} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96 },
});
