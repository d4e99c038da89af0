import { test } from '../support/browser/screenshotFixtures.ts';
import { buildLibraryItem, buildWrite } from '../support/builders.ts';

import { LIVED_IN_ACCOUNT } from './accounts/livedInAccount.ts';
import { LONG_TEXT_ACCOUNT } from './accounts/longTextAccount.ts';

test('library', async ({ app, captureState }) => {
  await app.launch(LIVED_IN_ACCOUNT);
  await app.openTab('Create');
  await app.pressButton(/The towel workout/);
  await app.pressButton('Back');
  await app.openTab('Library');
  await captureState('library');

  await app.pressButton(/Mistake, cost, fix/);
  await captureState('library-item-menu');

  await app.pressButton('Delete');
  await app.findText('Framework deleted').waitFor();
  await captureState('library-undo');

  await app.pressButton('Undo');
  await app.pressButton('Filter by tag');
  await captureState('library-tag-filter');

  await app.pressControl('radio', 'story, 1');
  await app.enterText('Search text or tags', 'sourdough');
  await captureState('library-no-results');
});

test('library first use', async ({ app, context, captureState }) => {
  await app.launch();
  await app.openTab('Library');
  await captureState('library-first-use');

  await app.pressButton('Add the starter set');
  await captureState('library-starter-set');

  await app.pressControl('radio', 'Strategies');
  await context.setOffline(true);
  await app.findControl('button', 'Undo').waitFor({ state: 'hidden' });
  await captureState('library-offline');

  await context.setOffline(false);
  await app.pressButton('Add to Library');
  await captureState('library-item-new');

  await app.enterText(
    'Text',
    'Reply with a video\nTurn the week’s best comment into Friday’s post.',
  );
  await app.enterText('Tags', 'community, weekly,');
  await captureState('library-item-editor');
});

test('library long text', async ({ app, context, captureState }) => {
  const conflictCopy = buildLibraryItem({
    isConflictCopy: true,
    createdAt: '2027-01-12T08:00:00.000Z',
  });
  const library = [...LONG_TEXT_ACCOUNT.library, conflictCopy];
  const otherDevice = await app.launch({ ...LONG_TEXT_ACCOUNT, library });
  await app.openTab('Library');
  await captureState('library-long-text');

  await app.pressButton(/^Stretch/);
  await captureState('library-item-menu-long-text');

  await app.pressButton('Edit');
  await app.enterText('Text', `${library[0].text} and more`);
  await captureState('library-item-too-long');

  await app.pressButton('Done');
  await app.pressButton(/^Five minutes/);
  await app.pressButton('Edit');
  await app.enterText('Tags', 'stretches for people who sit at a desk all day');
  await captureState('library-item-conflict-copy');

  const deletion = { record: null, updatedAt: '2027-01-12T09:00:00.000Z' };
  await otherDevice.pushWrites([buildWrite('library', conflictCopy, deletion)]);
  await context.setOffline(true);
  await context.setOffline(false);
  await app.findText('This hook was deleted').waitFor();
  await captureState('library-item-deleted');
});
