import { useMemo, useReducer, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { TextField } from '../../components/TextField';
import { TouchGuard } from '../../components/TouchGuard';
import { useAsyncAction } from '../../components/useAsyncAction';
import { sumPitchesOnDate } from '../../games/armCare';
import { describePitchLoad } from '../../games/armCareText';
import { createGameDraft, parseGameDraft, reduceGameDraft } from '../../games/gameDraft';
import { getLastCategory } from '../../games/gameSuggestions';
import { findBattingWarnings } from '../../games/lineRules';
import type { Game } from '../../games/types';
import { omitRecord } from '../../profiles/recordOrder';
import { useActiveProfile, useAppStore } from '../../store/useAppStore';
import { hasErrors } from '../../text/fieldErrors';
import { usePlayerSubtitle } from '../../store/usePlayerSubtitle';
import { BattingSection } from './BattingSection';
import { GameFields } from './GameFields';
import { GameSheetFooter } from './GameSheetFooter';
import { PitchingSection } from './PitchingSection';
import { ScoreFields } from './ScoreFields';
import { showGameSavedToast } from './showGameSavedToast';

/** Edits `game`, or adds a game when it is omitted. */
export function GameSheet({ game }: { game?: Game }): ReactElement {
  const closeSheet = useCloseSheet();
  const subtitle = usePlayerSubtitle();
  const profile = useActiveProfile();
  const today = useAppStore(state => state.today);
  const games = useAppStore(state => state.games);
  const saveGame = useAppStore(state => state.saveGame);
  const [initialDraft, setInitialDraft] = useState(() =>
    game
      ? createGameDraft(game, game.pitching !== null)
      : createGameDraft(
          { date: today, category: getLastCategory(games) },
          profile.role === 'pitcher',
        ),
  );
  const [draft, dispatch] = useReducer(reduceGameDraft, initialDraft);
  // Each submission stores a new object, which makes the sheet scroll to its first error or its top.
  const [submission, setSubmission] = useState({ areErrorsShown: false });
  const [savedGameCount, setSavedGameCount] = useState(0);
  const { run, isRunning, errorMessage } = useAsyncAction();

  const { input, errors } = parseGameDraft(draft, today, game);
  const shownErrors = submission.areErrorsShown ? errors : {};
  const otherPitchCount = useMemo(
    () => sumPitchesOnDate(omitRecord(games, game?.id ?? ''), draft.date),
    [games, game, draft.date],
  );
  const pitchCount = input.pitching?.pitchCount;
  const pitchLoad = pitchCount
    ? describePitchLoad(profile.birthDate, draft.date, otherPitchCount + pitchCount)
    : null;

  async function submitGame(onSaved: () => void): Promise<void> {
    if (hasErrors(errors)) return setSubmission({ areErrorsShown: true });
    const highlights = await saveGame(input, game);
    const warnings = findBattingWarnings(draft.batting);
    if (pitchLoad?.isAboveMaximum) warnings.push(pitchLoad.message);
    showGameSavedToast(highlights, warnings);
    onSaved();
  }

  function startNextGame(): void {
    const { date, opponent, category } = draft;
    const nextDraft = createGameDraft({ date, opponent, category }, draft.isPitching);
    setSavedGameCount(savedGameCount + 1);
    setInitialDraft(nextDraft);
    dispatch({ type: 'update', changes: nextDraft });
    setSubmission({ areErrorsShown: false });
  }

  const sectionProps = { draft, errors: shownErrors, dispatch };
  const pitchingSection = <PitchingSection {...sectionProps} pitchLoad={pitchLoad} />;
  const isPitchingFirst = profile.role === 'pitcher';

  return (
    <>
      <Sheet
        title={game ? 'Edit game' : 'New game'}
        subtitle={subtitle}
        size="full"
        isLocked={isRunning}
        hasUnsavedEdits={JSON.stringify(draft) !== JSON.stringify(initialDraft)}
        errorMessage={errorMessage}
        scrollResetKey={submission}
        footer={
          <GameSheetFooter
            input={input}
            errors={errors}
            editedGameId={game?.id}
            isSaving={isRunning}
            onSave={() => run(() => submitGame(closeSheet))}
          />
        }
      >
        <GameFields
          date={draft.date}
          opponent={draft.opponent}
          category={draft.category}
          dateError={shownErrors.date}
          opponentError={errors.opponent}
          dispatch={dispatch}
        />
        <ScoreFields
          teamScore={draft.teamScore}
          oppScore={draft.oppScore}
          teamScoreError={shownErrors.teamScore}
          oppScoreError={shownErrors.oppScore}
          dispatch={dispatch}
        />
        <FieldError message={shownErrors.lines} />
        {isPitchingFirst && pitchingSection}
        <BattingSection {...sectionProps} />
        {!isPitchingFirst && pitchingSection}
        <TextField
          label="Note"
          placeholder="What do you want to remember?"
          multiline
          value={draft.note}
          error={errors.note}
          onChangeText={note => dispatch({ type: 'update', changes: { note } })}
        />
        {!game && (
          <Button
            variant="secondary"
            icon="plus"
            label="Save and add another"
            onPress={() => run(() => submitGame(startNextGame))}
          />
        )}
      </Sheet>
      {savedGameCount > 0 && <TouchGuard key={savedGameCount} />}
    </>
  );
}
