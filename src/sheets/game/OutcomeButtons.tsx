import { memo, type Dispatch, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { GameDraftAction } from '../../games/gameDraft';
import { OUTCOMES, type Outcome } from '../../games/outcomes';
import { radii, sizes, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';

type Props = { outcomes: Outcome[]; dispatch: Dispatch<GameDraftAction> };

const ROWS: Outcome[][] = [
  ['1B', '2B', '3B', 'HR', 'BB'],
  ['Out', 'K', 'HBP', 'SF', 'SH'],
];

export const OutcomeButtons = memo(function OutcomeButtons(props: Props): ReactElement {
  const { outcomes, dispatch } = props;
  const styles = useStyles();
  const history = outcomes.join(', ');
  useAnnouncement(history);
  return (
    <View style={styles.rows}>
      {ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(outcome => (
            <Touchable
              key={outcome}
              aria-label={`${outcome}: add ${OUTCOMES[outcome].name}`}
              onPress={() => dispatch({ type: 'addOutcome', outcome })}
              style={[styles.button, rowIndex === 0 && styles.accentButton]}
            >
              <AppText variant="heading" color={rowIndex === 0 ? 'primary' : 'text'}>
                {outcome}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
      <View style={styles.history}>
        {outcomes.length === 0 ? (
          <AppText variant="caption" color="textSecondary" style={styles.historyText}>
            Reaching on an error or a fielder’s choice counts as Out.
          </AppText>
        ) : (
          <>
            <AppText variant="script" style={styles.historyText}>
              {history}
            </AppText>
            <Button variant="text" label="Undo" onPress={() => dispatch({ type: 'undoOutcome' })} />
          </>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accentButton: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  history: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  historyText: { flex: 1 },
}));
