import { screen } from '@testing-library/react-native';
import { act } from 'react';

import { launchEditor } from '../../../../../test/support/app/draftEditor.ts';
import { pressButton } from '../../../../../test/support/app/interactions.ts';
import { buildDraft } from '../../../../../test/support/builders.ts';

const slides = Array(3).fill({ heading: 'Twist', text: '' });
const script = [{ label: 'Open', text: 'Hello', seconds: 3 }];

function listViews(root = screen.container) {
  return root.queryAll(() => true);
}

function describeView({ type, props, children }) {
  return props['aria-label'] ?? (type === 'Text' ? children.join('') : type);
}

/** Synchronous, so that no timer or response can render in the meantime. */
function typeCharacter(label) {
  const { value, onChangeText } = screen.getByLabelText(label).props;
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  act(() => onChangeText(`${value}!`));
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** Describes the native views, of covered screens too, that a keystroke gives new props. */
function listViewsRenderedByKeystroke(label) {
  // The first keystroke also flushes renders that were already scheduled.
  typeCharacter(label);
  const previousProps = new Set(listViews().map(({ props }) => props));

  typeCharacter(label);

  return listViews()
    .filter(({ props }) => !previousProps.has(props))
    .map(describeView);
}

test('a keystroke re-renders only its field and the counter', async () => {
  await launchEditor(buildDraft({ slides, script }));

  expect(listViewsRenderedByKeystroke('Caption')).toEqual(['Caption', '146 / 2,200']);
});

test('with a tip, a keystroke re-renders nothing more than the tip line', async () => {
  await launchEditor(buildDraft({ slides, script, cta: 'Visit example.com/desk' }));
  const tipViews = listViews(screen.getByRole('button', { name: /1 tip/ })).map(describeView);

  const views = listViewsRenderedByKeystroke('Caption');

  expect(views.filter((view) => !tipViews.includes(view))).toEqual(['Caption', '134 / 2,200']);
});

test('a keystroke in a slide re-renders only its field', async () => {
  await launchEditor(buildDraft({ slides, script }));
  await pressButton('Slide 2, Twist');

  expect(listViewsRenderedByKeystroke('Slide 2 heading')).toEqual(['Slide 2 heading']);
});
