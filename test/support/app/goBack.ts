import { act, screen } from '@testing-library/react-native';

/** Dismisses the top screen of the native stack, as the system's back gesture does. */
export async function goBack() {
  const topScreen = screen.container.queryAll(({ props }) => props.onDismissed).at(-1);
  await act(() => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}
