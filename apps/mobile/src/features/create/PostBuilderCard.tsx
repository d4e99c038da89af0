import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export function PostBuilderCard(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable aria-label="Post Builder" onPress={() => navigation.navigate('PostBuilder')}>
      <Card variant="accent" style={styles.card}>
        <View style={styles.texts}>
          <Text variant="title" color="onAccent" style={styles.title}>
            Post Builder
          </Text>
          <Text color="onAccent">Hooks, captions, carousels and scripts from one topic</Text>
        </View>
        <View style={styles.iconCircle}>
          <Icon source={Sparkles} size={26} color="accent" />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 26, lineHeight: 32 },
  iconCircle: { padding: 15, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
