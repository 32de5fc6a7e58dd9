import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameResult } from '../../games/gameSummary';
import { radii } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';

const VARIANT_STYLES = {
  W: { background: 'primaryContainer', color: 'primary' },
  L: { background: 'errorContainer', color: 'error' },
  T: { background: 'border', color: 'text' },
} as const;

type Props = { result: GameResult | null; fallbackIcon?: IconName };

export function ResultBadge({ result, fallbackIcon = 'baseball' }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANT_STYLES[result ?? 'T'];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[background] }]}>
      {result ? (
        <AppText variant="heading" color={color}>
          {result}
        </AppText>
      ) : (
        <Icon name={fallbackIcon} size={20} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
