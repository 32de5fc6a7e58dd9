import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Sheet } from '../components/sheet/Sheet';
import type { GlossaryEntry } from '../text/glossaryEntry';
import { radii, spacing } from '../theme/measures';
import { createThemedStyles } from '../theme/useTheme';

type Props = {
  entry: GlossaryEntry;
  /** The player's own figure. `calculation` is the formula worked with their numbers. */
  example?: { title: string; calculation?: string; value: string };
};

export function GlossarySheet({ entry, example }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title={entry.name} subtitle={entry.abbreviation}>
      <AppText>{entry.definition}</AppText>
      <Card>
        <AppText variant="captionStrong" color="textSecondary" role="heading">
          Formula
        </AppText>
        <AppText variant="bodyStrong">{entry.formula}</AppText>
      </Card>
      {example && (
        <View style={styles.example}>
          <AppText variant="script">{example.title}</AppText>
          {example.calculation && <AppText>{example.calculation}</AppText>}
          <AppText variant="statLarge">{example.value}</AppText>
        </View>
      )}
      <View style={styles.reading}>
        <AppText variant="heading" role="heading">
          How to read it
        </AppText>
        <AppText color="textSecondary">{entry.reading}</AppText>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  example: {
    padding: spacing.lg,
    gap: spacing.xs,
    borderRadius: radii.paper,
    backgroundColor: colors.highlight,
    boxShadow: `0 3px 6px ${colors.shadow}`,
    transform: [{ rotate: '-0.6deg' }],
  },
  reading: { gap: spacing.xs, marginTop: spacing.xs },
}));
