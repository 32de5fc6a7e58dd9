import { memo, type Dispatch, type ReactElement } from 'react';
import { Stepper } from '../../components/Stepper';
import type { GameDraftAction } from '../../games/gameDraft';
import { MAX_GAME_COUNT } from '../../games/gameRules';

type CountAction = Extract<GameDraftAction, { value: number }>;
type CountTarget<Action = CountAction> = Action extends CountAction ? Omit<Action, 'value'> : never;

type Props = CountTarget & {
  label: string;
  name: string;
  value: number | null;
  max?: number;
  error?: string;
  dispatch: Dispatch<GameDraftAction>;
};

/** Its props are plain values and the stable `dispatch`, so a tap re-renders one stepper only. */
export const CountStepper = memo(function CountStepper(props: Props): ReactElement {
  const { label, name, value, max = MAX_GAME_COUNT, error, dispatch, ...target } = props;
  return (
    <Stepper
      label={label}
      name={name}
      value={value}
      max={max}
      error={error}
      onChange={newValue => dispatch({ ...target, value: newValue })}
    />
  );
});
