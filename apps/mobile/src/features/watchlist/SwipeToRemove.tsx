import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { durations, spacing } from '../../ui/tokens.ts';

/** Releasing beyond this distance removes the item. It is also the width of the label. */
const REMOVE_DISTANCE = 88;

interface SwipeToRemoveProps {
  /** Identifies the gesture. */
  name: string;
  onRemove: () => void;
  /** Must offer a button that removes the item too. */
  children: ReactNode;
}

export function SwipeToRemove({ name, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const distance = useSharedValue(0);

  const gesture = usePanGesture({
    testID: `swipe ${name}`,
    // A drag that starts vertically is left to the list.
    activeOffsetX: -spacing.md,
    failOffsetY: [-spacing.sm, spacing.sm],
    onUpdate: (event) => {
      'worklet';
      distance.set(Math.max(0, -event.translationX));
    },
    onDeactivate: (event) => {
      'worklet';
      if (!event.canceled && -event.translationX >= REMOVE_DISTANCE) scheduleOnRN(onRemove);
      else distance.set(withTiming(0, { duration: durations.fast }));
    },
  });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={contentStyle}>
        {children}
        <View aria-hidden style={styles.underlay}>
          <View style={styles.label}>
            <Icon source={Trash2} color="onPrimary" />
            <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
              Remove
            </Text>
          </View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  // Sits just past the right edge, and moves in with the content.
  underlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
  label: { width: REMOVE_DISTANCE, alignItems: 'center', gap: 2 },
}));
