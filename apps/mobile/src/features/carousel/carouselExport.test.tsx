import { screen } from '@testing-library/react-native';

import { launchEditor, openOnlyDraft } from '../../../../../test/support/app/draftEditor.ts';
import { goBack } from '../../../../../test/support/app/goBack.ts';
import { pressButton, pressControl } from '../../../../../test/support/app/interactions.ts';
import { startApp } from '../../../../../test/support/app/launchApp.tsx';
import { buildDraft } from '../../../../../test/support/builders.ts';

const SLIDES = [
  { heading: 'Desk stretches', text: 'One minute each.' },
  { heading: 'Twist', text: 'Sit tall.' },
  { heading: 'Reach', text: 'Arms up.' },
];
const OVERLONG_SLIDE = { heading: 'Twist', text: 'Sit tall. '.repeat(300) };

async function openExport(content) {
  const app = await launchEditor(buildDraft({ slides: SLIDES, ...content }));
  await pressButton('Export');
  return { ...app, ...app.services };
}

async function saveSlides() {
  await pressButton('Save to Photos');
  await screen.findByText(/Saved 3 slides to Photos/);
}

function listImageNames(media) {
  return media.saveImage.mock.calls.map(([image]) => image.name);
}

test('slides are saved from last to first, so the cover is the newest photo', async () => {
  const { media } = await openExport();

  await saveSlides();

  expect(listImageNames(media)).toEqual([
    'desk-stretches-03.png',
    'desk-stretches-02.png',
    'desk-stretches-01.png',
  ]);
});

test('the caption can be copied after saving', async () => {
  const { sharing } = await openExport({ hook: 'Sit less', body: 'Stand up.', cta: '' });
  await saveSlides();

  await pressButton('Copy caption');

  expect(sharing.copyText).toHaveBeenCalledWith('Sit less\n\nStand up.');
});

test('progress is shown while slides are saved', async () => {
  const { media } = await openExport();
  media.saveImage.mockResolvedValueOnce().mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Save to Photos');

  expect(await screen.findByRole('progressbar', { name: 'Saving 2 of 3…' })).toBeOnTheScreen();
});

test('the theme cannot change during an export', async () => {
  const { media } = await openExport();
  media.captureView.mockReturnValue(new Promise(() => {}));

  await pressButton('Save to Photos');

  expect(screen.getByRole('radio', { name: 'Pop' })).toBeDisabled();
});

test('a denied permission offers the system settings', async () => {
  const { media, sharing } = await openExport();
  media.requestSavePermission.mockResolvedValue(false);

  await pressButton('Save to Photos');
  await pressButton('Settings');

  expect(sharing.openSystemSettings).toHaveBeenCalled();
});

test('a denied permission saves no slide', async () => {
  const { media } = await openExport();
  media.requestSavePermission.mockResolvedValue(false);

  await pressButton('Save to Photos');
  await screen.findByText(/allow Creator Planner to add photos/);

  expect(media.saveImage).not.toHaveBeenCalled();
});

test('a failed capture saves no slide', async () => {
  const { media } = await openExport();
  media.captureView.mockResolvedValueOnce(new Uint8Array()).mockRejectedValueOnce(new Error());

  await pressButton('Save to Photos');

  expect(await screen.findByText(/Couldn’t save your slides/)).toBeOnTheScreen();
  expect(media.saveImage).not.toHaveBeenCalled();
});

test('a retry saves only the slides that are not in Photos yet', async () => {
  const { media } = await openExport();
  media.saveImage.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Disk full'));
  await pressButton('Save to Photos');
  await screen.findByText(/Only 1 of 3 slides saved/);
  media.saveImage.mockClear();

  await saveSlides();

  expect(listImageNames(media)).toEqual(['desk-stretches-02.png', 'desk-stretches-01.png']);
});

test('changing the theme after saving offers to save again', async () => {
  await openExport();
  await saveSlides();

  await pressControl('radio', 'Pop');

  expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeEnabled();
});

test('a failed PDF is reported', async () => {
  const { media } = await openExport({ platform: 'linkedin' });
  media.captureView.mockRejectedValue(new Error());

  await pressButton('Share PDF');

  expect(await screen.findByText('Couldn’t share the PDF. Try again.')).toBeOnTheScreen();
});

test('the theme is remembered after a restart', async () => {
  const { phone } = await openExport();
  await pressControl('radio', 'Editorial');

  await startApp(phone);
  await openOnlyDraft();
  await pressButton('Export');

  expect(screen.getByRole('radio', { name: 'Editorial' })).toBeChecked();
});

test.each([
  ['Slide 2 is too long to read on a phone.', [OVERLONG_SLIDE]],
  ['Slides 2 and 3 are too long to read on a phone.', [OVERLONG_SLIDE, OVERLONG_SLIDE]],
  ['Slide 2 is still empty.', [{ heading: ' ', text: '' }]],
])('export is disabled with the reason: %s', async (expectedReason, slides) => {
  await openExport({ slides: [SLIDES[0], ...slides] });

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('Edit opens an overlong slide in the slides editor', async () => {
  await openExport({ slides: [SLIDES[0], OVERLONG_SLIDE] });

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Twist')).toBeOnTheScreen();
});

test('Export in the slides editor returns to the open export screen', async () => {
  await openExport();
  await pressButton('Edit slides');
  await pressButton('Export');

  await goBack();

  expect(await screen.findByRole('button', { name: 'Schedule' })).toBeOnTheScreen();
});

test('slide text ignores the system font scale', async () => {
  await openExport();

  expect(screen.getByText('Sit tall.')).toHaveProp('allowFontScaling', false);
});
