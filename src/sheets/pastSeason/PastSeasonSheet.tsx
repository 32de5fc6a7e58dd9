import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYear } from '../../calendar/calendarDate';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import { Toggle } from '../../components/Toggle';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDraft } from '../../components/useDraft';
import { BATTING_LABELS, PITCHING_LABELS } from '../../games/fieldLabels';
import { getLastCategory } from '../../games/gameSuggestions';
import { CATEGORY_LABELS } from '../../games/gameSummary';
import { findBattingWarnings } from '../../games/lineRules';
import {
  createPastSeasonDraft,
  parsePastSeasonDraft,
  type PastSeasonDraft,
} from '../../games/pastSeasonDraft';
import {
  BATTING_FIELDS,
  GAME_CATEGORIES,
  PITCHING_TOTAL_FIELDS,
  type PastSeason,
} from '../../games/types';
import { omitRecord } from '../../profiles/recordOrder';
import { filterCareer, sumTotals } from '../../stats/totals';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';
import { useCareer } from '../../store/useCareer';
import { hasErrors } from '../../text/fieldErrors';
import { formatCount } from '../../text/textFormat';
import { spacing } from '../../theme/measures';
import { BattingWarnings } from '../game/BattingWarnings';
import { usePlayerSubtitle } from '../../store/usePlayerSubtitle';
import { SeasonCountFields } from './SeasonCountFields';

/** Edits `season`, or adds a season's totals when it is omitted. */
export function PastSeasonSheet({ season }: { season?: PastSeason }): ReactElement {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const subtitle = usePlayerSubtitle();
  const { role } = useActiveProfile();
  const career = useCareer();
  const currentYear = useAppStore(state => getYear(state.today));
  const savePastSeason = useAppStore(state => state.savePastSeason);
  const deletePastSeason = useAppStore(state => state.deletePastSeason);
  const { draft, updateDraft, hasEdits } = useDraft<PastSeasonDraft>(() =>
    season
      ? createPastSeasonDraft(season)
      : { category: getLastCategory(career.games), isPitching: role !== 'batter' },
  );
  const [submitCount, setSubmitCount] = useState(0);
  const { run, isRunning, errorMessage } = useAsyncAction();

  const { input, errors } = parsePastSeasonDraft(draft, Math.max(currentYear, season?.year ?? 0));
  const shownErrors = submitCount > 0 ? errors : {};
  const otherGameCount = useMemo(() => {
    if (!input.year) return 0;
    const { games, pastSeasons } = filterCareer(career, { year: input.year });
    return sumTotals(games, omitRecord(pastSeasons, season?.id ?? '')).gameCount;
  }, [career, input.year, season]);

  async function submitSeason(): Promise<void> {
    if (hasErrors(errors)) return setSubmitCount(submitCount + 1);
    await savePastSeason(input, season);
    const warning = input.batting ? findBattingWarnings(input.batting).join(' ') : '';
    showToast(warning ? 'info' : 'success', `${input.year} totals saved`, warning || undefined);
    closeSheet();
  }

  function confirmDeletion(storedSeason: PastSeason): void {
    openSheet(
      <ConfirmSheet
        title={`Delete the ${storedSeason.year} totals?`}
        message="They will come out of your career stats. Games that you logged one by one are kept."
        confirmLabel="Delete totals"
        onConfirm={() => deletePastSeason(storedSeason).then(closeSheet)}
      />,
    );
  }

  const fieldProps = { draft, errors: shownErrors, onChange: updateDraft };
  return (
    <Sheet
      title={season ? 'Edit past season' : 'Add a past season'}
      subtitle={subtitle}
      size="full"
      isLocked={isRunning}
      hasUnsavedEdits={hasEdits}
      errorMessage={errorMessage}
      scrollResetKey={submitCount}
      footer={<Button label="Save season" isBusy={isRunning} onPress={() => run(submitSeason)} />}
    >
      <View style={styles.row}>
        <TextField
          label="Year"
          inputMode="numeric"
          value={draft.year ?? ''}
          error={shownErrors.year}
          onChangeText={year => updateDraft({ year })}
          style={styles.half}
        />
        <TextField
          label="Games played"
          inputMode="numeric"
          value={draft.gameCount ?? ''}
          error={shownErrors.gameCount}
          onChangeText={gameCount => updateDraft({ gameCount })}
          style={styles.half}
        />
      </View>
      {otherGameCount > 0 && (
        <Notice
          tone="info"
          message={`${input.year} already has ${formatCount(otherGameCount, 'game')}. The two add up, so leave out what is already there.`}
        />
      )}
      <ChipGroup
        label="Category"
        isLabelHidden
        options={GAME_CATEGORIES}
        value={draft.category}
        getLabel={category => CATEGORY_LABELS[category]}
        onChange={category => updateDraft({ category })}
      />
      <FieldError message={shownErrors.lines} />
      <SectionHeader title="Batting" detail="A blank counts as 0" />
      <SeasonCountFields
        {...fieldProps}
        fields={BATTING_FIELDS.map(field => ({
          field: `batting.${field}`,
          label: BATTING_LABELS[field],
          blankValue: input.batting?.[field],
        }))}
      />
      <BattingWarnings line={input.batting} />
      <SectionHeader title="Pitching">
        <Toggle
          label="Pitched in this season"
          value={draft.isPitching}
          onChange={isPitching => updateDraft({ isPitching })}
        />
      </SectionHeader>
      {draft.isPitching && (
        <SeasonCountFields
          {...fieldProps}
          fields={PITCHING_TOTAL_FIELDS.map(field => ({
            field: `pitching.${field}`,
            label: PITCHING_LABELS[field],
            blankValue: input.pitching?.[field],
          }))}
        />
      )}
      {season && (
        <Button
          variant="dangerText"
          icon="trash"
          label="Delete season"
          onPress={() => confirmDeletion(season)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1 },
});
