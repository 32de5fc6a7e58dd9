import type { CalendarDate } from '../calendar/calendarDate';
import { getWeekdayName } from '../calendar/dateFormat';
import type { GlossaryEntry } from '../text/glossaryEntry';
import { formatCount } from '../text/textFormat';
import { getPitchLimits, getRestDayCount, type ArmStatus } from './armCare';

export type PitchLoad = { isAboveMaximum: boolean; message: string };

const SOURCE_NOTE = 'From the Pitch Smart guidelines. Your league’s rules come first.';

export function describeArmStatus(status: ArmStatus): { title: string; caption: string } {
  switch (status.state) {
    case 'ready':
      return { title: 'Ready to pitch', caption: 'No rest days are due, by Pitch Smart.' };
    case 'resting':
      return {
        title: `Rest until ${getWeekdayName(status.readyDate)}`,
        caption: `${status.pitchCount} pitches on ${getWeekdayName(status.outingDate)}. Pitch Smart says ready on ${getWeekdayName(status.readyDate)}.`,
      };
    case 'uncounted':
      return {
        title: 'Pitch count missing',
        caption: `Add it to ${getWeekdayName(status.game.date)}’s game to see if rest is due.`,
      };
  }
}

/** Advises on a day's `pitchCount`, summed over its games. `null` when the guidelines do not apply. */
export function describePitchLoad(
  birthDate: CalendarDate | null,
  date: CalendarDate,
  pitchCount: number,
): PitchLoad | null {
  const limits = getPitchLimits(birthDate, date);
  if (!limits) return null;
  const isAboveMaximum = pitchCount > limits.dailyMaximum;
  const restText = formatCount(getRestDayCount(pitchCount, limits), 'rest day');
  const loadText = `${formatCount(pitchCount, 'pitch', 'pitches')} in a day`;
  const message = isAboveMaximum
    ? `${loadText} is above the maximum of ${limits.dailyMaximum} for this age, and calls for ${restText}.`
    : `${loadText} calls for ${restText}.`;
  return { isAboveMaximum, message: `${message} ${SOURCE_NOTE}` };
}

export function getArmCareEntry(
  birthDate: CalendarDate | null,
  today: CalendarDate,
): GlossaryEntry {
  const { dailyMaximum = 0, restThresholds = [] } = getPitchLimits(birthDate, today) ?? {};
  const restLines = restThresholds.map(
    (threshold, restDayCount) => `Up to ${threshold}: ${formatCount(restDayCount, 'rest day')}`,
  );
  return {
    name: 'Arm care',
    definition:
      'A growing arm needs rest after pitching. Inningbook adds up each day’s pitches and counts the whole days of rest that should follow.',
    formula: [
      `At this age, at most ${dailyMaximum} pitches a day`,
      ...restLines,
      `More: ${formatCount(restThresholds.length, 'rest day')}`,
    ].join('\n'),
    reading: `${SOURCE_NOTE} This is advice, and it knows only the game pitches that you log. If your arm hurts, stop and tell a parent or a doctor.`,
  };
}
