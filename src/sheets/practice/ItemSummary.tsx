import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { DRILL_LABELS } from '../../practice/drillLabels';
import { formatMinutes } from '../../practice/practiceFormat';
import { sumItemMinutes } from '../../practice/practiceRules';
import type { PracticeItem } from '../../practice/types';
import { formatCount, joinDetails } from '../../text/textFormat';

type Props = { item: PracticeItem; onPress(): void };

/** An item that is not being edited. */
export function ItemSummary({ item, onPress }: Props): ReactElement {
  const drill = DRILL_LABELS[item.type];
  const minutes = formatMinutes(sumItemMinutes([item]));
  const details = joinDetails([item.reps ? formatCount(item.reps, 'rep') : null, item.note]);
  return (
    <ListRow isFirst isLast accessibilityLabel={`Edit ${drill}, ${minutes}`} onPress={onPress}>
      <RowText title={drill} caption={details} />
      <AppText variant="bodyStrong">{minutes}</AppText>
      <Icon name="edit" size={18} color="textSecondary" />
    </ListRow>
  );
}
