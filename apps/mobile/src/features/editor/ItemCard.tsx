import { capitalizeText } from '@creator-planner/core/text/capitalizeText';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { durations, spacing } from '../../ui/tokens.ts';

interface ItemCardProps {
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  children: ReactNode;
}

const MOVE_TRANSITION = LinearTransition.duration(durations.fast);

/** The frame of a slide or script section, with the buttons that move and remove it. */
export function ItemCard({
  itemName,
  index,
  itemCount,
  onMove,
  onRemove,
  children,
}: ItemCardProps): ReactNode {
  const name = `${itemName} ${index + 1}`;

  return (
    <Animated.View layout={MOVE_TRANSITION}>
      <Card variant="rows" style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
            {capitalizeText(name)}
          </Text>
          {itemCount > 1 && (
            <>
              <IconButton
                icon={ArrowUp}
                label={`Move ${name} up`}
                variant="plain"
                disabled={index === 0}
                onPress={() => onMove(index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={`Move ${name} down`}
                variant="plain"
                disabled={index === itemCount - 1}
                onPress={() => onMove(index + 1)}
              />
            </>
          )}
          <IconButton icon={Trash} label={`Remove ${name}`} variant="plain" onPress={onRemove} />
        </View>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.md,
  },
  title: { flex: 1 },
});
