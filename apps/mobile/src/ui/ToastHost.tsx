import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { AppState, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import type { ToastContent } from './toast.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

/** Clears the tab bar, or a footer with one row of buttons. */
const BOTTOM_OFFSET = 80;

function ToastMessage({ props: content, isVisible }: ToastConfigParams<ToastContent>): ReactNode {
  const styles = useStyles();

  // The library's `onHide` is not called for a toast that another one replaces.
  useEffect(() => (isVisible ? content.onEnd : undefined), [isVisible, content]);

  function handleAction(): void {
    Toast.hide();
    content.action?.onPress();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      {content.isError && <Icon source={CircleAlert} size={18} color="onEmphasis" />}
      <Text color="onEmphasis" style={styles.message}>
        {content.message}
      </Text>
      {content.action && (
        <Touchable disabled={!isVisible} onPress={handleAction} style={styles.action}>
          <Text variant="bodyStrong" color="accent">
            {content.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  // Timers stop in the background, where the process may be killed before `onEnd` would run.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') Toast.hide();
    });
    return () => subscription.remove();
  }, []);

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.onEmphasisMuted,
    backgroundColor: colors.surfaceEmphasis,
  },
  message: { flex: 1, paddingVertical: 13 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
