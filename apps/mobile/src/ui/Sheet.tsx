import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text.tsx';
import { createStyles } from './theme.ts';
import { hideToast } from './toast.ts';
import { durations, radii, sizes, spacing } from './tokens.ts';
import { useAndroidBackButton } from './useAndroidBackButton.ts';
import type { SheetState } from './useSheet.ts';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.host}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

interface SheetProps {
  state: SheetState;
  title?: string;
  /** Pass true if the content is a `SheetList`. The sheet then has a fixed height. */
  hasList?: boolean;
  /** Mounted only while the sheet is open, outside the screen's React contexts. */
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: durations.slow };
const LIST_SNAP_POINTS = ['75%'];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
      accessibilityHint=""
    />
  );
}

function OpenSheet({ state, title, hasList = false, children }: SheetProps): ReactNode {
  const { phase, close, handleClosed } = state;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const setOpenSheetCount = use(SetOpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  useEffect(() => {
    if (phase === 'closing') {
      modalRef.current?.dismiss();
      return;
    }

    // Either would cover the sheet's buttons.
    Keyboard.dismiss();
    hideToast();
    modalRef.current?.present();
  }, [phase]);

  useAndroidBackButton(phase === 'open', close);

  const dialog = (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={() => close()}
      style={
        hasList ? styles.listFrame : [styles.content, { paddingBottom: insets.bottom + spacing.md }]
      }
    >
      {title !== undefined && <SheetHeader title={title} />}
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleClosed}
      // A drag can interrupt the closing animation and let the sheet settle open again.
      onChange={(index) => {
        if (index >= 0 && phase === 'closing') modalRef.current?.dismiss();
      }}
      // Otherwise iOS exposes the whole sheet as one accessibility element.
      accessible={false}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      // Leaves horizontal drags to the scrollers inside the sheet.
      activeOffsetY={[-spacing.sm, spacing.sm]}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      {hasList ? dialog : <BottomSheetScrollView>{dialog}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}

/** A bottom sheet for a picker, menu or confirmation. A form belongs on a screen of its own. */
export function Sheet(props: SheetProps): ReactNode {
  return props.state.phase === 'closed' ? null : <OpenSheet {...props} />;
}

export function SheetHeader({
  title,
  accessory,
}: {
  title: string;
  accessory?: ReactNode;
}): ReactNode {
  return (
    <View style={useStyles().header}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

export function SheetList<Item>(props: FlashListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const renderScrollComponent = useBottomSheetScrollableCreator();

  return (
    <FlashList
      renderScrollComponent={renderScrollComponent}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  host: { flex: 1 },
  background: {
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  listFrame: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
