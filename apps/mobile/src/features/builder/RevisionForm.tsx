import { INSTRUCTION_LENGTH, type OutputType } from '@creator-planner/core/generation/build';
import { hasValidLength } from '@creator-planner/core/text/storableText';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalValue } from '../../data/useLocalValue.ts';
import { Button } from '../../ui/Button.tsx';
import { LengthCounter } from '../../ui/LengthCounter.tsx';
import { SectionAction, SectionHeader } from '../../ui/SectionHeader.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/tokens.ts';

import { defineInstructionValue } from './builderState.ts';

interface RevisionFormProps {
  type: OutputType;
  isDisabled: boolean;
  onSubmit: () => void;
  onClose: () => void;
}

const PLACEHOLDERS: Record<OutputType, string> = {
  hook: 'Try “bolder”',
  caption: 'Try “shorter”',
  carousel: 'Try “fewer slides”',
  script: 'Try “funnier”',
};

/** Its button is inside the field, so the two stay above the keyboard together. */
export function RevisionForm({
  type,
  isDisabled,
  onSubmit,
  onClose,
}: RevisionFormProps): ReactNode {
  const { localStore } = useAccount();
  const definition = defineInstructionValue(type);
  const instruction = useLocalValue(definition);
  const isTooLong = !hasValidLength(instruction, INSTRUCTION_LENGTH);
  const canSubmit = !isDisabled && !isTooLong;

  function submitForm(): void {
    if (!canSubmit) return;
    onClose();
    onSubmit();
  }

  return (
    <View style={styles.form}>
      <SectionHeader
        title="What to change · optional"
        accessory={<SectionAction label="Cancel" onPress={onClose} />}
      />
      <TextField
        label="What to change"
        isLabelHidden
        placeholder={PLACEHOLDERS[type]}
        value={instruction}
        onChangeText={(text) => localStore.setValue(definition, text)}
        onSubmitEditing={submitForm}
        autoFocus
        returnKeyType="go"
        accessory={
          <Button
            label="Rewrite"
            icon={Sparkles}
            variant="accent"
            size="small"
            disabled={!canSubmit}
            onPress={submitForm}
          />
        }
      />
      {isTooLong && (
        <LengthCounter length={instruction.trim().length} maxLength={INSTRUCTION_LENGTH.max} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: 14 },
});
