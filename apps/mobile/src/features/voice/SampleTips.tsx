import Heart from 'lucide-react-native/icons/heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Section } from '../../ui/SectionHeader.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

const TIPS = [
  { icon: PenLine, text: 'You wrote every word yourself' },
  { icon: Heart, text: 'You’d happily post it again' },
  { icon: Shuffle, text: 'It shows another side of you' },
];

export function SampleTips(): ReactNode {
  return (
    <Section title="What makes a good sample">
      <Card style={styles.card}>
        {TIPS.map(({ icon, text }) => (
          <View key={text} style={styles.row}>
            <IconTile icon={icon} tint="neutral" size={32} />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
