import type { Cue, SectionHeading } from '@creator-planner/core/script/cues';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

interface CueTextProps {
  cue: Cue;
  index: number;
  nextCue: Cue | undefined;
  fontSize: number;
  lineHeight: number;
  cueOffsets: DerivedValue<number[]>;
  scrollOffset: DerivedValue<number>;
  onHeightChange: (index: number, height: number) => void;
}

interface HeadingTextProps {
  heading: SectionHeading;
  style: StyleProp<ViewStyle>;
}

function StageDirections({ texts }: { texts: string[] }): ReactNode {
  if (texts.length === 0) return null;
  const text = texts.join(' ');

  return (
    <Text color="onEmphasisSecondary" allowFontScaling={false} style={getDirectionStyle(text)}>
      {text}
    </Text>
  );
}

function HeadingText({ heading: { label, stageDirections }, style }: HeadingTextProps): ReactNode {
  return (
    <View style={[styles.heading, style]}>
      <Text
        variant="control"
        color="accent"
        allowFontScaling={false}
        numberOfLines={1}
        style={getDirectionStyle(label)}
      >
        {label}
      </Text>
      <StageDirections texts={stageDirections} />
    </View>
  );
}

/**
 * The top of a cue is its first spoken line, which reaches the reading line at `startSeconds`. A
 * heading is therefore laid out at the end of the preceding cue, or above the first cue.
 */
export const CueText = memo(function CueText({
  cue,
  index,
  nextCue,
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
      style={[styles.cue, positionStyle]}
    >
      {index === 0 && cue.heading && (
        <HeadingText heading={cue.heading} style={styles.firstHeading} />
      )}
      {cue.text !== '' && (
        <Text
          variant="rowTitle"
          color="onEmphasis"
          // The teleprompter has a text size control of its own.
          allowFontScaling={false}
          style={[{ fontSize, lineHeight }, getDirectionStyle(cue.text)]}
        >
          {cue.text}
        </Text>
      )}
      <StageDirections texts={cue.stageDirections} />
      {nextCue?.heading && <HeadingText heading={nextCue.heading} style={styles.nextHeading} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  cue: { position: 'absolute', top: 0, left: 28, right: spacing.xl, paddingBottom: spacing.md },
  heading: { paddingBottom: spacing.xs },
  firstHeading: { position: 'absolute', bottom: '100%', left: 0, right: 0 },
  nextHeading: { marginTop: spacing.xl, marginBottom: -spacing.md },
});
