import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { radii } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';

export function ProfileAvatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="heading" color="primary">
        {Array.from(name)[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
