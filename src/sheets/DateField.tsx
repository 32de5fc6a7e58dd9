import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '../calendar/calendarDate';
import { formatRelativeDate } from '../calendar/dateFormat';
import { AppText } from '../components/AppText';
import type { CalendarView } from '../components/calendar/Calendar';
import { FieldError } from '../components/FieldError';
import { Icon } from '../components/icons/Icon';
import { useOpenSheet } from '../components/sheet/sheetContexts';
import { Touchable } from '../components/Touchable';
import { useAppStore } from '../store/useAppStore';
import { sizes, spacing } from '../theme/measures';
import { createFieldStyle } from '../theme/surfaces';
import { createThemedStyles } from '../theme/useTheme';
import { DateSheet } from './DateSheet';

type Props = {
  label: string;
  value: CalendarDate | null;
  error?: string;
  initialView?: CalendarView;
  /** The calendar keeps the function that it was opened with, so this must not close over form state. */
  onChange(date: CalendarDate): void;
};

/** A field that opens the calendar. */
export function DateField({ label, value, error, initialView, onChange }: Props): ReactElement {
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const today = useAppStore(state => state.today);
  const text = value === null ? 'Not set' : formatRelativeDate(value, today);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() =>
          openSheet(
            <DateSheet title={label} value={value} initialView={initialView} onSelect={onChange} />,
          )
        }
        style={styles.button}
      >
        <Icon name="calendar" size={20} />
        <AppText color={value === null ? 'textSecondary' : 'text'}>{text}</AppText>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.xs },
  button: {
    ...createFieldStyle(colors),
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
