import type { Dispatch, ReactElement } from 'react';
import { SectionHeader } from '../../components/SectionHeader';
import { StepperGrid } from '../../components/StepperGrid';
import { BATTING_LABELS, formatFieldLabel } from '../../games/fieldLabels';
import type { GameDraft, GameDraftAction, GameDraftErrors } from '../../games/gameDraft';
import { BATTING_FIELDS } from '../../games/types';
import { BattingWarnings } from './BattingWarnings';
import { CountStepper } from './CountStepper';
import { OutcomeButtons } from './OutcomeButtons';

type Props = { draft: GameDraft; errors: GameDraftErrors; dispatch: Dispatch<GameDraftAction> };

export function BattingSection({ draft, errors, dispatch }: Props): ReactElement {
  return (
    <>
      <SectionHeader title="Batting" detail="Tap each trip to the plate" />
      <OutcomeButtons outcomes={draft.outcomes} dispatch={dispatch} />
      <StepperGrid>
        {BATTING_FIELDS.map(field => (
          <CountStepper
            key={field}
            type="setBatting"
            field={field}
            label={formatFieldLabel(BATTING_LABELS[field])}
            name={BATTING_LABELS[field].name.toLowerCase()}
            value={draft.batting[field]}
            error={errors[`batting.${field}`]}
            dispatch={dispatch}
          />
        ))}
      </StepperGrid>
      <BattingWarnings line={draft.batting} />
    </>
  );
}
