import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';
import { useSheetEntry } from './sheetContexts';

type Props = PropsWithChildren<{
  /** The height that the content needs, or `null` for all. The sheet stops at the top inset. */
  contentHeight: number | null;
  canSwipeToClose: boolean;
  isContentDraggable: boolean;
  onBackdropPress(): void;
}>;

const HANDLE_HEIGHT = 20;
const ANIMATION = { duration: 240 };

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/**
 * Carries the props that change on every edit of a form past the library's component, which is
 * expensive to render and also creates the backdrop itself.
 */
const SurfaceContext = createContext<Partial<Pick<Props, 'children' | 'onBackdropPress'>>>({});

function Content(): ReactNode {
  return useContext(SurfaceContext).children;
}
const CONTENT = <Content />;

/** The library's own press handling would close a sheet without asking about its edits. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Pressable
        testID="sheet-backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={useContext(SurfaceContext).onBackdropPress}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

/** The sliding surface of a sheet and its backdrop: all the configuration of the sheet library. */
export function SheetSurface(props: Props): ReactElement {
  const { contentHeight, canSwipeToClose, isContentDraggable, onBackdropPress, children } = props;
  const { isClosing, remove } = useSheetEntry();
  const sheetRef = useRef<BottomSheet>(null);
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const snapPoints = useMemo(
    () => [contentHeight === null ? '100%' : contentHeight + HANDLE_HEIGHT],
    [contentHeight],
  );

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // The library drops a close that arrives before its first layout, so removal cannot wait for onClose.
    const timer = setTimeout(remove, ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing, remove]);

  return (
    <SurfaceContext value={{ children, onBackdropPress }}>
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        enablePanDownToClose={canSwipeToClose}
        enableContentPanningGesture={isContentDraggable}
        animationConfigs={ANIMATION}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        // adjustResize makes the library ignore the keyboard, which then covers inputs under edge-to-edge.
        android_keyboardInputMode="adjustPan"
        // An accessible container would make VoiceOver read the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={Background}
        backdropComponent={Backdrop}
        onClose={remove}
      >
        {CONTENT}
      </BottomSheet>
    </SurfaceContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
}));
