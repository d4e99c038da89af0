import { getTextDirection } from '@creator-planner/core/preview/textDirection';
import type { TextStyle } from 'react-native';

/** Aligns `text` by its own writing system. React Native aligns by the app's layout direction. */
export function getDirectionStyle(text: string): TextStyle {
  const writingDirection = getTextDirection(text);
  return { writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' };
}
