import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useSessionState } from '../data/session/SessionContext.ts';
import { OrphanedCacheScreen } from '../features/signIn/OrphanedCacheScreen.tsx';
import { SignInCodeScreen } from '../features/signIn/SignInCodeScreen.tsx';
import { SignInScreen } from '../features/signIn/SignInScreen.tsx';
import { SheetProvider } from '../ui/Sheet.tsx';
import { useColors, useIsDarkMode } from '../ui/theme.ts';

import { AccountNavigator } from './AccountNavigator.tsx';
import { NO_HEADER_OPTIONS, PUSHED_SCREEN_OPTIONS, Stack } from './stack.tsx';

function useNavigationTheme(): Theme {
  const { background, text, border, danger } = useColors();
  const dark = useIsDarkMode();

  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: { background, card: background, primary: text, text, border, notification: danger },
    }),
    [dark, background, text, border, danger],
  );
}

function SignInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={PUSHED_SCREEN_OPTIONS}>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ ...NO_HEADER_OPTIONS, title: 'Sign in' }}
      />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} options={{ title: '' }} />
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const session = useSessionState();

  if (session.status === 'orphanedCache') {
    return <OrphanedCacheScreen onDecide={session.completeSignIn} />;
  }

  return (
    <NavigationContainer theme={theme}>
      <SheetProvider>
        {session.status === 'signedIn' ? <AccountNavigator /> : <SignInNavigator />}
      </SheetProvider>
    </NavigationContainer>
  );
}
