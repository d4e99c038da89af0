import { screen } from '@testing-library/react-native';

import { SAMPLE_POST } from '../../dev/server/sampleOutputs.ts';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  waitForRows,
} from '../support/app/interactions.ts';
import { launchApp } from '../support/app/launchApp.tsx';

test('a hook and a script for TikTok appear as two cards and save as a TikTok draft', async () => {
  await launchApp();
  await openTab('Create');
  await pressButton('Post Builder');
  await enterText('Topic', '5-minute desk stretches');
  await pressControl('radio', 'TikTok');
  await pressControl('checkbox', 'Caption');
  await pressControl('checkbox', 'Script');

  await pressButton('Generate');

  await screen.findByRole('button', { name: 'Save as draft', disabled: false });
  expect(screen.getAllByRole('heading', { name: /^(Hook|Caption|Carousel|Script)/ })).toHaveLength(
    2,
  );
  expect(screen.getByRole('radio', { name: SAMPLE_POST.hooks[0] })).toBeChecked();
  expect(screen.getByText(SAMPLE_POST.script[0].text)).toBeOnTheScreen();

  await pressButton('Save as draft');

  await waitForRows('select platform, hook, script from drafts', [
    { platform: 'tiktok', hook: SAMPLE_POST.hooks[0], script: SAMPLE_POST.script },
  ]);
});
