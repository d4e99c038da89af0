import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../ui/Text.tsx';
import { radii, spacing } from '../../ui/tokens.ts';

interface MediaPlaceholderProps {
  icon: LucideIcon;
  label: string;
  minHeight: number;
  color: string;
  backgroundColor: string;
}

/** Occupies the area of the photo or video that the creator adds in the platform's own app. */
export function MediaPlaceholder({
  icon: MediaIcon,
  label,
  minHeight,
  color,
  backgroundColor,
}: MediaPlaceholderProps): ReactNode {
  return (
    <View style={{ backgroundColor }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="none">
          <Path d="M0 62Q32 54 70 63T160 58V90H0Z" fill={color} fillOpacity={0.08} />
          <Path d="M0 82Q44 90 92 76T160 80V90H0Z" fill={color} fillOpacity={0.1} />
        </Svg>
      </View>
      <View style={[styles.content, { minHeight }]}>
        <View aria-hidden style={[styles.iconCircle, { backgroundColor: color }]}>
          <MediaIcon size={22} color={backgroundColor} />
        </View>
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  iconCircle: { padding: 14, borderRadius: radii.pill },
  label: { textAlign: 'center' },
});
