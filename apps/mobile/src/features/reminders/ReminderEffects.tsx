import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useAccount } from '../../data/account/AccountContext.ts';
import { useServices } from '../../services/ServicesContext.ts';

import { startReminderUpdates } from './startReminderUpdates.ts';

/** It subscribes to the store outside React, so an edit never re-renders it. */
export function ReminderEffects(): null {
  const services = useServices();
  const account = useAccount();
  const navigationContainer = use(NavigationContainerRefContext);

  useEffect(() => startReminderUpdates(services, account), [services, account]);

  useEffect(
    () =>
      services.notifications.subscribeToTaps((postDraftId) => {
        const date = account.store.getRecord('slots', postDraftId)?.date;
        navigationContainer?.navigate(
          'Tabs',
          { screen: 'Planner', params: { date, postDraftId } },
          { pop: true },
        );
      }),
    [services, account, navigationContainer],
  );

  return null;
}
