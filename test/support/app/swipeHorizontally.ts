import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Drags the swipe gesture called `name` by `translationX` points and releases it. */
export async function swipeHorizontally(name, translationX) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(`swipe ${name}`), [{ translationX, velocityX: 0 }]),
  );
}
