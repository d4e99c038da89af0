import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card.tsx';
import { getDirectionStyle } from '../../ui/getDirectionStyle.ts';
import { Text } from '../../ui/Text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { fonts, radii, spacing } from '../../ui/tokens.ts';

interface ImprovementCardProps {
  caption: string;
  title: string;
  button?: ReactNode;
  children?: ReactNode;
}

export function ImprovementCard({
  caption,
  title,
  button,
  children,
}: ImprovementCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Card>
      <View style={styles.header}>
        <View accessible style={styles.titles}>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
          <Text variant="rowTitle" style={getDirectionStyle(title)}>
            {title}
          </Text>
        </View>
        {button}
      </View>
      {children}
    </Card>
  );
}

/** Text that an improvement removes or inserts. Renders nothing for blank text. */
export function Passage({ kind, text }: { kind: 'removed' | 'inserted'; text: string }): ReactNode {
  const styles = useStyles();
  if (text.trim() === '') return null;

  return (
    <Text
      aria-label={`${kind === 'removed' ? 'Before' : 'After'}: ${text}`}
      style={[styles.passage, styles[kind], getDirectionStyle(text)]}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  titles: { flexGrow: 1, flexBasis: 130 },
  passage: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerBackground,
    textDecorationLine: 'line-through',
  },
  inserted: {
    color: colors.success,
    backgroundColor: colors.successBackground,
    fontFamily: fonts.medium,
  },
}));
