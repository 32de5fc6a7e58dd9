import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { spacing } from '../theme/measures';
import { createPaperStyle } from '../theme/surfaces';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import type { ToastType } from './toast';

/** Keeps a toast above the tab bar and above a sheet's footer. */
const BOTTOM_BAR_CLEARANCE = 84;

const VARIANT_STYLES = {
  success: { icon: 'check', iconColor: 'primary', background: 'primaryContainer' },
  info: { icon: 'info', iconColor: 'info', background: 'surface' },
  error: { icon: 'warning', iconColor: 'error', background: 'errorContainer' },
  celebration: { icon: 'star', iconColor: 'text', background: 'highlight' },
} as const;

function ToastCard({ type, text1, text2 }: ToastConfigParams<unknown>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, iconColor, background } = VARIANT_STYLES[type as ToastType];
  return (
    <View
      style={[styles.card, { backgroundColor: colors[background], borderColor: colors[iconColor] }]}
    >
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{text1}</AppText>
        {text2 && <AppText variant="caption">{text2}</AppText>}
      </View>
    </View>
  );
}

/** A hidden toast renders nothing, so screen readers cannot reach its old text. */
function renderToast(parameters: ToastConfigParams<unknown>): ReactElement | null {
  return parameters.isVisible ? <ToastCard {...parameters} /> : null;
}

const TOAST_CONFIG = Object.fromEntries(
  Object.keys(VARIANT_STYLES).map(type => [type, renderToast]),
);

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + BOTTOM_BAR_CLEARANCE}
      swipeable={false}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    ...createPaperStyle(colors),
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
}));
