import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScreenHeader } from '../../ui/ScreenHeader.tsx';

/** Replaces a screen whose draft was deleted, for example on another device. */
export function MissingDraftScreen(): ReactNode {
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title="Draft" />
      <EmptyState
        icon={FileX}
        title="This draft was deleted"
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
