import { screen } from '@testing-library/react-native';

import { launchEditor } from '../../../../../test/support/app/draftEditor.ts';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, setAppState, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { buildDraft, buildLibraryItem } from '../../../../../test/support/builders.ts';

const hook = buildLibraryItem({ text: 'Crème brûlée abs', tags: ['story'], platform: 'tiktok' });
const framework = buildLibraryItem({
  kind: 'framework',
  text: 'Myth and fact\nQuote the myth, then correct it.',
  tags: ['teaching'],
});

async function openLibrary(records = { library: [hook, framework] }) {
  const app = await launchApp(records);
  await openTab('Library');
  return app;
}

async function insertIntoOpenDraft(itemName) {
  const draft = buildDraft({ hook: 'Towel workout', body: 'Four moves.' });
  const { phone } = await launchEditor(draft, { library: [hook, framework] });
  // The iOS back button is native, so a restart leaves the editor.
  await startApp(phone);
  await openTab('Library');
  await pressButton(itemName);
  await pressButton('Insert into “Towel workout”');
}

function listGroupTitles() {
  return screen.queryAllByRole('heading', { name: / · / }).map((heading) => heading.props.children);
}

test('items are grouped by kind', async () => {
  await openLibrary();

  expect(listGroupTitles()).toEqual(['Hooks · 1', 'Frameworks · 1']);
});

test('search ignores case and accents', async () => {
  await openLibrary();

  await enterText('Search text or tags', 'CREME');

  expect(listGroupTitles()).toEqual(['Hooks · 1']);
});

test('a kind chip hides the other kinds', async () => {
  await openLibrary();

  await pressControl('radio', 'Frameworks');

  expect(listGroupTitles()).toEqual(['Frameworks · 1']);
});

test('the tag filter hides items without that tag', async () => {
  await openLibrary();

  await pressButton('Filter by tag');
  await pressControl('radio', 'teaching, 1');

  expect(listGroupTitles()).toEqual(['Frameworks · 1']);
});

test('a search without results can be reset', async () => {
  await openLibrary();
  await pressControl('radio', 'Hooks');
  await enterText('Search text or tags', 'sourdough');

  await pressButton('Show everything');

  expect(listGroupTitles()).toEqual(['Hooks · 1', 'Frameworks · 1']);
});

test('Copy puts the whole text on the clipboard', async () => {
  const { services } = await openLibrary();

  await pressButton('Copy framework');

  expect(services.sharing.copyText).toHaveBeenCalledWith(framework.text);
});

test('a draft started from a hook has its text and platform', async () => {
  await openLibrary();

  await pressButton(/Crème brûlée/);
  await pressButton('Start a draft from this');

  await waitForRows('select hook, platform from drafts', [{ hook: hook.text, platform: 'tiktok' }]);
});

test('a hook is inserted into the open draft, which is then displayed', async () => {
  await insertIntoOpenDraft(/Crème brûlée/);

  expect(await screen.findByLabelText('Hook')).toHaveDisplayValue(hook.text);
});

test('a framework is appended to the open draft’s caption', async () => {
  await insertIntoOpenDraft(/Myth and fact/);

  await waitForRows('select body from drafts', [{ body: `Four moves.\n\n${framework.text}` }]);
});

test('Undo restores the hook that an insertion replaced', async () => {
  await insertIntoOpenDraft(/Crème brûlée/);

  await pressButton('Undo');

  expect(screen.getByLabelText('Hook')).toHaveDisplayValue('Towel workout');
});

test('without an open draft, insertion is not offered', async () => {
  await openLibrary({ library: [hook], drafts: [buildDraft()] });

  await pressButton(/Crème brûlée/);

  expect(screen.queryByRole('button', { name: /^Insert/ })).toBeNull();
});

test('a deletion is written when its toast ends', async () => {
  await openLibrary();
  await pressButton(/Crème brûlée/);
  await pressButton('Delete');

  await setAppState('background');

  await waitForRows('select id from library_items', [{ id: framework.id }]);
});

test('Undo restores a deleted item', async () => {
  await openLibrary({ library: [hook] });
  await pressButton(/Crème brûlée/);
  await pressButton('Delete');
  await screen.findByText('Nothing saved yet');

  await pressButton('Undo');

  expect(await screen.findByText(hook.text)).toBeOnTheScreen();
});

test('a conflict copy is labelled', async () => {
  await openLibrary({ library: [buildLibraryItem({ isConflictCopy: true })] });

  expect(screen.getByText('Conflict copy')).toBeOnTheScreen();
});

test('the server accepts the whole starter set', async () => {
  await openLibrary({});

  await pressButton('Add the starter set');

  await waitForRows(
    'select kind, count(*)::int from library_items group by kind order by 2 desc, 1',
    [
      { kind: 'hook', count: 8 },
      { kind: 'framework', count: 6 },
      { kind: 'strategy', count: 6 },
    ],
  );
});

test('Undo removes the starter set', async () => {
  await openLibrary({});
  await pressButton('Add the starter set');

  await pressButton('Undo');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});
