import { act, screen } from '@testing-library/react-native';

import {
  enterText,
  findTab,
  openTab,
  pressButton,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { launchApp, setAppState, startApp } from '../../../../../test/support/app/launchApp.tsx';
import { server } from '../../../../../test/support/app/remoteServer.ts';
import { swipeHorizontally } from '../../../../../test/support/app/swipeHorizontally.ts';
import { buildDraft, buildIdea } from '../../../../../test/support/builders.ts';

const structure = {
  title: 'Hallway workout',
  angle: 'Small is enough.',
  outline: ['Measure', 'Move'],
};
const structuredIdea = buildIdea({
  ...structure,
  stage: 'structured',
  suggestedPlatform: 'tiktok',
});

async function navigateToPipeline() {
  await openTab('Create');
  await pressButton('Pipeline');
}

async function openPipeline(ideas = []) {
  const app = await launchApp({ ideas });
  await navigateToPipeline();
  if (ideas.includes(structuredIdea)) await openTab('Structured 1');
  return app;
}

async function editNote(text) {
  await pressButton('Idea options');
  await pressButton('Edit idea');
  await enterText('Your note', text);
  await pressButton('Done');
}

test('an added idea is stored as Raw', async () => {
  await openPipeline();

  await enterText('New idea', 'Kettle workout');
  await pressButton('Add idea');

  await waitForRows('select raw_text, stage from ideas', [
    { rawText: 'Kettle workout', stage: 'raw' },
  ]);
});

test('an idea over 2,000 characters cannot be added', async () => {
  await openPipeline();

  await enterText('New idea', 'a'.repeat(2_001));

  expect(screen.getByRole('button', { name: 'Add idea' })).toBeDisabled();
});

test('a half-typed idea survives a restart', async () => {
  const { phone } = await openPipeline();
  await enterText('New idea', 'Half a thou');

  await startApp(phone);
  await navigateToPipeline();

  expect(await screen.findByLabelText('New idea')).toHaveDisplayValue('Half a thou');
});

test('a swipe moves to the next stage', async () => {
  await openPipeline();

  await swipeHorizontally('stages', -150);

  expect(await findTab('Structured 0', { selected: true })).toBeOnTheScreen();
});

test('editing the note of a Structured idea returns it to Raw, also offline', async () => {
  const { phone } = await openPipeline([structuredIdea]);
  await act(() => phone.setConnected(false));

  await editNote('A staircase workout');

  expect(await findTab('Raw 1')).toBeOnTheScreen();
});

test('an idea that returned to Raw can keep its outline', async () => {
  await openPipeline([structuredIdea]);
  await editNote('A staircase workout');
  await openTab('Raw 1');

  await pressButton('Keep the earlier outline');

  expect(await screen.findByText('Measure')).toBeOnTheScreen();
});

test('without raw ideas, the Pipeline opens on Structured', async () => {
  await launchApp({ ideas: [structuredIdea] });

  await navigateToPipeline();

  expect(await screen.findByText('Make draft')).toBeOnTheScreen();
});

test('Stop ends a generation that is still waiting for a stalled sync', async () => {
  const { phone } = await openPipeline();
  const stall = Promise.withResolvers();
  phone.requestDelay = stall.promise;
  await enterText('New idea', 'Kettle workout');
  await pressButton('Add idea');
  await pressButton('Structure');

  await pressButton('Stop');

  expect(await screen.findByText('You stopped this one.')).toBeOnTheScreen();
  stall.resolve();
});

test('at the daily limit, a draft from the outline is offered', async () => {
  const { userId } = await openPipeline([structuredIdea]);
  await server.queryDatabase("insert into generation_logs values ($1, '2027-01-12', 50)", [userId]);

  await setAppState('active');

  expect(await screen.findByText('Draft from the outline')).toBeOnTheScreen();
});

test('deleting a draft returns its idea to Structured, also offline', async () => {
  const draft = buildDraft({ hook: 'Linked draft' });
  const ideas = [{ ...structuredIdea, stage: 'ready', draftId: draft.id }];
  const { phone } = await launchApp({ drafts: [draft], ideas });
  await act(() => phone.setConnected(false));
  await openTab('Create');
  await pressButton(/Linked draft/);

  await pressButton('Draft options');
  await pressButton('Delete draft');
  await setAppState('background');

  expect(await screen.findByText('1 idea waiting')).toBeOnTheScreen();
});

test("Make draft sends the idea's note, title, angle and outline to the model", async () => {
  await openPipeline([structuredIdea]);

  await pressButton('Make draft');

  await waitForRows('select platform from drafts', [{ platform: 'tiktok' }]);
  const [call] = await server.listGeneratorCalls();
  expect(call.inputs.sourceIdea).toEqual({ ...structure, rawText: structuredIdea.rawText });
});

test('offline, a draft is made from the outline', async () => {
  const { phone } = await openPipeline([structuredIdea]);
  await act(() => phone.setConnected(false));

  await pressButton('Draft from the outline');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(
    'Small is enough.\n\nMeasure\n\nMove',
  );
});

test('offline, Structure is disabled with its reason', async () => {
  const { phone } = await openPipeline([buildIdea()]);

  await act(() => phone.setConnected(false));

  await screen.findByText('Needs connection');
  expect(screen.getByRole('button', { name: 'Structure' })).toBeDisabled();
});

test('a busy generator can be retried', async () => {
  await openPipeline([buildIdea()]);
  await server.failNextGeneration('busy');
  await pressButton('Structure');

  await pressButton('Retry');

  expect(await findTab('Structured 1')).toBeOnTheScreen();
});

test('a structure for a note that was edited meanwhile is discarded', async () => {
  await openPipeline([buildIdea()]);
  await server.pauseNextGeneration();
  await pressButton('Structure');
  await editNote('A different idea');

  await server.resumeGeneration();

  expect(await screen.findByRole('button', { name: 'Structure' })).toBeOnTheScreen();
});

test('a deleted idea is removed from the server', async () => {
  await openPipeline([buildIdea()]);

  await pressButton('Idea options');
  await pressButton('Delete idea');
  await setAppState('background');

  await waitForRows('select id from ideas', []);
});

test('a reported outline is stored for the operator', async () => {
  await openPipeline([structuredIdea]);

  await pressButton('Idea options');
  await pressButton('Report this outline');
  await pressButton('It’s offensive');

  await waitForRows('select task, reason, content from reports', [
    { task: 'structure', reason: 'offensive', content: JSON.stringify(structure) },
  ]);
});
