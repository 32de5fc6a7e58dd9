import type { ReactElement } from 'react';
import type { CalendarDate } from '../calendar/calendarDate';
import { Calendar, type CalendarView } from '../components/calendar/Calendar';
import { Sheet } from '../components/sheet/Sheet';
import { useCloseSheet } from '../components/sheet/sheetContexts';
import { useAppStore } from '../store/useAppStore';

type Props = {
  title: string;
  value: CalendarDate | null;
  initialView?: CalendarView;
  onSelect(date: CalendarDate): void;
};

export function DateSheet({ title, value, initialView, onSelect }: Props): ReactElement {
  const closeSheet = useCloseSheet();
  const today = useAppStore(state => state.today);

  function selectDate(date: CalendarDate): void {
    onSelect(date);
    closeSheet();
  }

  return (
    <Sheet title={title}>
      <Calendar
        initialView={initialView}
        selectedDate={value}
        today={today}
        onSelect={selectDate}
      />
    </Sheet>
  );
}
