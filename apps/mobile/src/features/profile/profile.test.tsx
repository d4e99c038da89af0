import { screen } from '@testing-library/react-native';
import { IANAZone } from 'luxon';

import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { isSwitchOn, setSwitch } from '../../../../../test/support/app/switches.ts';

import timeZoneCountries from './timeZones.json';

const SAVED_PROFILE_LABEL = 'Edit profile, home fitness, Instagram, TikTok, 4 posts a week';

async function openProfile(records) {
  const app = await launchApp(records);
  await openTab('Profile');
  return app;
}

describe('Edit profile', () => {
  async function openForm() {
    const app = await openProfile();
    await pressButton(/^Edit profile/);
    return app;
  }

  test('Save stores the niche, platforms and target', async () => {
    await openForm();

    await enterText('Your niche', ' vegan baking ');
    await pressControl('checkbox', 'TikTok');
    await pressButton('More posts');
    await pressButton('Save');

    await screen.findByText('Vegan baking');
    await waitForRows('select niche, platforms::text[], weekly_target from profiles', [
      { niche: 'vegan baking', platforms: ['instagram'], weeklyTarget: 5 },
    ]);
  });

  test('an overlong niche disables Save and says why', async () => {
    await openForm();

    await enterText('Your niche', 'a'.repeat(61));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Shorten it to 60 characters.')).toBeOnTheScreen();
  });

  test('an empty platform list disables Save and says why', async () => {
    await openForm();

    await pressControl('checkbox', 'Instagram');
    await pressControl('checkbox', 'TikTok');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Pick at least one platform.')).toBeOnTheScreen();
  });

  test('unsaved changes are discarded only after a confirmation', async () => {
    await openForm();
    await enterText('Your niche', 'x');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(await screen.findByRole('button', { name: SAVED_PROFILE_LABEL })).toBeOnTheScreen();
  });

  test('a reverted change closes without a confirmation', async () => {
    await openForm();
    await pressControl('checkbox', 'Instagram');
    await pressControl('checkbox', 'Instagram');

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: SAVED_PROFILE_LABEL })).toBeOnTheScreen();
  });

  test('an invalid niche survives a restart without entering the profile', async () => {
    const { phone } = await openForm();
    await enterText('Your niche', 'x');

    await startApp(phone);
    await openTab('Profile');
    await pressButton(SAVED_PROFILE_LABEL);

    expect(screen.getByLabelText('Your niche')).toHaveDisplayValue('x');
  });
});

describe('Time zone', () => {
  async function openTimeZones(deviceTimeZone = 'Europe/Lisbon') {
    const { phone } = await openProfile();
    phone.timeZone = deviceTimeZone;
    await pressButton('Time zone, Lisbon');
  }

  test('the phone’s zone is listed first, even under an alias', async () => {
    await openTimeZones('Asia/Calcutta');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Calcutta, 15:30');
  });

  test('a zone that Intl rejects is not offered', async () => {
    await openTimeZones('Mars/Olympus');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Lisbon, 10:00');
  });

  test('a zone found by its city is stored', async () => {
    await openTimeZones();

    await enterText('Search city or country', 'São Paulo');
    await pressControl('radio', 'Sao Paulo, 07:00');

    await waitForRows('select timezone from profiles', [{ timezone: 'America/Sao_Paulo' }]);
  });

  test('a zone is found by its country', async () => {
    await openTimeZones();

    await enterText('Search city or country', 'japan');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Tokyo, 19:00');
  });

  test('every name in the data file is an IANA time zone', () => {
    const names = Object.keys(timeZoneCountries);

    expect(names.filter((name) => !IANAZone.isValidZone(name))).toEqual([]);
  });
});

describe('switches', () => {
  test.each([true, false])('setting reminders to %s is stored', async (remindersOn) => {
    await openProfile({ profile: { remindersOn: !remindersOn } });

    await setSwitch('Reminders', remindersOn);

    await waitForRows('select reminders_on from profiles', [{ remindersOn }]);
  });

  test('denied permission reverts the reminders switch and shows the hint', async () => {
    const { services } = await openProfile();
    services.notifications.isPermissionGranted = false;

    await setSwitch('Reminders', true);

    expect(await screen.findByText(/Allow notifications in system settings/)).toBeOnTheScreen();
    expect(isSwitchOn('Reminders')).toBe(false);
  });

  test('consent to diagnostics is stored', async () => {
    await openProfile();

    await setSwitch('Anonymous diagnostics', true);

    await waitForRows('select diagnostics_on from profiles', [{ diagnosticsOn: true }]);
  });
});
