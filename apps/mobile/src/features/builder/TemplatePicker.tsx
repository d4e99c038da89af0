import { formatNumber } from '@creator-planner/core/text/numberText';
import { truncateText } from '@creator-planner/core/text/storableText';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LibraryPicker } from '../../components/library/LibraryPicker.tsx';
import { AddButton } from '../../ui/AddButton.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { TemplateText } from '../../ui/TemplateText.tsx';
import { Text } from '../../ui/Text.tsx';
import { radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useSheet } from '../../ui/useSheet.ts';

import { type BuilderOptions, MAX_TEMPLATE_LENGTH } from './useBuilderOptions.ts';

/** Picks the Library hook or framework for the post to follow. */
export function TemplatePicker({ template, updateOptions }: BuilderOptions): ReactNode {
  const picker = useSheet();

  return (
    <Section title={template ? 'From your Library' : 'From your Library · optional'}>
      {template ? (
        <Card variant="rows" style={styles.card}>
          <Touchable accessibilityHint="Picks another" onPress={picker.open} style={styles.texts}>
            <TemplateText
              text={truncateText(template.text, MAX_TEMPLATE_LENGTH)}
              variant="menuItem"
              numberOfLines={2}
            />
            {template.text.length > MAX_TEMPLATE_LENGTH && (
              <Text variant="caption" color="textSecondary">
                {`Only the first ${formatNumber(MAX_TEMPLATE_LENGTH)} characters are used.`}
              </Text>
            )}
          </Touchable>
          <IconButton
            icon={X}
            label="Stop following this"
            variant="plain"
            onPress={() => updateOptions({ templateId: null })}
          />
        </Card>
      ) : (
        <AddButton label="Follow a hook or framework" onPress={picker.open} />
      )}

      <LibraryPicker
        state={picker}
        title="Follow a hook or framework"
        kinds={['hook', 'framework']}
        onSelect={({ id }) => updateOptions({ templateId: id })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  texts: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingLeft: spacing.lg },
});
