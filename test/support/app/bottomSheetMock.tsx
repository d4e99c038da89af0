import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';

// The real sheet opens and closes on layout events, which Jest does not produce, and the library's
// own mock never calls `onDismiss`. The browser tests run the real sheet.

export function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}

export const BottomSheetModalProvider = PortalProvider;

export const BottomSheetScrollView = ScrollView;

export function useBottomSheetScrollableCreator() {
  return undefined;
}
