import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { useToastClearance } from './toastClearance.ts';
import { spacing } from './tokens.ts';

interface TabScreenProps {
  title: string;
  subtitle: string;
  accessory?: ReactNode;
  /** Pass false if a child such as `List` scrolls. The child then applies the screen's padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

const MAX_TAB_BAR_HEIGHT = 68;

/** The frame of a tab: a large title above content that scrolls to the top on a tab press. */
export function TabScreen({
  title,
  subtitle,
  accessory,
  isScrollable = true,
  children,
}: TabScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  useToastClearance(MAX_TAB_BAR_HEIGHT);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {accessory}
      </View>

      {isScrollable ? (
        <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
