import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LabelledAction } from './Banner.tsx';
import { Button } from './Button.tsx';
import { Card } from './Card.tsx';
import { Icon, type IconSource } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { radii, spacing } from './tokens.ts';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
}

const CARD_ROTATIONS = ['-5deg', '3deg'];

function Illustration({ icon }: { icon: IconSource }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.illustration}>
      {CARD_ROTATIONS.map((rotate) => (
        <Card key={rotate} style={[styles.card, { transform: [{ rotate }] }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
      <View style={styles.iconCircle}>
        <Icon source={icon} size={26} color="onAccent" />
      </View>
    </View>
  );
}

/** For first use, no search results, and an error with retry. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <Text role="heading" variant="heading" style={styles.centered}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="plain" size="small" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: '18%',
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  illustration: { width: 220, justifyContent: 'center', marginBottom: spacing.xl },
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, marginVertical: -6 },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 11, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '55%' },
  iconCircle: {
    position: 'absolute',
    right: -spacing.md,
    padding: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  centered: { textAlign: 'center' },
  action: { marginTop: spacing.sm },
}));
