import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

// Shared by all controls, because the second tap is delivered to a different one than the first.
let lastTap = { controlKey: '', timeMs: 0, pageX: 0, pageY: 0 };

/**
 * The first tap of a double tap can put another control under the finger, such as Stop in place of
 * Generate, or the next row's Remove. The returned function is false for a press on that control.
 */
export function useDoubleTapGuard(
  label: string | undefined,
): (event: GestureResponderEvent) => boolean {
  const controlKey = `${useId()}/${label}`;

  return ({ nativeEvent: { pageX, pageY } }) => {
    // A screen reader or keyboard activates a control without a position.
    if (!pageX && !pageY) return true;

    const timeMs = performance.now();
    const isSecondTap =
      timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_DISTANCE;
    if (isSecondTap && controlKey !== lastTap.controlKey) return false;

    lastTap = { controlKey, timeMs, pageX, pageY };
    return true;
  };
}
