import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton, type IconButtonProps } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { sizes, spacing } from './tokens.ts';

// The native header has a fixed height, so its text cannot scale as far as the content's.
const MAX_FONT_SCALE = 1.15;

interface HeaderTitleProps {
  title: string;
  /** A string, or a component that renders one. */
  subtitle?: ReactNode;
}

export function HeaderTitle({ title, subtitle }: HeaderTitleProps): ReactNode {
  const maxWidth = useWindowDimensions().width - 2 * (sizes.touchTarget + spacing.xxl);

  return (
    <View style={[styles.titles, { maxWidth }]}>
      <Text
        role="heading"
        variant="rowTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

export function HeaderButton(props: IconButtonProps): ReactNode {
  // iOS draws its own round background behind a header item.
  return (
    <IconButton variant={Platform.OS === 'ios' ? 'plain' : 'outlined'} color="text" {...props} />
  );
}

/** Configures the native stack's header from inside a screen. It renders nothing in place. */
export function ScreenHeader({
  title,
  subtitle,
  action,
}: HeaderTitleProps & { action?: IconButtonProps }): ReactNode {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
      headerRight: action && (() => <HeaderButton {...action} />),
    });
  }, [navigation, title, subtitle, action]);

  return null;
}

const styles = StyleSheet.create({
  titles: { alignItems: 'center' },
});
