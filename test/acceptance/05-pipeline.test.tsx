import { screen } from '@testing-library/react-native';

import { openTab, pressButton, waitForRows } from '../support/app/interactions.ts';
import { launchApp, startApp } from '../support/app/launchApp.tsx';
import { buildIdea } from '../support/builders.ts';

const GENERATED_HOOK = 'Your back isn’t tired. It’s bored.';

async function turnIdeaIntoDraft() {
  const { phone } = await launchApp({ ideas: [buildIdea()] });
  await openTab('Create');
  await pressButton('Pipeline');

  await pressButton('Structure');
  await pressButton('Make draft');
  await screen.findByDisplayValue(GENERATED_HOOK);
  return phone;
}

test('Structure, then Make draft, stores a Ready idea that is linked to a new draft', async () => {
  await turnIdeaIntoDraft();

  await waitForRows(
    'select stage, hook from ideas join drafts on drafts.id = draft_id and source_idea_id = ideas.id',
    [{ stage: 'ready', hook: GENERATED_HOOK }],
  );
});

test('the Ready idea opens its draft', async () => {
  await startApp(await turnIdeaIntoDraft());
  await openTab('Create');
  await pressButton('Pipeline');
  await openTab('Ready 1');

  await pressButton(new RegExp(GENERATED_HOOK));

  expect(await screen.findByDisplayValue(GENERATED_HOOK)).toBeOnTheScreen();
});
