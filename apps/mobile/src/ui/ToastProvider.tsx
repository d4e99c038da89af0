import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { hideToast } from './toast.ts';
import { SetToastClearanceContext } from './toastClearance.ts';
import { ToastMessage } from './ToastMessage.tsx';
import { spacing } from './tokens.ts';

/** Displays toasts above `children`, clear of the keyboard and of the screen's footer or tab bar. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [clearance, setClearance] = useState(0);

  // Timers stop in the background, where the process may be killed before `onEnd` would run.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') hideToast();
    });
    return () => subscription.remove();
  }, []);

  // A margin, because the library fixes its own offset at the time that a toast is shown.
  const marginBottom = Math.max(insets.bottom, keyboardHeight) + clearance + spacing.sm;
  const config: ToastConfig = {
    message: ({ props, isVisible }) => (
      <ToastMessage content={props} isVisible={isVisible} marginBottom={marginBottom} />
    ),
  };

  return (
    <SetToastClearanceContext value={setClearance}>
      {children}
      <Toast
        type="message"
        config={config}
        position="bottom"
        bottomOffset={0}
        autoHide={false}
        avoidKeyboard={false}
      />
    </SetToastClearanceContext>
  );
}
