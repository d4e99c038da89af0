import {
  OUTPUT_TYPES,
  type OutputType,
  type Tone,
  TONES,
} from '@creator-planner/core/generation/build';
import { toggleOption } from '@creator-planner/core/generation/toggleOption';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout.ts';

import { TONE_NAMES } from './builderState.ts';
import type { BuilderOptions } from './useBuilderOptions.ts';

export function OutputTypePicker({ outputTypes, updateOptions }: BuilderOptions): ReactNode {
  const isCompact = useIsCompactLayout();

  function toggleType(type: OutputType): void {
    updateOptions({ outputTypes: toggleOption(OUTPUT_TYPES, outputTypes, type) });
  }

  return (
    <Section title="What to write">
      <ChipGroup>
        {OUTPUT_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={capitalizeText(type)}
            isSelected={outputTypes.includes(type)}
            onPress={() => toggleType(type)}
            style={[styles.typeChip, isCompact && styles.compactChip]}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function TonePicker({
  tone: selectedTone,
  hasVoiceSamples,
  updateOptions,
}: BuilderOptions): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();

  function selectTone(tone: Tone): void {
    if (tone !== 'my_voice') {
      updateOptions({ shouldUseOwnVoice: false, presetTone: tone });
      return;
    }

    updateOptions({ shouldUseOwnVoice: true });
    if (!hasVoiceSamples) navigation.navigate('Voice');
  }

  return (
    <Section title="Tone">
      <ChipGroup>
        {TONES.map((tone) => {
          const isMissingSamples = tone === 'my_voice' && !hasVoiceSamples;
          return (
            <Chip
              key={tone}
              label={TONE_NAMES[tone]}
              accessibilityHint={isMissingSamples ? 'Asks for a sample of your writing' : undefined}
              isSelected={tone === selectedTone}
              onPress={() => selectTone(tone)}
              style={[styles.toneChip, isCompact && styles.compactChip]}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  typeChip: { flexGrow: 1 },
  compactChip: { flexBasis: '45%' },
  toneChip: { flexGrow: 1, flexBasis: '30%' },
});
