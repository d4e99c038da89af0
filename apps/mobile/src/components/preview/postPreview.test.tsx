import { screen } from '@testing-library/react-native';

import { launchEditor } from '../../../../../test/support/app/draftEditor.ts';
import { openTab, pressButton } from '../../../../../test/support/app/interactions.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';
import { LIGHT_COLORS } from '../../ui/colors.ts';

const LONG_HOOK = 'Eight hours in one shape would make anyone grumpy. '.repeat(3);

async function openPreview(content) {
  await launchEditor(buildDraft(content));
  await openTab('Preview');
}

test('a caption is cut at "more"', async () => {
  await openPreview({ hook: 'Sit less', body: 'Stand up every hour.' });

  expect(screen.getByText('you Sit less … more')).toBeOnTheScreen();
});

test('pressing a cut caption shows the whole post', async () => {
  await openPreview({ hook: 'Sit less', body: 'Stand up.\n#desk', cta: 'Save this.' });

  await pressButton(/… more/);

  expect(screen.getByText('you Sit less Stand up. Save this. #desk')).toBeOnTheScreen();
});

test('a hashtag is tinted', async () => {
  await openPreview({ hook: 'Sit less #desk' });

  expect(screen.getByText('#desk')).toHaveStyle({ color: LIGHT_COLORS.linkedin });
});

test.each([
  ['linkedin', 1],
  ['instagram', 0],
])('a post with a link has, on %s, %i tinted links', async (platform, expectedCount) => {
  await openPreview({ platform, hook: 'Read example.com/desk today' });

  expect(screen.queryAllByText('example.com/desk')).toHaveLength(expectedCount);
});

test.each([
  ['Your whole hook should show before “more”', { platform: 'linkedin', hook: 'Sit less' }],
  ['“more” is likely to cut your hook', { platform: 'tiktok', hook: LONG_HOOK }],
  ['The feed is likely to cut your title', { platform: 'youtube', hook: LONG_HOOK }],
  ['Write a hook to see how much of it shows', { hook: '' }],
])('the preview notes: %s', async (expectedNote, content) => {
  await openPreview(content);

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

test('a YouTube description is shown apart from the title', async () => {
  await openPreview({ platform: 'youtube', hook: 'Sit less', body: 'Stand up.', cta: '' });

  expect(screen.getByRole('button', { name: /^Description.*Stand up\.$/ })).not.toHaveTextContent(
    /Sit less/,
  );
});

test.each(['instagram', 'tiktok', 'youtube', 'linkedin'])(
  'a post on %s shows its slides',
  async (platform) => {
    await openPreview({ platform, slides: [{ heading: 'Twist', text: 'Sit tall.' }] });

    expect(screen.getByRole('img', { name: 'Slide 1 of 1: Twist Sit tall.' })).toBeOnTheScreen();
  },
);
