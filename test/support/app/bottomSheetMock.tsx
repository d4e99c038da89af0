import { useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

// The real sheet opens and closes on layout events, which Jest does not produce, and the library's
// own mock never calls `onDismiss`. The browser tests run the real sheet.

export function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  return children;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export const BottomSheetScrollView = ScrollView;

export function useBottomSheetScrollableCreator() {
  return undefined;
}
