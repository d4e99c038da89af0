import { screen, within } from '@testing-library/react-native';

import { launchEditor } from '../support/app/draftEditor.ts';
import { pressButton, waitForRows } from '../support/app/interactions.ts';

test('an audit shows five sub-scores and stores their sum as the Creator Score', async () => {
  await launchEditor();

  await pressButton('Audit');
  await screen.findByRole('button', { name: 'Audit again' });

  const subScores = screen.getAllByRole('progressbar').map((bar) => bar.props['aria-valuenow']);
  const sum = subScores.reduce((total, score) => total + score);
  expect(subScores.filter((score) => score >= 0 && score <= 20)).toHaveLength(5);
  expect(within(screen.getByRole('summary')).getByText(String(sum))).toBeOnTheScreen();
  await waitForRows('select last_score from drafts', [{ lastScore: sum }]);
});
