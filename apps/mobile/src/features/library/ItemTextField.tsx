import type { LibraryKind } from '@creator-planner/core/records/libraryItem';
import { formatCount } from '@creator-planner/core/text/numberText';
import { MAX_FIELD_LENGTH } from '@creator-planner/core/text/storableText';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRecordLock } from '../../data/useRecordLock.ts';
import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { Note } from '../../ui/Note.tsx';
import { TextField } from '../../ui/TextField.tsx';

import { type ItemEditor, useItemField } from './useItemEditor.ts';

const PLACEHOLDERS: Record<LibraryKind, string> = {
  hook: 'An opening line worth reusing. Put [brackets] around the parts you’ll swap.',
  framework: 'Name it on the first line, then write the steps.',
  strategy: 'Name it on the first line, then write the plan.',
  title: 'A video title. Put [brackets] around the parts you’ll swap.',
  thumbnail: 'The words on it first, then who or what we see.',
};

interface ItemTextFieldProps {
  editor: ItemEditor;
  autoFocus: boolean;
}

export function ItemTextField({ editor, autoFocus }: ItemTextFieldProps): ReactNode {
  const kind = useItemField(editor, 'kind');
  const value = useItemField(editor, 'text');
  const focusHandlers = useRecordLock('library', editor.unsavedItem.id);

  return (
    <TextField
      label="Text"
      placeholder={PLACEHOLDERS[kind]}
      multiline
      autoFocus={autoFocus}
      autoCapitalize="sentences"
      value={value}
      onChangeText={(text) => editor.changeItem({ text })}
      style={[styles.input, getDirectionStyle(value)]}
      {...focusHandlers}
    />
  );
}

/** For the footer, because both ends of an overlong field are usually off screen. */
export function ExcessLengthNote({ editor }: { editor: ItemEditor }): ReactNode {
  const excessLength = useItemField(editor, 'text').length - MAX_FIELD_LENGTH;
  if (excessLength <= 0) return null;

  return (
    <Note
      color="danger"
      text={`${formatCount(excessLength, 'character')} over. Shorten it to sync.`}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
