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

/** Shows and announces a toast, replacing the current one. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ props: content });
}

export function hideToast(): void {
  Toast.hide();
}
