import { TOPIC_LENGTH } from '@creator-planner/core/generation/topic';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../../data/account/AccountContext.ts';
import type { LocalValue } from '../../../data/account/LocalStore.ts';
import { useLocalValue } from '../../../data/useLocalValue.ts';
import { Card } from '../../../ui/Card.tsx';
import { LengthCounter } from '../../../ui/LengthCounter.tsx';
import { Section, SectionAction } from '../../../ui/SectionHeader.tsx';
import { TextInput } from '../../../ui/TextInput.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { showToast } from '../../../ui/toast.ts';
import { sizes, spacing } from '../../../ui/tokens.ts';

interface TopicFieldProps {
  definition: LocalValue<string>;
  placeholder: string;
  /** Displayed inside the frame, beside the counter. */
  badge?: ReactNode;
  /** Clears the inputs that belong to the topic. */
  onClear?: () => void;
  /** Restores them. Undo calls the function from the render in which Clear was pressed. */
  onUndoClear?: () => void;
}

/** A longer topic is set in smaller type, so that it does not push the options off the screen. */
const MAX_HEADING_LENGTH = 60;

export function TopicField({
  definition,
  placeholder,
  badge,
  onClear,
  onUndoClear,
}: TopicFieldProps): ReactNode {
  const styles = useStyles();
  const { localStore } = useAccount();
  const topic = useLocalValue(definition);
  const [isFocused, setIsFocused] = useState(false);

  function setTopic(text: string): void {
    localStore.setValue(definition, text);
  }

  function restoreTopic(): void {
    setTopic(topic);
    onUndoClear?.();
  }

  function clearTopic(): void {
    setTopic('');
    onClear?.();
    showToast({ message: 'Topic cleared', action: { label: 'Undo', onPress: restoreTopic } });
  }

  return (
    <Section
      title="Topic"
      accessory={topic !== '' && <SectionAction label="Clear" onPress={clearTopic} />}
    >
      <Card style={[styles.card, isFocused && styles.focusedCard]}>
        <TextInput
          label="Topic"
          variant={topic.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
          placeholder={placeholder}
          value={topic}
          onChangeText={setTopic}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          autoCapitalize="sentences"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.input}
        />
        <View style={styles.details}>
          <View style={styles.badge}>{badge}</View>
          <LengthCounter length={topic.trim().length} maxLength={TOPIC_LENGTH.max} />
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: spacing.md },
  focusedCard: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  input: { minHeight: sizes.touchTarget },
  // The minimum height is that of a badge, so removing one does not move the inputs below.
  details: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { flex: 1, flexDirection: 'row' },
}));
