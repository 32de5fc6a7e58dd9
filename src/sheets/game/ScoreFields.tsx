import { memo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { StepperGrid } from '../../components/StepperGrid';
import type { GameDraft, GameDraftAction } from '../../games/gameDraft';
import { sizes, spacing } from '../../theme/measures';
import { CountStepper } from './CountStepper';

type Props = Pick<GameDraft, 'teamScore' | 'oppScore'> & {
  teamScoreError?: string;
  oppScoreError?: string;
  dispatch: Dispatch<GameDraftAction>;
};

export const ScoreFields = memo(function ScoreFields(props: Props): ReactElement {
  const { teamScore, oppScore, teamScoreError, oppScoreError, dispatch } = props;
  const clearScore = (): void =>
    dispatch({ type: 'update', changes: { teamScore: null, oppScore: null } });
  return (
    <View>
      <SectionHeader
        title="Score"
        detail={teamScore === null ? 'Optional' : undefined}
        style={styles.header}
      >
        {teamScore !== null && <Button variant="text" label="Clear score" onPress={clearScore} />}
      </SectionHeader>
      <StepperGrid>
        <CountStepper
          type="setScore"
          field="teamScore"
          label="Us"
          name="our score"
          value={teamScore}
          error={teamScoreError}
          dispatch={dispatch}
        />
        <CountStepper
          type="setScore"
          field="oppScore"
          label="Them"
          name="their score"
          value={oppScore}
          error={oppScoreError}
          dispatch={dispatch}
        />
      </StepperGrid>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.md, alignContent: 'center' },
});
