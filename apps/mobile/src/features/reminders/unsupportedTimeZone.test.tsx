import { screen, waitFor } from '@testing-library/react-native';

import { launchPlanner } from '../../../../../test/support/app/launchPlanner.ts';
import { buildPostRecords } from '../../../../../test/support/scheduledPosts.ts';

const UNSUPPORTED_TIME_ZONE = 'Europe/Kyiv';
const { DateTimeFormat } = Intl;
const account = {
  profile: { timezone: UNSUPPORTED_TIME_ZONE, remindersOn: true },
  ...buildPostRecords(),
};

// The server runs in another process, so it still supports the zone.
beforeEach(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === UNSUPPORTED_TIME_ZONE) {
      throw new RangeError(`timeZone is not supported: ${options.timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  });
});

afterEach(() => Intl.DateTimeFormat.mockRestore());

test('the Planner displays a post and its reminder time', async () => {
  await launchPlanner(account);

  expect(await screen.findByText('18:00 · Reminder at 17:30')).toBeOnTheScreen();
});

test("the reminder is scheduled in the device's time zone", async () => {
  const { services } = await launchPlanner(account);

  await waitFor(() =>
    expect(services.notifications.scheduled.get('post')).toMatchObject({
      timeMs: Date.parse('2027-01-13T17:30:00Z'),
    }),
  );
});
