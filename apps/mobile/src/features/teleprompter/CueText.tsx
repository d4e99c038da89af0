import type { Cue } from '@creator-planner/core/script/cues';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

interface CueTextProps {
  cue: Cue;
  index: number;
  isSectionEnd: boolean;
  fontSize: number;
  lineHeight: number;
  cueOffsets: DerivedValue<number[]>;
  scrollOffset: DerivedValue<number>;
  onHeightChange: (index: number, height: number) => void;
}

const LABEL_HEIGHT = 24;

export const CueText = memo(function CueText({
  cue,
  index,
  isSectionEnd,
  fontSize,
  lineHeight,
  cueOffsets,
  scrollOffset,
  onHeightChange,
}: CueTextProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (cueOffsets.get()[index] ?? 0) - scrollOffset.get() }],
  }));

  return (
    <Animated.View
      onLayout={(event) => onHeightChange(index, event.nativeEvent.layout.height)}
      style={[styles.cue, isSectionEnd && styles.sectionEnd, positionStyle]}
    >
      {cue.sectionLabel !== null && (
        <Text
          variant="control"
          color="accent"
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, getDirectionStyle(cue.text)]}
        >
          {cue.sectionLabel}
        </Text>
      )}
      <Text
        variant="rowTitle"
        color="onEmphasis"
        // The teleprompter has a text size control of its own.
        allowFontScaling={false}
        style={[{ fontSize, lineHeight }, getDirectionStyle(cue.text)]}
      >
        {cue.text}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  cue: { position: 'absolute', top: 0, left: 28, right: spacing.xl, paddingBottom: spacing.md },
  sectionEnd: { paddingBottom: spacing.xl + LABEL_HEIGHT },
  // The label is outside the cue's height, so a section's first line starts on the reading line.
  label: { position: 'absolute', top: -LABEL_HEIGHT, left: 0, right: 0 },
});
