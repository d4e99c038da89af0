import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from './theme.ts';
import { useToastClearance } from './toastClearance.ts';
import { spacing } from './tokens.ts';

interface ScreenProps {
  children: ReactNode;
  /** Holds the primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false if a child such as `List` scrolls. The child then applies the screen's padding. */
  isScrollable?: boolean;
  /** Pass false if the route hides the stack's header, so the screen clears the status bar. */
  hasHeader?: boolean;
}

/** The frame of a stack screen: background, safe areas, scrolling and the keyboard. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  hasHeader = true,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  // An open keyboard covers the bottom inset, so the footer moves down by the same amount.
  const footerInset = Math.max(insets.bottom - spacing.sm, 0);
  const footerHeight = footer ? measuredFooterHeight - footerInset : 0;
  useToastClearance(footerHeight);

  return (
    <View style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}

      {footer && (
        <KeyboardStickyView
          offset={{ opened: footerInset }}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: footerInset + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
