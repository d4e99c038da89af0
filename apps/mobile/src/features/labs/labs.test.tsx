import { screen } from '@testing-library/react-native';

import {
  SAMPLE_HASHTAGS,
  SAMPLE_POST,
  SAMPLE_SHOTS,
  SAMPLE_YT_LAB,
} from '../../../../../dev/server/sampleOutputs.ts';
import {
  enterText,
  pressButton,
  pressControl,
  waitForRows,
} from '../../../../../test/support/app/interactions.ts';
import {
  generateResult,
  launchTool,
  restartInTool,
  waitForResult,
} from '../../../../../test/support/app/toolInteractions.ts';

describe('Instagram Lab', () => {
  async function launchWithPost(formatName = 'Reel') {
    const app = await launchTool('Instagram Lab');
    await pressControl('radio', formatName);
    await generateResult();
    return app;
  }

  test('only the selected hashtags enter the caption of the draft', async () => {
    await launchWithPost();

    await pressControl('checkbox', SAMPLE_HASHTAGS[0]);
    await pressControl('checkbox', SAMPLE_HASHTAGS[5]);
    await pressButton('Save as draft');

    const body = `${SAMPLE_POST.caption}\n\n${SAMPLE_HASHTAGS.slice(1, 6).join(' ')}`;
    await waitForRows('select platform, body from drafts', [{ platform: 'instagram', body }]);
  });

  test('a sixth hashtag shows the limit of Instagram', async () => {
    await launchWithPost();

    await pressControl('checkbox', SAMPLE_HASHTAGS[5]);

    expect(screen.getByText('Instagram allows 5. Remove 1 before you post.')).toBeOnTheScreen();
  });

  test('the edited shot list of a Reel becomes the script of the draft', async () => {
    await launchWithPost();

    await pressButton('Edit shot list');
    await enterText('Shot 1 text', 'Still sitting?');
    await pressButton('Save as draft');

    await waitForRows(`select script->0->>'text' as text from drafts`, [
      { text: `(${SAMPLE_SHOTS.reel[0].visual})\nStill sitting?` },
    ]);
  });

  test('Undo restores an edited photo shot list, which a draft does not contain', async () => {
    const { phone } = await launchWithPost('Carousel');
    await pressButton('Edit shot list');
    await enterText('Shot 1', 'My desk from above');
    await pressButton('Save as draft');
    await restartInTool(phone, 'Instagram Lab');
    await enterText('Topic', 'The towel workout');
    await generateResult();

    await pressButton('Undo');

    expect(screen.getByText('My desk from above')).toBeOnTheScreen();
  });

  test('a carousel is saved with its slides', async () => {
    await launchWithPost('Carousel');

    await pressButton('Save as draft');

    await waitForRows('select slides from drafts', [{ slides: SAMPLE_POST.slides }]);
  });
});

describe('YouTube Lab', () => {
  const [title] = SAMPLE_YT_LAB.titles;
  const thumbnailText = '“Day 30 shocked me” · You, mid push-up · Surprise';

  async function launchWithIdeas() {
    const app = await launchTool('YouTube Lab');
    await generateResult();
    return app;
  }

  test('each concept is a sketch, described by its overlay text, subject and emotion', async () => {
    await launchWithIdeas();

    const sketches = screen.getAllByRole('img', { name: /^Thumbnail sketch/ });

    expect(sketches).toHaveLength(SAMPLE_YT_LAB.thumbnails.length);
    expect(sketches[0]).toHaveAccessibleName(`Thumbnail sketch: ${thumbnailText}`);
  });

  test('a starred concept is saved to the Library as a thumbnail idea', async () => {
    await launchWithIdeas();

    await pressControl('checkbox', `Star ${thumbnailText}`);
    await pressButton('Save 1 to Library');

    await waitForRows('select kind, text from library_items', [
      { kind: 'thumbnail', text: thumbnailText },
    ]);
  });

  test('the save button does not count stars that are in the Library already', async () => {
    await launchWithIdeas();
    await pressControl('checkbox', `Star ${title}`);
    await pressButton('Save 1 to Library');

    await pressControl('checkbox', `Star ${thumbnailText}`);

    expect(screen.getByRole('button', { name: 'Save 1 to Library' })).toBeEnabled();
  });

  test('stars survive a restart', async () => {
    const { phone } = await launchWithIdeas();
    await pressControl('checkbox', `Star ${title}`);

    await restartInTool(phone, 'YouTube Lab');

    expect(screen.getByRole('checkbox', { name: `Star ${title}` })).toBeChecked();
  });

  test('Undo restores unsaved stars after generating again', async () => {
    await launchWithIdeas();
    await pressControl('checkbox', `Star ${title}`);
    await pressButton('Generate again');
    await waitForResult();

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: `Star ${title}` })).toBeChecked();
  });

  test('a title can be copied', async () => {
    const { services } = await launchWithIdeas();

    await pressButton(new RegExp(`^${title}`));
    await pressButton('Copy title');

    expect(services.sharing.copyText).toHaveBeenCalledWith(title);
  });

  test('a title starts a YouTube draft', async () => {
    await launchWithIdeas();

    await pressButton(new RegExp(`^${title}`));
    await pressButton('Start a draft with this title');

    await waitForRows('select platform, hook from drafts', [{ platform: 'youtube', hook: title }]);
  });
});
