import { screen, within } from '@testing-library/react-native';

import { pressButton, pressControl, waitForRows } from '../support/app/interactions.ts';
import { generateResult, launchTool } from '../support/app/toolInteractions.ts';

/** Each displayed title, with the character count that is displayed under it. */
function listTitleRows() {
  return screen.getAllByRole('button', { name: /\d+\/70 characters$/ }).map((row) => {
    const [titleText, countText] = within(row).getAllByText(/./);
    return { title: titleText.children[0], count: Number.parseInt(countText.children[0]) };
  });
}

async function generateTitles() {
  await launchTool('YouTube Lab');
  await generateResult();
  return listTitleRows();
}

test('the lab lists 5 to 10 titles of at most 70 characters, each with its count', async () => {
  const rows = await generateTitles();

  expect(rows.length).toBeGreaterThanOrEqual(5);
  expect(rows.length).toBeLessThanOrEqual(10);
  for (const { title, count } of rows) {
    expect(title).toHaveLength(count);
    expect(count).toBeLessThanOrEqual(70);
  }
});

test('starring a title and saving adds a title item to the Library', async () => {
  const [, { title }] = await generateTitles();

  await pressControl('checkbox', `Star ${title}`);
  await pressButton('Save 1 to Library');

  await waitForRows('select kind, text from library_items', [{ kind: 'title', text: title }]);
});
