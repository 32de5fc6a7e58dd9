import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  addDays,
  DAYS_PER_WEEK,
  getDateParts,
  type CalendarDate,
} from '../../calendar/calendarDate';
import { formatDayAndMonth, getMonthName } from '../../calendar/dateFormat';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarChart, type Bar } from '../../components/charts/BarChart';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { DRILL_LABELS } from '../../practice/drillLabels';
import { formatMinutes } from '../../practice/practiceFormat';
import { getWeeklyAverage, getWeeklyTotals, type WeeklyTotal } from '../../practice/practiceStats';
import { useAppStore } from '../../store/useAppStore';
import { formatCount } from '../../text/textFormat';
import { radii, spacing } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';

const WEEK_COUNT = 8;
const CURRENT_WEEK_INDEX = WEEK_COUNT - 1;

function describeWeek(weekStart: CalendarDate, index: number): string {
  if (index === CURRENT_WEEK_INDEX) return 'This week';
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  return `${formatDayAndMonth(weekStart)} to ${formatDayAndMonth(weekEnd)}`;
}

function createBar({ weekStart, totalMinutes }: WeeklyTotal, index: number): Bar {
  const { month, day } = getDateParts(weekStart);
  const isCurrentWeek = index === CURRENT_WEEK_INDEX;
  const isFirstBarOfMonth = index === 0 || day <= DAYS_PER_WEEK;
  return {
    value: totalMinutes,
    label: isCurrentWeek ? 'Now' : String(day),
    secondaryLabel: isFirstBarOfMonth && !isCurrentWeek ? getMonthName(month).slice(0, 3) : '',
    description: `${describeWeek(weekStart, index)}: ${formatCount(totalMinutes, 'minute')}`,
  };
}

function WeekBreakdown({ week, title }: { week: WeeklyTotal; title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" collapsable={false} style={styles.breakdown}>
      <AppText variant="captionStrong">{title}</AppText>
      {week.drillTotals.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          No practice logged
        </AppText>
      )}
      {week.drillTotals.map(({ type, minutes }) => (
        <AppText key={type} variant="caption" style={styles.drill}>
          {DRILL_LABELS[type]} {formatMinutes(minutes)}
        </AppText>
      ))}
    </View>
  );
}

/** Minutes per week, and the selected week by drill. */
export function WeeklyChart(): ReactElement {
  const sessions = useAppStore(state => state.practiceSessions);
  const today = useAppStore(state => state.today);
  const weeks = useMemo(() => getWeeklyTotals(sessions, today, WEEK_COUNT), [sessions, today]);
  const [selectedIndex, setSelectedIndex] = useState(CURRENT_WEEK_INDEX);
  const selectedWeek = weeks[selectedIndex];
  const averageMinutes = getWeeklyAverage(weeks, sessions);
  return (
    <Card hasTape>
      <SectionHeader
        title={`Last ${WEEK_COUNT} weeks`}
        detail={`Average ${formatMinutes(Math.round(averageMinutes))}`}
      />
      <BarChart
        label="Practice minutes by week"
        bars={weeks.map(createBar)}
        referenceValue={averageMinutes}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Divider />
      {selectedWeek && (
        <WeekBreakdown
          week={selectedWeek}
          title={describeWeek(selectedWeek.weekStart, selectedIndex)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  breakdown: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 6,
  },
  drill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.paper,
    backgroundColor: colors.primaryContainer,
  },
}));
