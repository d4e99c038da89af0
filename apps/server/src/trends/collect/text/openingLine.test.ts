import { expect, test } from 'vitest';

import { extractOpeningLine } from './openingLine.ts';

test.each([
  ['Would you try this at home?? 😅 #fitness #gym', 'Would you try this at home?'],
  ['My #stair workout for busy days\nMore below', 'My stair workout for busy days'],
  ['🔥🔥\n.\n• Ten minutes is enough today', 'Ten minutes is enough today'],
  ['Start small. Stay with it. Follow @gym for more.', 'Start small. Stay with it.'],
  ['Legs day without a gym 💪 Shoes from somewhere', 'Legs day without a gym'],
  ['The #1 mistake on the stairs . . . #fitness', 'The #1 mistake on the stairs'],
  ['𝐓𝐡𝐫𝐞𝐞 moves for tight hips', 'Three moves for tight hips'],
  ['Follow along with this warm-up', 'Follow along with this warm-up'],
  ['每天十分钟在家练出好身材 #健身', '每天十分钟在家练出好身材'],
  ['A null\0 character is not storable', 'A null character is not storable'],
])('the caption %j opens with %j', (caption, expected) => {
  expect(extractOpeningLine(caption, 90)).toBe(expected);
});

test.each([
  '',
  '#fitness #gym#workout #fyp',
  'Monday mood 😎',
  'Follow @gym for more workouts like this',
  'Tag someone who needs to see this',
  'Get my full plan at https://example.com today',
])('the caption %j has no opening line', (caption) => {
  expect(extractOpeningLine(caption, 90)).toBeNull();
});

test('a long first sentence is cut after a whole word', () => {
  expect(extractOpeningLine('Nobody mentions how boring stretching is', 26)).toBe(
    'Nobody mentions how…',
  );
});
