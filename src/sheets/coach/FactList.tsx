import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import type { IconName } from '../../components/icons/iconPaths';
import { RowText } from '../../components/RowText';
import { radii, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';

export type Fact = { icon: IconName; title: string; caption: string };

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {facts.map(({ icon, title, caption }) => (
        <View key={title} style={styles.row}>
          <View style={styles.badge}>
            <Icon name={icon} size={20} color="primary" />
          </View>
          <RowText title={title} caption={caption} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: { padding: 10, borderRadius: radii.control, backgroundColor: colors.primaryContainer },
}));
