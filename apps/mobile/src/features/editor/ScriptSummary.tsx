import { getSectionLabel } from '@creator-planner/core/script/getSectionLabel';
import { formatDuration, getScriptSeconds } from '@creator-planner/core/script/scriptDuration';
import { getSectionStartOffsets } from '@creator-planner/core/script/scriptTiming';
import { formatCount } from '@creator-planner/core/text/numberText';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../../ui/AddButton.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { ListRow, RowGroup } from '../../ui/ListRow.tsx';
import { Section, SectionAction } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

import { appendBlankItem, SECTION_LIST } from './itemLists.ts';
import { useDraftValue } from './useDraftValue.ts';
import { useUpdateDraft } from './useUpdateDraft.ts';

const MAX_VISIBLE_SECTION_COUNT = 5;

export function ScriptSummary({ draftId }: { draftId: string }): ReactNode {
  const navigation = useNavigation();
  const script = useDraftValue(draftId, (draft) => draft.script) ?? [];
  const updateDraft = useUpdateDraft(draftId);

  function openScript(sectionIndex?: number): void {
    navigation.navigate('ScriptEditor', { draftId, sectionIndex });
  }

  function startScript(): void {
    updateDraft((draft) => appendBlankItem(draft, SECTION_LIST));
    openScript(0);
  }

  if (script.length === 0) return <AddButton label="Add a video script" onPress={startScript} />;

  const startOffsets = getSectionStartOffsets(script);
  const totalSeconds = getScriptSeconds(script);
  const hiddenCount = script.length - MAX_VISIBLE_SECTION_COUNT;
  const teleprompterAction = (
    <SectionAction
      label="Teleprompter"
      onPress={() => navigation.navigate('Teleprompter', { draftId })}
    />
  );

  return (
    <Section title={`Script · ${formatDuration(totalSeconds)}`} accessory={teleprompterAction}>
      <RowGroup>
        {script.slice(0, MAX_VISIBLE_SECTION_COUNT).map((section, index) => (
          <Touchable key={index} onPress={() => openScript(index)} style={styles.row}>
            <View style={styles.offset}>
              <Badge label={formatDuration(startOffsets[index] ?? 0)} />
            </View>
            <View style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={1}>
                {getSectionLabel(section, index)}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {section.text.trim() || 'Nothing to say yet'}
              </Text>
            </View>
          </Touchable>
        ))}
        {hiddenCount > 0 && (
          <ListRow label={formatCount(hiddenCount, 'more section')} onPress={() => openScript()} />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  offset: { minWidth: 46, alignItems: 'flex-start' },
  texts: { flex: 1 },
});
