import { screen } from '@testing-library/react-native';

import { SAMPLE_POST } from '../../dev/server/sampleOutputs.ts';
import { pressButton, pressControl, waitForRows } from '../support/app/interactions.ts';
import { generateResult, launchTool } from '../support/app/toolInteractions.ts';

async function generateTikTokHookAndScript() {
  await launchTool('Post Builder');
  await pressControl('radio', 'TikTok');
  await pressControl('checkbox', 'Caption');
  await pressControl('checkbox', 'Script');
  await generateResult();
}

test('a hook and a script appear as two cards', async () => {
  await generateTikTokHookAndScript();

  const cardHeadings = screen.getAllByRole('heading', { name: /^(Hook|Caption|Carousel|Script)/ });
  expect(cardHeadings).toHaveLength(2);
  expect(screen.getByRole('radio', { name: SAMPLE_POST.hooks[0] })).toBeChecked();
  expect(screen.getByText(SAMPLE_POST.script[0].text)).toBeOnTheScreen();
});

test('saving the cards creates a TikTok draft', async () => {
  await generateTikTokHookAndScript();

  await pressButton('Save as draft');

  await waitForRows('select platform, hook, script from drafts', [
    { platform: 'tiktok', hook: SAMPLE_POST.hooks[0], script: SAMPLE_POST.script },
  ]);
});
