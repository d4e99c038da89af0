import { screen } from '@testing-library/react-native';

import { REVISED_SAMPLE_POST, SAMPLE_POST } from '../../../../../dev/server/sampleOutputs.ts';
import {
  enterText,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { server } from '../../../../../test/support/app/remoteServer.ts';
import {
  generateResult,
  getLastGeneratorInputs,
  launchTool,
  TOPIC,
} from '../../../../../test/support/app/toolInteractions.ts';

/** Generates a hook, a caption and the output types in `extraTypeNames`. */
async function launchWithCards(...extraTypeNames) {
  const app = await launchTool('Post Builder');
  for (const name of extraTypeNames) await pressControl('checkbox', name);
  await generateResult();
  return app;
}

async function regenerateCard(type, instruction = '') {
  await pressButton(`Regenerate ${type}`);
  await enterText('What to change', instruction);
  await pressButton('Rewrite');
}

test('the draft takes the picked hook', async () => {
  await launchWithCards();

  await pressControl('radio', SAMPLE_POST.hooks[1]);
  await pressButton('Save as draft');

  await waitForRows('select hook from drafts', [{ hook: SAMPLE_POST.hooks[1] }]);
});

test('the draft takes the edits of every card', async () => {
  await launchWithCards('Carousel', 'Script');

  for (const type of ['hook', 'caption', 'carousel', 'script']) await pressButton(`Edit ${type}`);
  await enterText('Your hook', 'My hook');
  await enterText('Your caption', 'My caption');
  await enterText('Slide 2', 'My slide');
  await enterText('Move 1', 'My line');
  await pressButton('Save as draft');

  await waitForRows(
    `select hook, body, slides->1->>'heading' as heading, script->1->>'text' as line from drafts`,
    [{ hook: 'My hook', body: 'My caption', heading: 'My slide', line: 'My line' }],
  );
});

test('regenerating sends the instruction for that type only', async () => {
  await launchWithCards();

  await regenerateCard('caption', 'shorter');

  await screen.findByRole('button', { name: 'Undo new caption' });
  expect(await getLastGeneratorInputs()).toMatchObject({
    outputTypes: ['caption'],
    revision: { instruction: 'shorter' },
  });
});

test('an edit made while another card regenerates is kept', async () => {
  await launchWithCards();
  await server.pauseNextGeneration();
  await regenerateCard('caption');
  await screen.findByText('Writing');

  await pressButton('Edit hook');
  await enterText('Your hook', 'My hook');
  await server.resumeGeneration();
  await pressButton('Save as draft');

  await waitForRows('select hook, body from drafts', [
    { hook: 'My hook', body: REVISED_SAMPLE_POST.caption },
  ]);
});

test('Undo restores a regenerated card', async () => {
  await launchWithCards();
  await pressControl('radio', SAMPLE_POST.hooks[1]);
  await regenerateCard('hook');

  await pressButton('Undo new hook');

  expect(screen.getByRole('radio', { name: SAMPLE_POST.hooks[1] })).toBeChecked();
});

test('Redo restores the version that Undo replaced', async () => {
  await launchWithCards();
  await regenerateCard('hook');
  await pressButton('Undo new hook');

  await pressButton('Redo new hook');

  expect(screen.getByRole('radio', { name: REVISED_SAMPLE_POST.hooks[0] })).toBeChecked();
});

test('a stopped regeneration leaves the card as it was', async () => {
  await launchWithCards();
  await server.pauseNextGeneration();
  await regenerateCard('hook');
  await screen.findByText(REVISED_SAMPLE_POST.hooks[0]);

  await pressButton('Stop');

  expect(await screen.findByRole('radio', { name: SAMPLE_POST.hooks[0] })).toBeChecked();
});

test('Retry repeats a failed regeneration with its instruction', async () => {
  await launchWithCards();
  await server.failNextGeneration('busy');
  await regenerateCard('hook', 'bolder');

  await pressButton('Retry');

  await screen.findByRole('button', { name: 'Undo new hook' });
  expect((await getLastGeneratorInputs()).revision.instruction).toBe('bolder');
});

test('an overlong instruction cannot be sent, and says how far over it is', async () => {
  await launchWithCards();
  await pressButton('Regenerate hook');

  await enterText('What to change', 'a'.repeat(205));

  expect(screen.getByRole('button', { name: 'Rewrite' })).toBeDisabled();
  expect(screen.getByText(/5 over$/)).toBeOnTheScreen();
});

test('Copy takes the caption with its call to action', async () => {
  const { services } = await launchWithCards();

  await pressButton('Copy caption');

  expect(services.sharing.copyText).toHaveBeenCalledWith(
    `${SAMPLE_POST.caption}\n\n${SAMPLE_POST.cta}`,
  );
});

test('a hook is saved to the Library as a hook', async () => {
  await launchWithCards();

  await pressButton('Save hook to Library');

  await waitForRows('select kind, text, platform from library_items', [
    { kind: 'hook', text: SAMPLE_POST.hooks[0], platform: 'instagram' },
  ]);
});

test('a hook that is in the Library is not saved again', async () => {
  await launchWithCards();
  await pressButton('Save hook to Library');

  await pressButton('Saved hook to Library');

  expect(await screen.findByText('Already in your Library')).toBeOnTheScreen();
});

test('other cards are saved as frameworks, tagged with their type', async () => {
  await launchWithCards('Carousel', 'Script');
  const types = ['caption', 'carousel', 'script'];

  for (const type of types) await pressButton(`Save ${type} to Library`);

  await waitForRows(
    'select kind, tags from library_items order by tags',
    types.map((type) => ({ kind: 'framework', tags: [type] })),
  );
});

test('a caption is saved to the Library without its topic', async () => {
  await launchWithCards();

  await pressButton('Save caption to Library');

  await waitForRows('select text from library_items', [
    { text: `${SAMPLE_POST.caption}\n\n${SAMPLE_POST.cta}` },
  ]);
});

test('a script is saved to the Library with its topic as the title', async () => {
  await launchWithCards('Script');

  await pressButton('Save script to Library');

  await waitForRows(`select split_part(text, E'\\n', 1) as title from library_items`, [
    { title: TOPIC },
  ]);
});
