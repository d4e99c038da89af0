import { type ThumbnailConcept, TITLE_COUNT } from '@creator-planner/core/generation/ytLab';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/tokens.ts';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout.ts';

import { ThumbnailSketch } from './ThumbnailSketch.tsx';

type Sketch = Omit<ThumbnailConcept, 'subject'>;

const BACK_SKETCH: Sketch = { overlayText: 'Would you click?', emotion: 'curiosity' };
const FRONT_SKETCH: Sketch = { overlayText: 'Your next video', emotion: 'surprise' };

export function LabIntroduction(): ReactNode {
  const sketchWidth = useIsCompactLayout() ? 112 : 184;

  return (
    <View style={styles.container}>
      <View style={styles.backSketch}>
        <ThumbnailSketch {...BACK_SKETCH} width={sketchWidth} />
      </View>
      <View style={styles.frontSketch}>
        <ThumbnailSketch {...FRONT_SKETCH} width={sketchWidth} />
      </View>
      <Text variant="subheading" style={styles.text}>
        Plan the click before you film
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {`Get up to ${TITLE_COUNT.max} titles, plus thumbnail ideas to shoot on your phone.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  backSketch: { transform: [{ translateX: -44 }, { rotate: '-6deg' }] },
  frontSketch: {
    marginTop: -spacing.lg,
    marginBottom: spacing.lg,
    transform: [{ translateX: 44 }, { rotate: '4deg' }],
  },
  text: { marginTop: spacing.xs, textAlign: 'center' },
});
