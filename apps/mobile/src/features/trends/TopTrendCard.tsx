import type { Trend } from '@creator-planner/core/api/trends';
import {
  formatTrendFigure,
  getTrendHistory,
  usesViewCount,
} from '@creator-planner/core/trends/evidence';
import { FRESHNESS_NAMES, getFreshness } from '@creator-planner/core/trends/freshness';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  appendChange,
  formatTrendType,
  getFigureName,
  SOURCE_NAMES,
} from '../../components/trends/trendText.ts';
import { WatchToggle } from '../../components/trends/WatchToggle.tsx';
import { useNow } from '../../data/useNow.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Sparkline } from '../../ui/Sparkline.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

import { MomentumBar } from './MomentumBar.tsx';

export function TopTrendCard({ trend }: { trend: Trend }): ReactNode {
  const navigation = useNavigation();
  const freshness = getFreshness(trend.observedAt, useNow());
  const figure = formatTrendFigure(trend);
  const history = getTrendHistory(trend);

  return (
    <Card variant="emphasis" style={styles.card}>
      <View style={styles.header}>
        <Icon source={trend.platform} size={15} color="onEmphasisSecondary" />
        <Text variant="caption" color="onEmphasisSecondary" style={styles.growing}>
          {[formatTrendType(trend), FRESHNESS_NAMES[freshness], SOURCE_NAMES[trend.source]].join(
            ' · ',
          )}
        </Text>
        <WatchToggle trend={trend} tint="onEmphasis" />
      </View>

      <Touchable
        onPress={() => navigation.navigate('TrendDetail', { trendId: trend.id })}
        style={styles.body}
      >
        <Text variant="heading" color="onEmphasis" numberOfLines={3} style={styles.title}>
          {trend.title}
        </Text>

        <View style={styles.evidence}>
          {figure !== null && (
            <View>
              <Text variant="display" color="accent">
                {figure}
              </Text>
              <Text variant="caption" color="onEmphasisSecondary">
                {appendChange(getFigureName(trend), trend)}
              </Text>
            </View>
          )}
          <View style={styles.growing}>
            {history && <Sparkline points={history.points} color="accent" height={60} />}
            {!history && !usesViewCount(trend) && <MomentumBar momentum={trend.momentum} />}
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  body: { gap: spacing.sm },
  title: { fontSize: 25, lineHeight: 30 },
  evidence: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxl },
  growing: { flex: 1 },
});
