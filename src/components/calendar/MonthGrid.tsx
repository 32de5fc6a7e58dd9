import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createDate,
  DAYS_PER_WEEK,
  getDayCountOfMonth,
  getWeekdayIndex,
  type CalendarDate,
} from '../../calendar/calendarDate';
import { formatLongDate, WEEKDAY_NAMES } from '../../calendar/dateFormat';
import { radii, sizes, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props = {
  year: number;
  month: number;
  selectedDate: CalendarDate | null;
  today: CalendarDate;
  onSelect(date: CalendarDate): void;
};

/** Every month shows six weeks, so that the controls around the grid stay in position. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;

export function MonthGrid({ year, month, selectedDate, today, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const leadingCellCount = getWeekdayIndex(createDate({ year, month, day: 1 }));
  const dayCount = getDayCountOfMonth(year, month);

  function renderCell(index: number): ReactElement {
    const day = index - leadingCellCount + 1;
    if (day < 1 || day > dayCount) return <View key={index} style={styles.cell} />;
    const date = createDate({ year, month, day });
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-label={formatLongDate(date)}
        aria-checked={isSelected}
        disabled={date > today}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View style={[styles.day, date === today && styles.today, isSelected && styles.selected]}>
          <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
            {day}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      {WEEKDAY_NAMES.map(name => (
        <AppText
          key={name}
          variant="label"
          color="textSecondary"
          aria-hidden
          style={styles.weekday}
        >
          {name.slice(0, 3)}
        </AppText>
      ))}
      {Array.from({ length: CELL_COUNT }, (_, index) => renderCell(index))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -14 },
  weekday: { width: '14.28%', textAlign: 'center', paddingBottom: spacing.xs },
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 40,
    height: 40,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
