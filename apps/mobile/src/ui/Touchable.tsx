import { type ReactNode, useState } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../services/ServicesContext.ts';

import { durations } from './tokens.ts';
import { useDoubleTapGuard } from './useDoubleTapGuard.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SELECTION_ROLES = ['checkbox', 'radio', 'tab', 'switch'];

/** The base of every tappable element: press feedback, and a haptic tick for selection roles. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  const { haptics } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const shouldReduceMotion = useReducedMotion();
  const acceptPress = useDoubleTapGuard(props['aria-label']);

  function handlePress(event: GestureResponderEvent): void {
    if (!acceptPress(event)) return;
    if (SELECTION_ROLES.includes(role)) haptics.playFeedback('selection');
    onPress?.();
  }

  return (
    <AnimatedPressable
      // iOS has no trait for a tab, so VoiceOver would announce no role.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? 0.7 : 1,
          transform: [{ scale: isPressed && !shouldReduceMotion ? 0.985 : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durations.fast,
        },
      ]}
      {...props}
    />
  );
}
