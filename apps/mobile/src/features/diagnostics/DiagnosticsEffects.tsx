import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';

import { useProfile } from '../../data/useProfile.ts';
import type { RouteName } from '../../navigation/routes.ts';
import { useServices } from '../../services/ServicesContext.ts';

/** Mounted only once a profile exists, so nothing is sent before onboarding is confirmed. */
export function DiagnosticsEffects(): null {
  const { diagnostics } = useServices();
  const { diagnosticsOn } = useProfile();
  const navigationContainer = use(NavigationContainerRefContext);

  useEffect(() => {
    diagnostics.configure({ hasConsent: diagnosticsOn });
    return () => diagnostics.configure({ hasConsent: false });
  }, [diagnostics, diagnosticsOn]);

  useEffect(
    () =>
      navigationContainer?.addListener('state', () => {
        const screen = navigationContainer.getCurrentRoute()?.name as RouteName | undefined;
        if (screen) diagnostics.logEvent({ name: 'screen_viewed', screen });
      }),
    [diagnostics, navigationContainer],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void diagnostics.flushEvents();
    });
    return () => subscription.remove();
  }, [diagnostics]);

  return null;
}
