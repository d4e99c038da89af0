import { PLATFORM_NAMES } from '@creator-planner/core/platforms';
import type { Idea } from '@creator-planner/core/records/idea';
import { formatAge } from '@creator-planner/core/time/dateText';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalSelector } from '../../data/useLocalValue.ts';
import { useNow } from '../../data/useNow.ts';
import { Badge, BadgeRow } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

import { SAMPLE_IDEA_IDS } from './useIdeaGeneration.ts';

interface IdeaCardProps {
  idea: Idea;
  onOpenMenu: () => void;
  children: ReactNode;
}

/** The frame and header that the cards of all three stages share. */
export function IdeaCard({ idea, onOpenMenu, children }: IdeaCardProps): ReactNode {
  const now = useNow();
  const isSample = useLocalSelector(SAMPLE_IDEA_IDS, (ids) => ids.includes(idea.id));
  const platform = idea.stage === 'raw' ? null : idea.suggestedPlatform;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <BadgeRow>
          {platform ? (
            <Badge label={`Best on ${PLATFORM_NAMES[platform]}`} icon={platform} tint={platform} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {`Added ${formatAge(idea.createdAt, now)}`}
            </Text>
          )}
          {isSample && idea.stage !== 'raw' && <Badge label="Sample" tint="warning" />}
          {idea.isConflictCopy && <Badge label="Conflict copy" tint="warning" />}
        </BadgeRow>
        <IconButton
          icon={Ellipsis}
          label="Idea options"
          variant="plain"
          color="text"
          onPress={onOpenMenu}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacing.md, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
