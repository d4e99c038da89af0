import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import SquarePen from 'lucide-react-native/icons/square-pen';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from '../ui/Icon.tsx';
import { Text } from '../ui/Text.tsx';
import { createStyles } from '../ui/theme.ts';
import { radii, spacing } from '../ui/tokens.ts';
import { Touchable } from '../ui/Touchable.tsx';

import type { TabParamList } from './routes.ts';

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Trends: TrendingUp,
  Create: SquarePen,
  Planner: CalendarDays,
  Library: Bookmark,
  Profile: CircleUserRound,
};

// Five labels share the width of the screen.
const MAX_FONT_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab({ key, name }: { key: string; name: string }): void {
    // The active tab's list scrolls to the top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
              <Icon
                source={TAB_ICONS[route.name as keyof TabParamList]}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              />
            </View>
            <Text
              variant="badge"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  iconPill: {
    paddingHorizontal: 18,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIconPill: { backgroundColor: colors.accent },
}));
