import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '../support/app/interactions.ts';
import { launchApp, startApp } from '../support/app/launchApp.tsx';
import { server } from '../support/app/remoteServer.ts';

test('after 50 generations in a day, Generate shows the limit message and makes no call', async () => {
  const { phone, userId } = await launchApp();
  await server.queryDatabase(
    `insert into generation_logs (user_id, day, count) values ($1, '2027-01-12', 50)`,
    [userId],
  );
  await startApp(phone);
  await openTab('Create');
  await screen.findByText('0 of 50 generations left today');
  await pressButton('Post Builder');
  await enterText('Topic', '5-minute desk stretches');

  await fireEvent.press(screen.getByRole('button', { name: 'Generate' }));

  expect(
    screen.getByText('Daily generation limit reached — resets at midnight.'),
  ).toBeOnTheScreen();
  expect(await server.listGeneratorCalls()).toEqual([]);
  expect(await server.queryDatabase('select count from generation_logs')).toEqual([{ count: 50 }]);
  expect(phone.requests).not.toContain('POST /v1/generations');
});
