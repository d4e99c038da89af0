import { editOutlineText, editRawText } from '@creator-planner/core/pipeline/ideaEdits';
import { type Idea, IDEA_LENGTH } from '@creator-planner/core/records/idea';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useRecordLock } from '../../data/useRecordLock.ts';
import { useStoreValue } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Note } from '../../ui/Note.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';
import { TextField } from '../../ui/TextField.tsx';

interface FieldDefinition {
  label: string;
  lengthLimit?: number;
  getText: (idea: Idea) => string | null;
  getChanges: (idea: Idea, text: string) => Partial<Idea>;
}

const RAW_TEXT_FIELD: FieldDefinition = {
  label: 'Your note',
  lengthLimit: IDEA_LENGTH.max,
  getText: (idea) => idea.rawText,
  getChanges: editRawText,
};

const STRUCTURE_FIELDS: FieldDefinition[] = [
  { label: 'Title', getText: (idea) => idea.title, getChanges: (_idea, title) => ({ title }) },
  { label: 'Angle', getText: (idea) => idea.angle, getChanges: (_idea, angle) => ({ angle }) },
  {
    label: 'Outline, one point a line',
    getText: (idea) => idea.outline.join('\n'),
    getChanges: (_idea, text) => editOutlineText(text),
  },
];

function IdeaField({
  ideaId,
  getText,
  getChanges,
  ...props
}: FieldDefinition & { ideaId: string }): ReactNode {
  const { store } = useAccount();
  const lockHandlers = useRecordLock('ideas', ideaId);
  const text = useStoreValue(() => {
    const idea = store.getRecord('ideas', ideaId);
    return idea && getText(idea);
  });

  function changeText(nextText: string): void {
    const idea = store.getRecord('ideas', ideaId);
    if (idea) store.updateRecord('ideas', ideaId, getChanges(idea, nextText));
  }

  return (
    <TextField
      {...props}
      {...lockHandlers}
      value={text ?? ''}
      onChangeText={changeText}
      multiline
      autoCapitalize="sentences"
    />
  );
}

export function IdeaEditorScreen({ navigation, route }: ScreenProps<'IdeaEditor'>): ReactNode {
  const { ideaId } = route.params;
  const stage = useStoreValue((store) => store.getRecord('ideas', ideaId)?.stage);

  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <ScreenHeader title="Idea" />
      {stage ? (
        <IdeaField ideaId={ideaId} {...RAW_TEXT_FIELD} />
      ) : (
        <EmptyState icon={Lightbulb} title="This idea was deleted" />
      )}

      {stage === 'structured' && (
        <>
          <Note icon={Info} text="Changing your note moves the idea back to Raw." />
          {STRUCTURE_FIELDS.map((field) => (
            <IdeaField key={field.label} ideaId={ideaId} {...field} />
          ))}
        </>
      )}
    </Screen>
  );
}
