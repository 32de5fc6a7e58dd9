import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYear } from '../../calendar/calendarDate';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { GameDraftErrors } from '../../games/gameDraft';
import type { GameInput } from '../../games/gameRules';
import { formatPlayerLine } from '../../games/gameSummary';
import { computeSeasonBaseline, describeSeasonImpact } from '../../stats/seasonImpact';
import { useCareer } from '../../store/useCareer';
import { spacing } from '../../theme/measures';

type Props = {
  input: GameInput;
  errors: GameDraftErrors;
  editedGameId?: string;
  isSaving: boolean;
  onSave(): void;
};

/** The line so far, what it does to the season, and the save button. */
export function GameSheetFooter(props: Props): ReactElement {
  const { input, errors, editedGameId, isSaving, onSave } = props;
  const career = useCareer();
  const year = getYear(input.date);
  const baseline = useMemo(
    () => computeSeasonBaseline(career, year, editedGameId),
    [career, year, editedGameId],
  );

  function getSummary(): [string, string] {
    if (errors.lines) return ['No line yet', 'Add batting or pitching'];
    if (Object.keys(errors).some(field => /^(batting|pitching)\./.test(field))) {
      return ['Not adding up yet', 'Check the counts'];
    }
    return [formatPlayerLine(input), describeSeasonImpact(baseline, input)];
  }
  const [title, caption] = getSummary();

  return (
    <View style={styles.footer}>
      <View style={styles.summary}>
        <AppText variant="captionStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <Button label="Save game" isBusy={isSaving} onPress={onSave} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  button: { minWidth: '42%' },
});
