import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';

import { useSessionController } from '../../data/session/SessionContext.ts';
import { useProfile } from '../../data/useProfile.ts';
import type { RouteName } from '../../navigation/routes.ts';
import { useServices } from '../../services/ServicesContext.ts';

/** Mounted only once a profile exists, so nothing is sent before onboarding is confirmed. */
export function DiagnosticsEffects(): null {
  const { diagnostics } = useServices();
  const { diagnosticsOn } = useProfile();
  const session = useSessionController();
  const navigationContainer = use(NavigationContainerRefContext);

  useEffect(() => {
    diagnostics.configure({ hasConsent: diagnosticsOn });
  }, [diagnostics, diagnosticsOn]);

  // Consent ends with the session. An unmount after a render error keeps it, for the error's report.
  useEffect(
    () =>
      session.state.subscribe(({ status }) => {
        if (status !== 'signedIn') diagnostics.configure({ hasConsent: false });
      }),
    [diagnostics, session],
  );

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
