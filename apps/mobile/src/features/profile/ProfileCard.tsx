import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { Profile } from '@creator-planner/core/records/profile';
import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import { truncateGraphemes } from '@creator-planner/core/text/graphemes';
import { formatCount } from '@creator-planner/core/text/numberText';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, sizes, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface ProfileCardProps {
  profile: Profile;
  onPress: () => void;
}

function getInitials(niche: string): string {
  const words = niche.split(/[\s\p{P}]+/u).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => truncateGraphemes(word, 1).toUpperCase())
    .join('');
}

export function ProfileCard({ profile, onPress }: ProfileCardProps): ReactNode {
  const styles = useStyles();
  const { niche, platforms, weeklyTarget } = profile;
  const targetText = `${formatCount(weeklyTarget, 'post')} a week`;
  const platformNames = platforms.map((platform) => PLATFORM_NAMES[platform]);

  return (
    <Touchable
      aria-label={['Edit profile', niche, ...platformNames, targetText].join(', ')}
      onPress={onPress}
    >
      <Card variant="emphasis" style={styles.card}>
        <View style={styles.avatar}>
          <Text variant="subheading" color="onAccent" maxFontSizeMultiplier={1}>
            {getInitials(niche)}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="heading" color="onEmphasis" numberOfLines={3}>
            {capitalizeText(niche)}
          </Text>
          <View style={styles.details}>
            {platforms.map((platform) => (
              <Icon key={platform} source={platform} size={14} color="onEmphasisSecondary" />
            ))}
            <Text variant="caption" color="onEmphasisSecondary">
              {targetText}
            </Text>
          </View>
        </View>
        <Icon source={Pencil} size={18} color="onEmphasis" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
