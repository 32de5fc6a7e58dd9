import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../theme/measures';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

type Props = {
  title: string;
  value: string;
  unit?: string;
  caption?: string;
  color: 'highlight' | 'primaryContainer' | 'surface';
  tilt: 'left' | 'right';
};

/** A summary tile. It grows to share its row with its siblings. */
export function StickyNote({ title, value, unit, caption, color, tilt }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const spokenValue = unit ? `${value} ${unit}` : value;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${spokenValue}${caption ? `, ${caption}` : ''}`}
      style={[styles.note, styles[tilt], { backgroundColor: colors[color] }]}
    >
      <AppText variant="script">{title}</AppText>
      <View style={styles.figure}>
        <AppText variant="statLarge">{value}</AppText>
        {unit && (
          <AppText variant="captionStrong" color="textSecondary">
            {unit}
          </AppText>
        )}
      </View>
      {caption && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.paper,
    boxShadow: `0 3px 6px ${colors.shadow}`,
  },
  left: { transform: [{ rotate: '-1.2deg' }] },
  right: { transform: [{ rotate: '1deg' }] },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
}));
