import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { IconButtonProps } from '../ui/IconButton.tsx';
import { HeaderButton, HeaderTitle } from '../ui/ScreenHeader.tsx';

import type { StackParamList } from './routes.ts';

export const Stack = createNativeStackNavigator<StackParamList>();

function BackButton(props: IconButtonProps): ReactNode {
  const navigation = useNavigation();
  return <HeaderButton {...props} onPress={navigation.goBack} />;
}

export const NO_HEADER_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** For a screen with drags of its own, which the full-screen back gesture of iOS would take. */
export const EDGE_BACK_GESTURE_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
};

export const PUSHED_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitle: ({ children }) => <HeaderTitle title={children} />,
  ...Platform.select<NativeStackNavigationOptions>({
    ios: { headerBackButtonDisplayMode: 'minimal' },
    default: {
      headerBackVisible: false,
      headerLeft: () => <BackButton icon={ChevronLeft} label="Back" />,
    },
  }),
};

// These stay cards of the stack, because a natively presented modal would cover sheets and toasts.
export const MODAL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  ...EDGE_BACK_GESTURE_OPTIONS,
  headerBackVisible: false,
  headerLeft: () => <BackButton icon={X} label="Close" />,
};
