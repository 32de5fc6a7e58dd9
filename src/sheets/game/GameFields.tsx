import { memo, useMemo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ChipScroller } from '../../components/ChipScroller';
import { TextField } from '../../components/TextField';
import type { GameDraft, GameDraftAction } from '../../games/gameDraft';
import { listOpponents, suggestOpponents } from '../../games/gameSuggestions';
import { CATEGORY_LABELS } from '../../games/gameSummary';
import { GAME_CATEGORIES } from '../../games/types';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/measures';
import { DateField } from '../DateField';

type Props = Pick<GameDraft, 'date' | 'opponent' | 'category'> & {
  dateError?: string;
  opponentError?: string;
  dispatch: Dispatch<GameDraftAction>;
};

/** The date, opponent and category. */
export const GameFields = memo(function GameFields(props: Props): ReactElement {
  const { date, opponent, category, dateError, opponentError, dispatch } = props;
  const games = useAppStore(state => state.games);
  const opponents = useMemo(() => listOpponents(games), [games]);
  const suggestions = suggestOpponents(opponents, opponent);
  const updateDraft = (changes: Partial<GameDraft>): void => dispatch({ type: 'update', changes });

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <DateField
          label="Date"
          value={date}
          error={dateError}
          onChange={newDate => updateDraft({ date: newDate })}
        />
        <TextField
          label="Opponent"
          placeholder="Team name"
          autoCapitalize="words"
          autoCorrect={false}
          value={opponent}
          error={opponentError}
          onChangeText={text => updateDraft({ opponent: text })}
          style={styles.opponent}
        />
      </View>
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              icon="repeat"
              accessibilityLabel={`Use opponent ${suggestion}`}
              onPress={() => updateDraft({ opponent: suggestion })}
            />
          ))}
        </ChipScroller>
      )}
      <ChipGroup
        label="Category"
        isLabelHidden
        options={GAME_CATEGORIES}
        value={category}
        getLabel={option => CATEGORY_LABELS[option]}
        onChange={option => updateDraft({ category: option })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  opponent: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
