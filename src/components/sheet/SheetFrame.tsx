import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { useAnnouncement } from '../useAnnouncement';
import { useBackButton } from '../useBackButton';
import { useIsKeyboardVisible } from '../useIsKeyboardVisible';
import { useSheetEntry } from './sheetContexts';
import { SheetScrollView } from './SheetScrollView';
import { SheetSurface } from './SheetSurface';

export type SheetFrameProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** `content` fits the sheet to what it holds. `full` suits forms, and content with drag gestures. */
  size?: 'content' | 'full';
  /** The main actions, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Shown above the footer, where it is visible at any scroll offset. */
  errorMessage?: string | null;
  /** Whenever this value changes, the content scrolls to its first field error, or else to its top. */
  scrollResetKey?: unknown;
}>;

type Props = SheetFrameProps & { canSwipeToClose: boolean; onRequestClose(): void };

/** The layout of a sheet: header, scrolling content and footer. */
export function SheetFrame(props: Props): ReactElement {
  const { title, subtitle, size = 'content', footer, errorMessage, onRequestClose } = props;
  const styles = useStyles();
  const { isActive, isClosing } = useSheetEntry();
  const { bottom } = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : bottom;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer || errorMessage);

  useAnnouncement(isActive ? title : null);
  useBackButton(isActive ? onRequestClose : null);

  return (
    <SheetSurface
      contentHeight={size === 'full' ? null : headerHeight + bodyHeight + footerHeight}
      canSwipeToClose={props.canSwipeToClose}
      isContentDraggable={size === 'content'}
      onBackdropPress={() => isActive && onRequestClose()}
    >
      <View
        collapsable={false}
        role="dialog"
        aria-modal={isActive}
        aria-label={title}
        onAccessibilityEscape={onRequestClose}
        style={styles.dialog}
      >
        <View
          style={styles.header}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.titles}>
            <AppText variant="title" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="captionStrong" color="primary" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={onRequestClose} />
        </View>
        <SheetScrollView onHeightChange={setBodyHeight} resetKey={props.scrollResetKey}>
          {props.children}
        </SheetScrollView>
        <View
          style={[
            hasFooter && styles.footer,
            hasFooter && size === 'full' && styles.pinnedFooter,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          {footer}
        </View>
        {isClosing && <View style={styles.touchBlocker} />}
      </View>
    </SheetSurface>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.sm },
  pinnedFooter: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // Absorbs the second tap of a double tap while the sheet slides away.
  touchBlocker: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
