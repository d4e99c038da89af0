import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { LabelledAction } from './Banner.tsx';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: LabelledAction;
  /** Called once, when the toast times out, is dismissed or is replaced. */
  onEnd?: () => void;
}

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 5_000;

/** Shows and announces a toast, replacing the current one. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action || content.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}
