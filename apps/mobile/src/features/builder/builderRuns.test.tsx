import { screen } from '@testing-library/react-native';

import { SAMPLE_POST } from '../../../../../dev/server/sampleOutputs.ts';
import {
  enterText,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { server } from '../../../../../test/support/app/remoteServer.ts';
import {
  generateResult,
  launchTool,
  restartInTool,
  TOPIC,
  waitForResult,
} from '../../../../../test/support/app/toolInteractions.ts';

const EDITED_HOOK = 'My own hook';
const NEXT_TOPIC = 'The towel workout';

async function launchWithEditedHook() {
  const app = await launchTool('Post Builder');
  await generateResult();
  await pressButton('Edit hook');
  await enterText('Your hook', EDITED_HOOK);
  return app;
}

/** Presses `buttonName`, and waits until the stream has paused inside the caption. */
async function startPausedRun(buttonName) {
  await server.pauseNextGeneration();
  await pressButton(buttonName);
  await screen.findByText('Writing');
  await screen.findByText(/^Eight hours/);
}

test('Save as draft is disabled while the cards stream', async () => {
  await launchTool('Post Builder');

  await startPausedRun('Generate');

  expect(screen.getByRole('button', { name: 'Save as draft' })).toBeDisabled();
});

test('a hook picked during the stream stays picked in the result', async () => {
  await launchTool('Post Builder');
  await startPausedRun('Generate');

  await pressControl('radio', SAMPLE_POST.hooks[2]);
  await server.resumeGeneration();
  await waitForResult();

  expect(screen.getByRole('radio', { name: SAMPLE_POST.hooks[2] })).toBeChecked();
});

test('the output of a stopped run can be kept and saved', async () => {
  await launchTool('Post Builder');
  await startPausedRun('Generate');

  await pressButton('Stop');
  await pressButton('Keep this much');
  await pressButton('Save as draft');

  await waitForRows('select hook, cta from drafts', [{ hook: SAMPLE_POST.hooks[0], cta: '' }]);
});

test('discarding a stopped run returns to the previous result', async () => {
  await launchWithEditedHook();
  await startPausedRun('Generate again');

  await pressButton('Stop');
  await pressButton('Discard');

  expect(screen.getByRole('radio', { name: EDITED_HOOK })).toBeChecked();
});

test.each([
  ['busy', 'The AI is busy right now.'],
  ['timeout', 'That took too long. Your words are still here.'],
  ['unparseable', "Couldn't generate, try again."],
  ['refused', 'The AI declined this one. Try different wording.'],
])('a run that ends as %s is reported beside the unchanged inputs', async (code, message) => {
  await launchTool('Post Builder');
  await server.failNextGeneration(code);

  await pressButton('Generate');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Topic')).toHaveDisplayValue(TOPIC);
});

test('Retry repeats a failed run', async () => {
  await launchTool('Post Builder');
  await server.failNextGeneration('busy');
  await pressButton('Generate');

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: SAMPLE_POST.hooks[0] })).toBeChecked();
});

test('a failed run keeps the previous result', async () => {
  await launchWithEditedHook();
  await server.failNextGeneration('busy');

  await pressButton('Generate again');

  await screen.findByText('The AI is busy right now.');
  expect(screen.getByRole('radio', { name: EDITED_HOOK })).toBeChecked();
});

test('an edited result survives a restart', async () => {
  const { phone } = await launchWithEditedHook();

  await restartInTool(phone, 'Post Builder');

  expect(screen.getByRole('radio', { name: EDITED_HOOK })).toBeChecked();
});

test('Undo restores unsaved edits after several further runs', async () => {
  await launchWithEditedHook();
  await pressButton('Generate again');
  await waitForResult();
  await pressButton('Generate again');
  await waitForResult();

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: EDITED_HOOK })).toBeChecked();
});

test('replacing an unedited result offers no Undo', async () => {
  await launchTool('Post Builder');
  await generateResult();

  await pressButton('Generate again');
  await waitForResult();

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

describe('after Save as draft', () => {
  async function saveDraftAndReopen(phone) {
    await pressButton('Save as draft');
    await restartInTool(phone, 'Post Builder');
  }

  async function launchWithSavedResult() {
    const app = await launchTool('Post Builder');
    await generateResult();
    await saveDraftAndReopen(app.phone);
    return app;
  }

  test('the builder reopens without the topic', async () => {
    await launchWithSavedResult();

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('');
  });

  test('the topic of the next post survives a restart', async () => {
    const { phone } = await launchWithSavedResult();
    await enterText('Topic', NEXT_TOPIC);

    await restartInTool(phone, 'Post Builder');

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue(NEXT_TOPIC);
  });

  test('changing the options of the result restores its topic', async () => {
    await launchWithSavedResult();

    await pressButton('Your last results');
    await pressButton('Change topic and options');

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue(TOPIC);
  });

  test('the result opens its draft instead of creating another', async () => {
    await launchWithSavedResult();

    await pressButton('Your last results');
    await pressButton('Open saved draft');
    await enterText('Hook', EDITED_HOOK);

    await waitForRows('select hook from drafts', [{ hook: EDITED_HOOK }]);
  });

  test('Undo restores an edited hook that did not enter the draft', async () => {
    const { phone } = await launchWithEditedHook();
    await pressButton('Done');
    await pressControl('radio', SAMPLE_POST.hooks[1]);
    await saveDraftAndReopen(phone);
    await enterText('Topic', NEXT_TOPIC);
    await generateResult();

    await pressButton('Undo');

    expect(screen.getByRole('radio', { name: EDITED_HOOK })).toBeOnTheScreen();
  });

  test('replacing a result whose edits are all in the draft offers no Undo', async () => {
    const { phone } = await launchWithEditedHook();
    await saveDraftAndReopen(phone);
    await enterText('Topic', NEXT_TOPIC);

    await generateResult();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
