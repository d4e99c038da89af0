import { INSTAGRAM_FORMATS, type InstagramFormat } from '@creator-planner/core/generation/igLab';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from '../../../ui/CheckCircle.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Section } from '../../../ui/SectionHeader.tsx';
import { SelectableCard } from '../../../ui/SelectableCard.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/tokens.ts';

interface FormatPickerProps {
  value: InstagramFormat;
  onChange: (format: InstagramFormat) => void;
}

export const FORMAT_OPTIONS = {
  reel: { name: 'Reel', description: 'What to film and say, shot by shot', icon: Clapperboard },
  carousel: {
    name: 'Carousel',
    description: 'Slides, and the photos to take',
    icon: GalleryHorizontalEnd,
  },
  single_image: {
    name: 'Single image',
    description: 'One photo and a longer caption',
    icon: Image,
  },
} satisfies Record<InstagramFormat, object>;

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactNode {
  return (
    <Section title="Format">
      <View role="radiogroup" style={styles.options}>
        {INSTAGRAM_FORMATS.map((format) => {
          const { name, description, icon } = FORMAT_OPTIONS[format];
          return (
            <SelectableCard
              key={format}
              role="radio"
              aria-label={name}
              accessibilityHint={description}
              isSelected={format === value}
              onPress={() => onChange(format)}
              style={styles.option}
            >
              <IconTile icon={icon} tint="instagram" size={48} />
              <View style={styles.texts}>
                <Text variant="rowTitle">{name}</Text>
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              </View>
              <CheckCircle isChecked={format === value} />
            </SelectableCard>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        Each comes with hooks, a caption and hashtags.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, marginBottom: spacing.md },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
