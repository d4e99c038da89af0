import { act, screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { createPhone, setAppState, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { launchPlanner } from '../../../../../test/support/app/launchPlanner.ts';
import { buildDraft, buildSlot } from '../../../../../test/support/builders.ts';
import { buildPostRecords } from '../../../../../test/support/scheduledPosts.ts';

describe('week', () => {
  test('the week runs from Monday to Sunday', async () => {
    await launchPlanner();

    expect(screen.getByText('11 – 17 January')).toBeOnTheScreen();
  });

  test("on foreground the week follows today in the profile's time zone", async () => {
    const { phone } = await launchPlanner({ profile: { timezone: 'Asia/Tokyo' } });

    // Sunday 16:00 on the phone is Monday 01:00 in Tokyo.
    phone.advanceTime({ days: 5, hours: 6 });
    await setAppState('active');

    expect(screen.getByText('18 – 24 January')).toBeOnTheScreen();
  });

  test('the progress counts the displayed week', async () => {
    await launchPlanner(buildPostRecords({ slot: { date: '2027-01-18' } }));
    expect(screen.getByText('0/4')).toBeOnTheScreen();

    await pressButton('Next week');

    expect(screen.getByText('1/4')).toBeOnTheScreen();
  });

  test('the progress can exceed the target', async () => {
    const drafts = [buildDraft(), buildDraft()];
    const slots = drafts.map((draft) => buildSlot({ draftId: draft.id }));

    await launchPlanner({ profile: { weeklyTarget: 1 }, drafts, slots });

    expect(screen.getByText('2/1')).toBeOnTheScreen();
  });

  test('"Back to today" returns from an earlier week', async () => {
    await launchPlanner();
    await pressButton('Previous week');
    expect(screen.getByText('4 – 10 January')).toBeOnTheScreen();

    await pressButton('Back to today');

    expect(screen.getByText('11 – 17 January')).toBeOnTheScreen();
  });

  test('a 12-hour device displays 12-hour times', async () => {
    const phone = Object.assign(createPhone(), { uses24HourClock: false });

    await launchPlanner({ phone, ...buildPostRecords({ slot: { time: '18:00' } }) });

    expect(screen.getByText('6:00 PM')).toBeOnTheScreen();
  });

  test('a scheduled draft over its limit is flagged', async () => {
    await launchPlanner(
      buildPostRecords({ draft: { hook: '', body: 'a'.repeat(2_201), cta: '' } }),
    );

    expect(screen.getByText('Text is 1 character too long for Instagram')).toBeOnTheScreen();
  });

  test('unmarking a posted slot returns the draft to scheduled', async () => {
    await launchPlanner(buildPostRecords({ slot: { posted: true } }));

    await pressControl('checkbox', /^Posted/);

    await waitForRows('select status from drafts', [{ status: 'scheduled' }]);
  });

  test('a slot marked posted offline syncs on reconnect', async () => {
    const { phone } = await launchPlanner(buildPostRecords());
    await act(() => phone.setConnected(false));
    expect(screen.getByText('Offline')).toBeOnTheScreen();

    await pressControl('checkbox', /^Posted/);
    await act(() => phone.setConnected(true));

    await waitForRows('select status from drafts', [{ status: 'posted' }]);
  });
});

describe('month', () => {
  test('selecting a day lists its posts', async () => {
    await launchPlanner(buildPostRecords({ slot: { date: '2027-01-28' } }));
    await openTab('Month');

    await pressControl('radio', 'Thursday 28 January, 1 post');

    expect(screen.getByText('Desk resets')).toBeOnTheScreen();
  });

  test('the next month displays its post count', async () => {
    await launchPlanner(buildPostRecords({ slot: { date: '2027-02-28' } }));
    await openTab('Month');

    await pressButton('Next month');

    expect(screen.getByText('1 post in February')).toBeOnTheScreen();
  });

  test('the week view opens on the selected day', async () => {
    await launchPlanner();
    await openTab('Month');
    await pressControl('radio', /^Thursday 28 January/);

    await openTab('Week');

    expect(screen.getByText('25 – 31 January')).toBeOnTheScreen();
  });
});

describe('time zone offer', () => {
  test("accepting stores the device's time zone", async () => {
    await launchPlanner({ profile: { timezone: 'Asia/Tokyo' } });

    await pressButton('Switch to Lisbon');

    await waitForRows('select timezone from profiles', [{ timezone: 'Europe/Lisbon' }]);
  });

  test('a change of zone in the background is noticed on foreground', async () => {
    const { phone } = await launchPlanner();

    phone.timeZone = 'America/New_York';
    phone.advanceTime({ hours: 8 });
    await setAppState('active');

    expect(screen.getByText('Your phone is on New York time')).toBeOnTheScreen();
  });

  test('a declined offer stays hidden after a restart', async () => {
    const { phone } = await launchPlanner({ profile: { timezone: 'Asia/Tokyo' } });
    await pressButton('Not now');

    await startApp(phone);
    await openTab('Planner');

    expect(screen.queryByText(/^Your phone is on/)).not.toBeOnTheScreen();
  });

  test("an alias of the profile's zone causes no offer", async () => {
    const phone = Object.assign(createPhone(), { timeZone: 'Asia/Calcutta' });

    await launchPlanner({ phone, profile: { timezone: 'Asia/Kolkata' } });

    expect(screen.queryByText(/^Your phone is on/)).not.toBeOnTheScreen();
  });
});
