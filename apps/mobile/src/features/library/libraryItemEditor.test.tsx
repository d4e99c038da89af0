import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, setAppState, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { buildLibraryItem, buildWrite } from '../../../../../test/support/builders.ts';

async function openNewItem() {
  const app = await launchApp();
  await openTab('Library');
  await pressButton('Add to Library');
  return app;
}

async function openItem(overrides = {}) {
  const item = buildLibraryItem({ text: 'Original', ...overrides });
  const app = await launchApp({ library: [item] });
  await openTab('Library');
  await pressButton(/Original/);
  await pressButton('Edit');
  return { ...app, item };
}

test('a new item is saved with its kind, tags and platform', async () => {
  await openNewItem();

  await pressControl('radio', 'Strategy');
  await enterText('Tags', 'launch, #email,');
  await enterText('Text', 'Tease it for a week');
  await pressControl('radio', 'LinkedIn');

  await waitForRows('select kind, text, tags, platform from library_items', [
    {
      kind: 'strategy',
      text: 'Tease it for a week',
      tags: ['launch', 'email'],
      platform: 'linkedin',
    },
  ]);
});

test('a new item starts with the kind that the list is filtered by', async () => {
  await launchApp({ library: [buildLibraryItem({ kind: 'title' })] });
  await openTab('Library');
  await pressControl('radio', 'Titles');

  await pressButton('Add to Library');

  expect(screen.getByRole('radio', { name: 'Title' })).toBeChecked();
});

test('text typed offline survives a restart', async () => {
  const { phone } = await openNewItem();
  phone.setConnected(false);
  await enterText('Text', 'Half a thou');

  await startApp(phone);
  await openTab('Library');

  expect(await screen.findByText('Half a thou')).toBeOnTheScreen();
});

test('an item that is blank when the process ends is not kept', async () => {
  const { phone } = await openNewItem();
  await enterText('Text', 'A');
  await enterText('Text', ' \n');

  await startApp(phone);
  await openTab('Library');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('replacing all the text keeps the item and its tags', async () => {
  const { item } = await openItem({ tags: ['story'] });
  await enterText('Text', '');
  await waitForRows('select id from library_items', []);

  await enterText('Text', 'Rewritten');

  await waitForRows('select id, text, tags from library_items', [
    { id: item.id, text: 'Rewritten', tags: ['story'] },
  ]);
});

test('Undo restores an item that was closed empty', async () => {
  await openItem();
  await enterText('Text', '');
  await pressButton('Done');

  await pressButton('Undo');

  expect(await screen.findByText('Original')).toBeOnTheScreen();
});

test('closing the editor adds the tag that is being typed', async () => {
  await openItem();

  await enterText('Tags', 'launch');
  await pressButton('Done');

  await waitForRows('select tags from library_items', [{ tags: ['launch'] }]);
});

test('a tag can be removed', async () => {
  await openItem({ tags: ['story', 'launch'] });

  await pressButton('Remove tag story');

  await waitForRows('select tags from library_items', [{ tags: ['launch'] }]);
});

test('an overlong tag stays in the input with its excess length', async () => {
  await openItem();

  await enterText('Tags', `${'a'.repeat(43)},`);

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('a'.repeat(43));
  expect(screen.getByText('A tag can have 40 characters. This one is 3 over.')).toBeOnTheScreen();
});

test('a 21st tag is reported beside the input', async () => {
  await openItem({ tags: Array.from({ length: 20 }, (_, index) => `tag ${index}`) });

  await enterText('Tags', 'extra');

  expect(screen.getByText(/An item can have 20 tags/)).toBeOnTheScreen();
});

test('text over the storage limit is kept, with its excess length', async () => {
  await openItem();

  await enterText('Text', 'a'.repeat(50_002));

  expect(screen.getByText('2 characters over. Shorten it to sync.')).toBeOnTheScreen();
});

test('an edit that is concurrent with another device’s keeps both texts', async () => {
  const { item, otherDevice } = await openItem();
  await fireEvent(screen.getByLabelText('Text'), 'focus');
  const updatedAt = '2027-01-12T09:00:00.000Z';
  await otherDevice.saveRecords({ library: [{ ...item, text: 'Theirs', updatedAt }] });

  await enterText('Text', 'Mine');

  await waitForRows('select text, is_conflict_copy from library_items order by text', [
    { text: 'Mine', isConflictCopy: false },
    { text: 'Theirs', isConflictCopy: true },
  ]);
});

test('Dismiss removes the conflict label', async () => {
  await openItem({ isConflictCopy: true });

  await pressButton('Dismiss');

  await waitForRows('select is_conflict_copy from library_items', [{ isConflictCopy: false }]);
});

test('deleting from the editor returns to the list without the item', async () => {
  await openItem();

  await pressButton('Delete hook');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a deletion on another device replaces the form', async () => {
  const { item, otherDevice } = await openItem();
  const updatedAt = '2027-01-12T09:00:00.000Z';
  await otherDevice.pushWrites([buildWrite('library', item, { record: null, updatedAt })]);

  await setAppState('active');

  expect(await screen.findByText('This hook was deleted')).toBeOnTheScreen();
});
