import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './data/session/SessionProvider.tsx';
import { ErrorBoundary } from './features/diagnostics/ErrorBoundary.tsx';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import type { Services } from './services/services.ts';
import { ServicesContext } from './services/ServicesContext.ts';
import { ToastProvider } from './ui/ToastProvider.tsx';
import { useAppFonts } from './ui/useAppFonts.ts';

export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAppFonts();

  // The cache opens synchronously in the render that precedes this effect.
  useEffect(() => {
    if (areFontsReady) services.display.hideSplashScreen();
  }, [areFontsReady, services]);

  if (!areFontsReady) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ToastProvider>
              <ErrorBoundary diagnostics={services.diagnostics}>
                <SessionProvider>
                  <RootNavigator />
                </SessionProvider>
              </ErrorBoundary>
            </ToastProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
