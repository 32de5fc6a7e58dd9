import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../analysis/geometry';
import { getDateParts, MIN_YEAR, type CalendarDate } from '../../calendar/calendarDate';
import { getMonthName } from '../../calendar/dateFormat';
import { sizes, spacing } from '../../theme/measures';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Icon } from '../icons/Icon';
import { Touchable } from '../Touchable';
import { ChoiceGrid } from './ChoiceGrid';
import { MonthGrid } from './MonthGrid';

export type CalendarView = 'days' | 'months' | 'years';

type Props = {
  initialView?: CalendarView;
  selectedDate: CalendarDate | null;
  /** Later days cannot be selected. */
  today: CalendarDate;
  onSelect(date: CalendarDate): void;
};

const MONTHS_PER_YEAR = 12;
const YEARS_PER_PAGE = 20;
const MONTHS = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => index + 1);

/** How far the arrows move in each view, and what screen readers call that step. */
const PAGE_STEPS = {
  days: { monthCount: 1, name: 'month' },
  months: { monthCount: MONTHS_PER_YEAR, name: 'year' },
  years: { monthCount: MONTHS_PER_YEAR * YEARS_PER_PAGE, name: 'years' },
};

const toMonthIndex = ({ year, month }: { year: number; month: number }): number =>
  year * MONTHS_PER_YEAR + month - 1;

/** Returns the page of years that holds `year`. Pages count back from `currentYear`. */
function listPageOfYears(year: number, currentYear: number): number[] {
  const pageIndex = Math.max(0, Math.floor((currentYear - year) / YEARS_PER_PAGE));
  const firstYear = currentYear - (pageIndex + 1) * YEARS_PER_PAGE + 1;
  return Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index).filter(
    pageYear => pageYear >= MIN_YEAR,
  );
}

/** A month of days. Its title jumps to a year and then a month. */
export function Calendar({
  initialView = 'days',
  selectedDate,
  today,
  onSelect,
}: Props): ReactElement {
  const todayParts = getDateParts(today);
  const [monthIndex, setMonthIndex] = useState(toMonthIndex(getDateParts(selectedDate ?? today)));
  const [view, setView] = useState(initialView);
  const firstMonthIndex = toMonthIndex({ year: MIN_YEAR, month: 1 });
  const lastMonthIndex = toMonthIndex(todayParts);
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  const step = PAGE_STEPS[view];
  const title = view === 'months' ? String(year) : `${getMonthName(month)} ${year}`;

  function showMonth(index: number, nextView = view): void {
    setMonthIndex(clamp(index, firstMonthIndex, lastMonthIndex));
    setView(nextView);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevronLeft"
          label={`Previous ${step.name}`}
          variant="outlined"
          disabled={monthIndex <= firstMonthIndex}
          onPress={() => showMonth(monthIndex - step.monthCount)}
        />
        <Touchable
          aria-label={`${title}, change year`}
          onPress={() => setView(view === 'years' ? 'days' : 'years')}
          style={styles.title}
        >
          <AppText variant="heading" style={styles.titleText}>
            {title}
          </AppText>
          <Icon name="chevronDown" size={18} color="primary" />
        </Touchable>
        <IconButton
          icon="chevronRight"
          label={`Next ${step.name}`}
          variant="outlined"
          disabled={monthIndex >= lastMonthIndex}
          onPress={() => showMonth(monthIndex + step.monthCount)}
        />
      </View>
      <View style={styles.body}>
        {view === 'years' && (
          <ChoiceGrid
            label="Year"
            values={listPageOfYears(year, todayParts.year)}
            selectedValue={year}
            maxValue={todayParts.year}
            getLabel={String}
            onSelect={value => showMonth(toMonthIndex({ year: value, month }), 'months')}
          />
        )}
        {view === 'months' && (
          <ChoiceGrid
            label="Month"
            values={MONTHS}
            selectedValue={month}
            maxValue={year < todayParts.year ? MONTHS_PER_YEAR : todayParts.month}
            getLabel={value => getMonthName(value).slice(0, 3)}
            onSelect={value => showMonth(toMonthIndex({ year, month: value }), 'days')}
          />
        )}
        {view === 'days' && (
          <MonthGrid
            year={year}
            month={month}
            selectedDate={selectedDate}
            today={today}
            onSelect={onSelect}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1, textAlign: 'center' },
  // The height of the day grid, so that the sheet does not resize between views.
  body: { minHeight: 284 },
});
