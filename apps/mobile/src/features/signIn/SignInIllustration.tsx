import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreBadge } from '../../components/drafts/ScoreBadge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { PlatformRow } from '../../ui/PlatformRow.tsx';
import { Sparkline } from '../../ui/Sparkline.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';

const CHART_POINTS = [60, 68, 70, 81, 94].map((value, index) => ({
  date: `2027-01-0${index + 1}`,
  value,
}));

/** A trend, a hook and a scheduled post: the app's main path in one picture. */
export function SignInIllustration(): ReactNode {
  return (
    <Card aria-hidden variant="emphasis" style={styles.frame}>
      <Card variant="rows" style={styles.trend}>
        <PlatformRow platform="tiktok" title="Desk resets" subtitle="TikTok · New">
          <Sparkline points={CHART_POINTS} color="success" width={48} height={28} />
          <Text variant="heading">94</Text>
        </PlatformRow>
      </Card>

      <Card variant="accent" style={styles.hook}>
        <Text variant="heading" color="onAccent">
          {'“Your back isn’t tired.\nIt’s bored.”'}
        </Text>
      </Card>

      <Card style={styles.slot}>
        <Icon source={CalendarDays} size={18} />
        <Text variant="rowTitle">Wed 18:00</Text>
        <View>
          <ScoreBadge score={86} />
        </View>
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  trend: { transform: [{ rotate: '-3deg' }] },
  hook: { marginLeft: spacing.xl, transform: [{ rotate: '2deg' }] },
  slot: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.xs,
    paddingVertical: spacing.md,
    transform: [{ rotate: '-2deg' }],
  },
});
