import type { ReactNode } from 'react';

import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';

/** The end of a card while its generation runs. */
export function RunningActions({
  label,
  onStop,
}: {
  label: string;
  onStop: () => void;
}): ReactNode {
  return (
    <>
      <Skeleton width="60%" />
      <ButtonRow>
        <Button label="Stop" variant="secondary" onPress={onStop} />
        <Button label={label} isLoading disabled shouldGrow />
      </ButtonRow>
    </>
  );
}
