import { formatCount } from '@creator-planner/core/text/numberText';
import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGate } from '../../data/useGate.ts';
import { useRecords } from '../../data/useRecords.ts';
import { Card } from '../../ui/Card.tsx';
import type { Tint } from '../../ui/colors.ts';
import type { IconSource } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface ToolCardProps {
  route: 'Pipeline' | 'AuditSource' | 'InstagramLab' | 'YouTubeLab';
  title: string;
  description: string;
  icon: IconSource;
  tint: Tint;
}

/** Two cards fit a row at the default text size, and one with large text. */
const MIN_CARD_WIDTH = 136;

function ToolCard({ route, title, description, icon, tint }: ToolCardProps): ReactNode {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => navigation.navigate(route)}
      style={[styles.cell, { flexBasis: MIN_CARD_WIDTH * Math.max(1, fontScale) }]}
    >
      <Card style={styles.card}>
        <IconTile icon={icon} tint={tint} />
        <View>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function ToolGrid(): ReactNode {
  const isYouTubeLabEnabled = useGate('yt_lab_enabled');
  const pendingIdeaCount = useRecords('ideas').filter((idea) => idea.stage !== 'ready').length;

  return (
    <View style={styles.grid}>
      <ToolCard
        route="Pipeline"
        title="Pipeline"
        description={
          pendingIdeaCount > 0
            ? `${formatCount(pendingIdeaCount, 'idea')} waiting`
            : 'From notes to posts'
        }
        icon={Columns3}
        tint="warning"
      />
      <ToolCard
        route="AuditSource"
        title="Post Audit"
        description="Score before you post"
        icon={Gauge}
        tint="success"
      />
      <ToolCard
        route="InstagramLab"
        title="Instagram Lab"
        description="Reels and carousels"
        icon="instagram"
        tint="instagram"
      />
      {isYouTubeLabEnabled && (
        <ToolCard
          route="YouTubeLab"
          title="YouTube Lab"
          description="Titles and thumbnails"
          icon="youtube"
          tint="youtube"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, padding: spacing.md },
});
