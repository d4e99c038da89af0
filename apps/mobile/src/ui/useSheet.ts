import { useCallback, useRef, useState } from 'react';

export interface SheetState {
  phase: 'closed' | 'open' | 'closing';
  /** Runs `onClosed` after the closing animation. Navigate or open another sheet from there. */
  close: (onClosed?: () => void) => void;
  /** For `Sheet` only. */
  handleClosed: () => void;
}

export interface SheetController<Value> extends SheetState {
  /** The argument of the last `open` call, such as the item that a menu is for. */
  value: Value | undefined;
  open: (value: Value) => void;
}

export function useSheet<Value = void>(): SheetController<Value> {
  const [phase, setPhase] = useState<SheetState['phase']>('closed');
  const [value, setValue] = useState<Value>();
  const onClosedRef = useRef<(() => void) | undefined>(undefined);

  const open = useCallback((nextValue: Value) => {
    setValue(nextValue);
    setPhase('open');
  }, []);

  const close = useCallback((onClosed?: () => void) => {
    onClosedRef.current = onClosed;
    setPhase((currentPhase) => (currentPhase === 'open' ? 'closing' : currentPhase));
  }, []);

  const handleClosed = useCallback(() => {
    const onClosed = onClosedRef.current;
    onClosedRef.current = undefined;
    setPhase('closed');
    onClosed?.();
  }, []);

  return { phase, value, open, close, handleClosed };
}
