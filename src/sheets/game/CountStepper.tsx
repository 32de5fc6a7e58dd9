import { memo, type Dispatch, type ReactElement } from 'react';
import { Stepper } from '../../components/Stepper';
import type { GameDraftAction } from '../../games/gameDraft';
import { MAX_GAME_STAT_VALUE } from '../../games/gameRules';

type CountAction = Extract<GameDraftAction, { value: number }>;
type CountTarget<Action = CountAction> = Action extends CountAction
  ? Omit<Action, 'value' | 'isTyped'>
  : never;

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
  const { label, name, value, max = MAX_GAME_STAT_VALUE, error, dispatch, ...target } = props;
  return (
    <Stepper
      label={label}
      name={name}
      value={value}
      max={max}
      error={error}
      onClear={
        target.type === 'setScore'
          ? () => dispatch({ type: 'update', changes: { [target.field]: null } })
          : undefined
      }
      onChange={(newValue, isTyped) => dispatch({ ...target, value: newValue, isTyped })}
    />
  );
});
