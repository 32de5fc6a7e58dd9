import type { Dispatch, ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { StepperGrid } from '../../components/StepperGrid';
import { Toggle } from '../../components/Toggle';
import type { PitchLoad } from '../../games/armCareText';
import { formatFieldLabel, PITCHING_LABELS } from '../../games/fieldLabels';
import type {
  GameDraft,
  GameDraftAction,
  GameDraftErrors,
  PitchingDraftField,
} from '../../games/gameDraft';
import { MAX_PITCH_COUNT } from '../../games/gameRules';
import { DECISION_LABELS } from '../../games/gameSummary';
import { OUTS_PER_INNING } from '../../games/lines';
import { PITCHING_DECISIONS, PITCHING_FIELDS } from '../../games/types';
import { CountStepper } from './CountStepper';

type Props = {
  draft: GameDraft;
  errors: GameDraftErrors;
  pitchLoad: PitchLoad | null;
  dispatch: Dispatch<GameDraftAction>;
};

const STEPPERS: { field: PitchingDraftField; label: string; name: string; max?: number }[] = [
  { field: 'innings', label: 'Whole innings', name: 'whole innings' },
  { field: 'extraOuts', label: 'Plus outs', name: 'extra outs', max: OUTS_PER_INNING - 1 },
  ...PITCHING_FIELDS.filter(field => field !== 'outs').map(field => ({
    field,
    label: formatFieldLabel(PITCHING_LABELS[field]),
    name: PITCHING_LABELS[field].name.toLowerCase(),
  })),
  { field: 'pitchCount', label: 'Pitch count', name: 'pitch count', max: MAX_PITCH_COUNT },
];

export function PitchingSection({ draft, errors, pitchLoad, dispatch }: Props): ReactElement {
  return (
    <>
      <SectionHeader title="Pitching">
        <Toggle
          label="Pitched in this game"
          value={draft.isPitching}
          onChange={isPitching => dispatch({ type: 'update', changes: { isPitching } })}
        />
      </SectionHeader>
      {draft.isPitching && (
        <>
          <StepperGrid>
            {STEPPERS.map(({ field, ...stepperProps }) => (
              <CountStepper
                key={field}
                type="setPitching"
                field={field}
                value={draft.pitching[field]}
                error={errors[`pitching.${field === 'innings' ? 'outs' : field}`]}
                dispatch={dispatch}
                {...stepperProps}
              />
            ))}
          </StepperGrid>
          {pitchLoad && (
            <Notice
              tone={pitchLoad.isAboveMaximum ? 'warning' : 'info'}
              message={pitchLoad.message}
            />
          )}
          <ChipGroup
            label="Decision"
            options={PITCHING_DECISIONS}
            value={draft.decision}
            getLabel={decision => DECISION_LABELS[decision]}
            onChange={decision => dispatch({ type: 'update', changes: { decision } })}
          />
        </>
      )}
    </>
  );
}
