import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { createFakePhone } from '../../../../../test/support/app/fakePhone.tsx';
import { buildDraft, buildProfile, buildSlot } from '../../../../../test/support/builders.ts';
import { createMemoryStorage } from '../../../../../test/support/memoryStorage.ts';
import { AccountContext } from '../../data/account/AccountContext.ts';
import { openAccount } from '../../data/account/openAccount.ts';
import { ServicesContext } from '../../services/ServicesContext.ts';

import { ReminderEffects } from './ReminderEffects.tsx';

const NATIVE_CALL_DURATION_MS = 100;

let phone;
let notifications;
let account;
let store;
let handleRender;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createFakePhone('');
  notifications = phone.services.notifications;
  account = openAccount(phone.services, { session: {}, storage: createMemoryStorage() });
  store = account.store;
  handleRender = jest.fn();

  store.saveRecord('profile', buildProfile({ remindersOn: true }));
  for (const id of ['first', 'second']) {
    store.saveRecord('drafts', buildDraft({ id }));
    store.saveRecord('slots', buildSlot({ draftId: id }));
  }

  jest.spyOn(notifications, 'scheduleNotification').mockImplementation(async (notification) => {
    await new Promise((resolve) => setTimeout(resolve, NATIVE_CALL_DURATION_MS));
    notifications.scheduled.set(notification.id, notification);
  });
});

afterEach(() => jest.useRealTimers());

function runTimers() {
  return act(() => jest.runAllTimersAsync());
}

function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
}

function renderEffects() {
  return render(
    <ServicesContext value={phone.services}>
      <AccountContext value={account}>
        <Profiler id="reminders" onRender={handleRender}>
          <ReminderEffects />
        </Profiler>
      </AccountContext>
    </ServicesContext>,
  );
}

async function completeFirstRun() {
  await renderEffects();
  await runTimers();
  notifications.scheduleNotification.mockClear();
}

function listRescheduledIds() {
  return notifications.scheduleNotification.mock.calls.map(([{ id }]) => id);
}

test('a keystroke does not re-render the component', async () => {
  await completeFirstRun();

  await act(() => store.updateRecord('drafts', 'first', { hook: 'N' }));

  expect(handleRender).toHaveBeenCalledTimes(1);
});

test('a series of keystrokes in the title reschedules once', async () => {
  await completeFirstRun();

  for (const hook of ['N', 'Ne', 'New']) {
    store.updateRecord('drafts', 'first', { hook });
    await jest.advanceTimersByTimeAsync(1_000);
  }
  await runTimers();

  expect(notifications.scheduleNotification.mock.calls).toMatchObject([[{ body: 'New' }]]);
});

test('entering the background applies a debounced change at once', async () => {
  await completeFirstRun();
  store.updateRecord('drafts', 'first', { hook: 'New' });

  emitAppState('background');
  await jest.advanceTimersByTimeAsync(NATIVE_CALL_DURATION_MS);

  expect(notifications.scheduled.get('first').body).toBe('New');
});

test('only the changed slot is rescheduled', async () => {
  await completeFirstRun();

  store.updateRecord('slots', 'second', { time: '20:00' });
  await runTimers();

  expect(listRescheduledIds()).toEqual(['second']);
});

test('a slot deleted while its reminder is being scheduled leaves no reminder', async () => {
  await renderEffects();

  store.deleteRecord('slots', 'first');
  await runTimers();

  expect(await notifications.listScheduledIds()).toEqual(['second']);
});

test('a hidden draft has no reminder', async () => {
  await completeFirstRun();

  store.hideRecord('drafts', 'first');
  await runTimers();

  expect(await notifications.listScheduledIds()).toEqual(['second']);
});

test('turning reminders off cancels all of them', async () => {
  await completeFirstRun();

  store.updateRecord('profile', 'profile', { remindersOn: false });
  await runTimers();

  expect(await notifications.listScheduledIds()).toEqual([]);
});

test('a sign-out during a run leaves no reminder', async () => {
  await renderEffects();

  await notifications.clearNotifications();
  await screen.unmount();
  await runTimers();

  expect(await notifications.listScheduledIds()).toEqual([]);
});

test('a rejected reminder does not block the next one', async () => {
  notifications.scheduleNotification.mockRejectedValueOnce(new Error('timeMs is in the past'));

  await completeFirstRun();

  expect(await notifications.listScheduledIds()).toEqual(['second']);
});

test('a changed clock format is applied on foreground', async () => {
  await completeFirstRun();

  phone.uses24HourClock = false;
  emitAppState('active');
  await runTimers();

  expect(notifications.scheduled.get('first').title).toBe('Post on Instagram at 6:00 PM');
});

test('allowing exact alarms reschedules every reminder on foreground', async () => {
  notifications.isExactAlarmAllowed = false;
  await completeFirstRun();

  notifications.isExactAlarmAllowed = true;
  emitAppState('active');
  await runTimers();

  expect(listRescheduledIds()).toEqual(['first', 'second']);
});

describe('on a second phone that refuses permission', () => {
  beforeEach(async () => {
    notifications.isPermissionGranted = false;
    jest.spyOn(notifications, 'requestPermission');
    await completeFirstRun();
  });

  test('the synced setting stays on for the first phone', () => {
    expect(store.getRecord('profile', 'profile').remindersOn).toBe(true);
  });

  test('permission is requested only once', async () => {
    emitAppState('active');
    await runTimers();

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('granting it later in system settings schedules the reminders', async () => {
    notifications.isPermissionGranted = true;
    emitAppState('active');
    await runTimers();

    expect(await notifications.listScheduledIds()).toEqual(['first', 'second']);
  });
});
