import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';

import type { Display } from '../services/services.ts';

/** Call before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createDisplay(): Display {
  void SplashScreen.preventAutoHideAsync();

  return {
    hideSplashScreen: SplashScreen.hide,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    keepAwake() {
      void activateKeepAwakeAsync();
      return () => void deactivateKeepAwake();
    },
  };
}
