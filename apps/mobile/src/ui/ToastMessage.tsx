import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../services/ServicesContext.ts';

import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { hideToast, type ToastContent } from './toast.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 5_000;
/** A screen reader reaches a toast's action only after every other element of the screen. */
const SCREEN_READER_DURATION_MS = 30_000;

function useDurationMs({ action, isError }: ToastContent): number {
  const { display } = useServices();
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => {
    if (action) void display.isScreenReaderEnabled().then(setHasScreenReader);
  }, [display, action]);

  if (action && hasScreenReader) return SCREEN_READER_DURATION_MS;
  return action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
}

interface ToastMessageProps {
  content: ToastContent;
  isVisible: boolean;
  marginBottom: number;
}

export function ToastMessage({ content, isVisible, marginBottom }: ToastMessageProps): ReactNode {
  const styles = useStyles();
  const durationMs = useDurationMs(content);

  // The library's `onHide` is not called for a toast that another one replaces.
  useEffect(() => (isVisible ? content.onEnd : undefined), [isVisible, content]);

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [isVisible, content, durationMs]);

  function handleAction(): void {
    hideToast();
    content.action?.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, { marginBottom }, !isVisible && styles.hidden]}
    >
      {content.isError && <Icon source={CircleAlert} size={18} color="onEmphasis" />}
      <Text color="onEmphasis" style={styles.message}>
        {content.message}
      </Text>
      {content.action && (
        // Not cancelable, because the library's swipe takes over a touch that moves by 2 points.
        <Touchable cancelable={false} onPress={handleAction} style={styles.action}>
          <Text variant="bodyStrong" color="accent">
            {content.action.label}
          </Text>
        </Touchable>
      )}
    </View>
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
  hidden: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 13 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
