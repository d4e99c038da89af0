import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { MissingDraftScreen } from '../../components/drafts/MissingDraftScreen.tsx';
import { useRecord } from '../../data/useRecords.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';

import { Teleprompter } from './Teleprompter.tsx';

export function TeleprompterScreen({ route, navigation }: ScreenProps<'Teleprompter'>): ReactNode {
  const { draftId } = route.params;
  const draft = useRecord('drafts', draftId);

  if (!draft) return <MissingDraftScreen />;
  if (draft.script.some(({ text }) => text.trim() !== ''))
    return <Teleprompter script={draft.script} />;

  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon={ScrollText}
        title="Nothing to read yet"
        message="Write what you’ll say, and it scrolls here while you film."
        action={{
          label: 'Write the script',
          onPress: () => navigation.popTo('ScriptEditor', { draftId }),
        }}
        secondaryAction={{ label: 'Close', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
