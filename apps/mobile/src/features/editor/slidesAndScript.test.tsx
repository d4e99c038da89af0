import { screen } from '@testing-library/react-native';

import { launchEditor } from '../../../../../test/support/app/draftEditor.ts';
import {
  enterText,
  pressButton,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';

const COVER = { heading: 'Cover', text: 'Swipe' };
const TWIST = { heading: 'Twist', text: 'Turn slowly' };
const OPENING = { label: 'Open', text: 'Stay seated', seconds: 4 };
const CLOSING = { label: 'Close', text: 'Save this', seconds: 65 };

async function launchSlidesEditor(slides = [COVER, TWIST]) {
  const app = await launchEditor(buildDraft({ slides }));
  await pressButton('Slide 1, Cover');
  return app;
}

async function launchScriptEditor() {
  const app = await launchEditor(buildDraft({ script: [OPENING, CLOSING] }));
  await pressButton(/Stay seated/);
  return app;
}

test('the first slide is added from the editor', async () => {
  await launchEditor();

  await pressButton('Add carousel slides');
  await enterText('Slide 1 heading', COVER.heading);
  await enterText('Slide 1 text', COVER.text);

  await waitForRows('select slides from drafts', [{ slides: [COVER] }]);
});

test('slides left without any text do not make the draft a carousel', async () => {
  await launchEditor();

  await pressButton('Add carousel slides');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Add carousel slides' })).toBeOnTheScreen();
});

test('a slide moves down', async () => {
  await launchSlidesEditor();

  await pressButton('Move slide 1 down');

  await waitForRows('select slides from drafts', [{ slides: [TWIST, COVER] }]);
});

test('Undo restores a removed slide and keeps text typed since', async () => {
  await launchSlidesEditor();

  await pressButton('Remove slide 1');
  await enterText('Slide 1 text', 'Breathe');
  await pressButton('Undo');

  await waitForRows('select slides from drafts', [
    { slides: [COVER, { ...TWIST, text: 'Breathe' }] },
  ]);
});

test('no slide can be added after the tenth', async () => {
  await launchSlidesEditor(Array(9).fill(COVER));

  await pressButton('Add a slide');

  expect(screen.queryByRole('button', { name: 'Add a slide' })).not.toBeOnTheScreen();
  expect(screen.getByText('10 slides is the most a draft can hold.')).toBeOnTheScreen();
});

test('Undo cannot create an eleventh slide', async () => {
  await launchSlidesEditor(Array(10).fill(COVER));

  await pressButton('Remove slide 1');
  await pressButton('Add a slide');
  await pressButton('Undo');

  expect(await screen.findByText('Not undone, because 10 slides is the most.')).toBeOnTheScreen();
});

test('slides have their own Copy', async () => {
  const { services } = await launchSlidesEditor();

  await pressButton('Copy slides');

  expect(services.sharing.copyText).toHaveBeenCalledWith('Cover\nSwipe\n\nTwist\nTurn slowly');
});

test('the editor shows the duration of the script', async () => {
  await launchEditor(buildDraft({ script: [OPENING, CLOSING] }));

  expect(screen.getByText('Script · 1:09')).toBeOnTheScreen();
});

test('a new section stores its name, text and seconds', async () => {
  await launchEditor();

  await pressButton('Add a video script');
  await enterText('Section 1 name', OPENING.label);
  await enterText('Section 1 text', OPENING.text);
  await enterText('Section 1 seconds', '4');

  await waitForRows('select script from drafts', [{ script: [OPENING] }]);
});

test.each(['3601', '1.5'])('"%s" seconds is refused with the allowed range', async (text) => {
  await launchScriptEditor();

  await enterText('Section 1 seconds', text);

  expect(screen.getByText('Enter whole seconds, up to 3,600.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Section 1 seconds')).toHaveDisplayValue('4');
});

test('a section moves up', async () => {
  await launchScriptEditor();

  await pressButton('Move section 2 up');

  await waitForRows('select script from drafts', [{ script: [CLOSING, OPENING] }]);
});

test('a section is removed', async () => {
  await launchScriptEditor();

  await pressButton('Remove section 1');

  await waitForRows('select script from drafts', [{ script: [CLOSING] }]);
});

test('the script has its own Copy', async () => {
  const { services } = await launchScriptEditor();

  await pressButton('Copy script');

  expect(services.sharing.copyText).toHaveBeenCalledWith(
    'Open (4 s)\nStay seated\n\nClose (65 s)\nSave this',
  );
});
