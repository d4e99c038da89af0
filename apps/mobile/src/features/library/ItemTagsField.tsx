import { addTags, type RejectedTag } from '@creator-planner/core/library/tags';
import {
  LIBRARY_TAG_LENGTH,
  MAX_LIBRARY_TAG_COUNT,
} from '@creator-planner/core/records/libraryItem';
import { formatNumber } from '@creator-planner/core/text/numberText';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../data/account/AccountContext.ts';
import type { LocalValue } from '../../data/account/LocalStore.ts';
import { useLocalSelector } from '../../data/useLocalValue.ts';
import { Chip, ChipGroup } from '../../ui/Chip.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/tokens.ts';

import { type ItemEditor, useItemField } from './useItemEditor.ts';

/** Text in the tag input that is not a tag yet. */
const TAG_INPUT: LocalValue<{ itemId: string | null; text: string }> = {
  key: 'libraryTagInput',
  defaultValue: { itemId: null, text: '' },
};

function describeRejection({ tag, reason }: RejectedTag): string {
  if (reason === 'tooMany') {
    return `An item can have ${MAX_LIBRARY_TAG_COUNT} tags. Remove one to add another.`;
  }
  const excessLength = formatNumber(tag.length - LIBRARY_TAG_LENGTH.max);
  return `A tag can have ${LIBRARY_TAG_LENGTH.max} characters. This one is ${excessLength} over.`;
}

export function ItemTagsField({ editor }: { editor: ItemEditor }): ReactNode {
  const itemId = editor.unsavedItem.id;
  const { localStore } = useAccount();
  const navigation = useNavigation();
  const tags = useItemField(editor, 'tags');
  const inputText = useLocalSelector(TAG_INPUT, (input) =>
    input.itemId === itemId ? input.text : '',
  );
  const [rejectedTag] = addTags(tags, inputText).rejectedTags;

  function setInputText(text: string): void {
    localStore.setValue(TAG_INPUT, { itemId, text });
  }

  /** Rejected tags stay in the input. */
  function commitTags(text: string): void {
    if (text === '') return;

    const result = addTags(tags, text);
    if (result.tags.length > tags.length) editor.changeItem({ tags: result.tags });
    setInputText(result.rejectedTags.map(({ tag }) => tag).join(', '));
  }

  // An input that is unmounted while focused receives no blur event.
  useEffect(() => navigation.addListener('beforeRemove', () => commitTags(inputText)));

  const addButton = inputText.trim() !== '' && (
    <IconButton icon={Plus} label="Add tag" variant="plain" onPress={() => commitTags(inputText)} />
  );

  return (
    <View style={styles.field}>
      <TextField
        label="Tags"
        placeholder="For example, story or launch"
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={inputText === '' ? 'blurAndSubmit' : 'submit'}
        value={inputText}
        onChangeText={(text) => (text.endsWith(',') ? commitTags(text) : setInputText(text))}
        onSubmitEditing={() => commitTags(inputText)}
        onBlur={() => commitTags(inputText)}
        accessory={addButton}
        error={rejectedTag && describeRejection(rejectedTag)}
      />
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag}
              role="button"
              label={tag}
              aria-label={`Remove tag ${tag}`}
              trailingIcon={X}
              onPress={() => editor.changeItem({ tags: tags.filter((other) => other !== tag) })}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
