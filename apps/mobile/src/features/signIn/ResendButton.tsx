import { RESEND_DELAY_SECONDS } from '@creator-planner/core/api/auth';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext.ts';
import { Button } from '../../ui/Button.tsx';
import { Note } from '../../ui/Note.tsx';

/** Counts down from the time it mounts. Change its key to restart it. */
export function ResendButton({ onPress }: { onPress: () => void }): ReactNode {
  const { getTimeMs } = useServices().device;
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  // Reads the clock on each tick, because timers pause while the creator is in the mail app.
  useEffect(() => {
    const endTimeMs = getTimeMs() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((endTimeMs - getTimeMs()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [getTimeMs]);

  if (remainingSeconds > 0) return <Note text={`No e-mail? Ask again in ${remainingSeconds} s.`} />;
  return <Button label="Send a new code" variant="plain" size="small" onPress={onPress} />;
}
