import { act, screen, waitFor } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  signOut,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import {
  createPhone,
  launchApp,
  setAppState,
  startApp,
} from '../../../../../test/support/app/launchApp.tsx';
import { launchPlanner } from '../../../../../test/support/app/launchPlanner.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';
import { buildPostRecords } from '../../../../../test/support/scheduledPosts.ts';

const PERMISSION_HINT = 'Allow notifications in system settings to get reminders.';
const REMINDER_INSTANT = '2027-01-13T17:30:00Z';
const account = { profile: { remindersOn: true }, ...buildPostRecords() };

function waitForReminders({ notifications }, expectedInstants) {
  return waitFor(() =>
    expect(Array.from(notifications.scheduled.values(), ({ timeMs }) => timeMs)).toEqual(
      expectedInstants.map(Date.parse),
    ),
  );
}

function waitForRemindersOn(remindersOn) {
  return waitForRows('select reminders_on from profiles', [{ remindersOn }]);
}

async function launchWithReminder() {
  const app = await launchPlanner(account);
  await waitForReminders(app.services, [REMINDER_INSTANT]);
  return app;
}

function createPhoneWithoutPermission() {
  const phone = createPhone();
  phone.services.notifications.isPermissionGranted = false;
  return phone;
}

async function scheduleDraftOn(dateText) {
  await pressButton(`Add a post on ${dateText}`);
  await pressButton(/Towel workout/);
  await pressButton(/^Schedule for/);
}

describe('the offer', () => {
  const drafts = [buildDraft({ hook: 'Towel workout' })];

  test('accepting it schedules a reminder 30 minutes before the first post', async () => {
    const { services } = await launchPlanner({ drafts });
    await scheduleDraftOn('Friday 15 January');

    await pressButton('Remind me');

    await waitForReminders(services, ['2027-01-15T17:30:00Z']);
  });

  test('it is made once', async () => {
    await launchPlanner({ drafts });
    await scheduleDraftOn('Friday 15 January');

    await scheduleDraftOn('Saturday 16 January');

    expect(screen.queryByText('Remind me')).not.toBeOnTheScreen();
  });

  test('a denied permission leads to system settings', async () => {
    const { services } = await launchPlanner({ drafts, phone: createPhoneWithoutPermission() });
    await scheduleDraftOn('Friday 15 January');

    await pressButton('Remind me');
    await pressButton('Settings');

    expect(services.sharing.openSystemSettings).toHaveBeenCalled();
  });

  test('exact alarms are requested if they are not allowed', async () => {
    const { services } = await launchPlanner({ drafts });
    services.notifications.isExactAlarmAllowed = false;
    await scheduleDraftOn('Friday 15 January');

    await pressButton('Remind me');
    await pressButton('Allow');

    expect(services.notifications.isExactAlarmAllowed).toBe(true);
  });
});

describe('recomputation', () => {
  test('marking the slot posted cancels its reminder', async () => {
    const { services } = await launchWithReminder();

    await pressControl('checkbox', /^Posted/);

    await waitForReminders(services, []);
  });

  test('removing the slot cancels its reminder', async () => {
    const { services } = await launchWithReminder();

    await pressButton(/^Desk resets/);
    await pressButton('Remove');

    await waitForReminders(services, []);
  });

  test('signing out cancels the reminder', async () => {
    const { services } = await launchWithReminder();

    await openTab('Profile');
    await signOut();

    await waitForReminders(services, []);
  });

  test('moving the slot moves its reminder', async () => {
    const { services } = await launchWithReminder();

    await pressButton(/^Desk resets/);
    await pressButton('Reschedule');
    await pressControl('radio', 'Friday 15 January');
    await pressButton(/^Schedule for/);

    await waitForReminders(services, ['2027-01-15T17:30:00Z']);
  });

  test("changing the profile's time zone moves the reminder", async () => {
    const profile = { remindersOn: true, timezone: 'Asia/Tokyo' };
    const { services } = await launchPlanner({ ...account, profile });
    await waitForReminders(services, ['2027-01-13T08:30:00Z']);

    await pressButton('Switch to Lisbon');

    await waitForReminders(services, [REMINDER_INSTANT]);
  });
});

describe('permission', () => {
  test('revoking it in the background turns reminders off with the hint', async () => {
    const { services } = await launchWithReminder();

    services.notifications.isPermissionGranted = false;
    await setAppState('active');

    expect(await screen.findByText(PERMISSION_HINT)).toBeOnTheScreen();
    await waitForRemindersOn(false);
  });

  test('revoking it while the app is closed turns reminders off at the next start', async () => {
    const { phone, services } = await launchWithReminder();

    services.notifications.isPermissionGranted = false;
    await startApp(phone);

    await waitForRemindersOn(false);
  });

  test('a phone without it displays no reminder time', async () => {
    await launchApp({ ...account, phone: createPhoneWithoutPermission() });

    await openTab('Planner');

    expect(screen.getByRole('button', { name: /^Desk resets/ })).toHaveAccessibleName(/18:00$/);
  });

  test('a phone with it displays the reminder time', async () => {
    await launchWithReminder();

    expect(screen.getByText('18:00 · Reminder at 17:30')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('it opens the post from a pushed screen', async () => {
    const { services } = await launchApp(account);
    await openTab('Create');
    await pressButton(/^See all/);

    await act(() => services.notifications.tapNotification('post'));

    expect(await screen.findByRole('heading', { name: 'Desk resets' })).toBeOnTheScreen();
  });

  test('it opens the post from a cold start', async () => {
    const { phone, services } = await launchApp(account);
    await screen.unmount();

    services.notifications.tapNotification('post');
    await startApp(phone);

    expect(await screen.findByRole('heading', { name: 'Desk resets' })).toBeOnTheScreen();
  });

  test('it opens the same post a second time', async () => {
    const { services } = await launchApp(account);
    await act(() => services.notifications.tapNotification('post'));
    await pressButton('Mark as posted');

    await act(() => services.notifications.tapNotification('post'));

    expect(await screen.findByText('Mark as not posted')).toBeOnTheScreen();
  });

  test('it reports a post that has been removed since', async () => {
    const { services } = await launchApp();

    await act(() => services.notifications.tapNotification('removed'));

    expect(await screen.findByText('This post is no longer scheduled')).toBeOnTheScreen();
  });
});
