import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/measures';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: 'info', iconColor: 'primary', background: 'primaryContainer' },
  warning: { icon: 'warning', iconColor: 'text', background: 'highlight' },
  error: { icon: 'warning', iconColor: 'error', background: 'errorContainer' },
} as const;

type Props = PropsWithChildren<{ tone: keyof typeof TONES; title?: string; message: string }>;

/** An inline message. Screen readers announce an error when it appears. */
export function Notice({ tone, title, message, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, iconColor, background } = TONES[tone];

  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={iconColor} />
      <View style={styles.content}>
        {title && <AppText variant="captionStrong">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: 2 },
});
