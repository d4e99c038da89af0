import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';

interface OrphanedCacheScreenProps {
  onDecide: (decision: { shouldKeepCache: boolean }) => void;
}

export function OrphanedCacheScreen({ onDecide }: OrphanedCacheScreenProps): ReactNode {
  const footer = (
    <>
      <Button label="Keep my work" onPress={() => onDecide({ shouldKeepCache: true })} />
      <Button
        label="Erase it and start fresh"
        variant="danger"
        onPress={() => onDecide({ shouldKeepCache: false })}
      />
    </>
  );

  return (
    <Screen hasHeader={false} footer={footer}>
      <EmptyState
        icon={Smartphone}
        title="This phone has your earlier work"
        message="Your drafts, ideas and Library are no longer in your account. This phone has the only copy."
      />
    </Screen>
  );
}
