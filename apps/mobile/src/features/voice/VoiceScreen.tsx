import { compareStrings } from '@creator-planner/core/records/recordFields';
import { MAX_VOICE_SAMPLE_COUNT } from '@creator-planner/core/records/voiceSample';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { useAccount } from '../../data/account/AccountContext.ts';
import { useLocalSelector } from '../../data/useLocalValue.ts';
import { useRecords } from '../../data/useRecords.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { AddButton } from '../../ui/AddButton.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { showToast } from '../../ui/toast.ts';
import { spacing } from '../../ui/tokens.ts';
import { useSheet } from '../../ui/useSheet.ts';

import { PostedDraftList } from './PostedDraftList.tsx';
import { SampleCard } from './SampleCard.tsx';
import { AddSampleButton, SAMPLE_INPUT, SampleField } from './SampleInput.tsx';
import { SampleTips } from './SampleTips.tsx';
import { VoiceSummaryCard } from './VoiceSummaryCard.tsx';

export function VoiceScreen(): ReactNode {
  const { store, createId, getTimestamp } = useAccount();
  const { haptics } = useServices();
  const draftPicker = useSheet();
  const hasInput = useLocalSelector(SAMPLE_INPUT, (text) => text !== '');

  // Two devices can exceed the limit together. The server then uses the first ones in this order.
  const samples = [...useRecords('voice')].sort(
    (left, right) =>
      compareStrings(right.createdAt, left.createdAt) || compareStrings(left.id, right.id),
  );
  const isFull = samples.length >= MAX_VOICE_SAMPLE_COUNT;
  const isFieldVisible = !isFull || hasInput;

  function addSample(text: string): void {
    store.saveRecord('voice', { id: createId(), text, createdAt: getTimestamp() });
    Keyboard.dismiss();
    haptics.playFeedback('success');
    // This toast also ends a pending Undo, which could otherwise restore a sample past the limit.
    showToast({ message: 'Sample added' });
  }

  return (
    <Screen footer={hasInput && <AddSampleButton isFull={isFull} onAdd={addSample} />}>
      <ScreenHeader title="Your voice" />
      <OfflineBanner />
      <VoiceSummaryCard sampleCount={samples.length} />

      {isFieldVisible ? (
        <SampleField />
      ) : (
        <Banner
          icon={CircleCheck}
          tint="success"
          message="That’s a full set. Remove a sample to add another."
        />
      )}
      {!isFull && <AddButton label="Pick from your posted drafts" onPress={draftPicker.open} />}

      {samples.length === 0 ? (
        <SampleTips />
      ) : (
        <Section title="Your samples">
          <View style={styles.samples}>
            {samples.map((sample, index) => (
              <SampleCard key={sample.id} sample={sample} index={index} />
            ))}
          </View>
        </Section>
      )}

      <Sheet state={draftPicker} title="Posted drafts" hasList>
        <PostedDraftList
          onSelect={(text) => draftPicker.close(() => addSample(text))}
          onClose={() => draftPicker.close()}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  samples: { gap: spacing.sm },
});
