import { formatMetric, type MetricKey } from '../analysis/metricDisplay';
import { ANALYSIS_KINDS, type AnalysisKind } from '../analysis/types';
import { getAge } from '../calendar/calendarDate';
import { formatShortDate, getWeekdayName } from '../calendar/dateFormat';
import { getArmStatus } from '../games/armCare';
import { formatPitchingLine } from '../games/gameSummary';
import { DRILL_LABELS } from '../practice/drillLabels';
import { getDrillTotals, getTotalMinutes } from '../practice/practiceStats';
import { ROLE_LABELS } from '../profiles/profileRules';
import { formatBattingStats } from '../stats/battingStats';
import { formatPitchingStats } from '../stats/pitchingStats';
import { groupBySeason, sumTotals } from '../stats/totals';
import { formatCount } from '../text/textFormat';
import { DRILLS, selectSafeDrill } from './drills';
import { computeFindings, type Finding } from './findings';
import { hasGameSample } from './gameFindings';
import { getRecentPractice, RECENT_GAME_COUNT, RECENT_WEEK_COUNT } from './recentRecords';
import type { SummarySection } from './summaryText';
import type { CoachContext } from './types';

/** The prompt always holds `required`. It drops `optional` sections from the end when space is short. */
export type ContextSummary = { required: SummarySection[]; optional: SummarySection[] };

type SectionBuilder = (context: CoachContext) => SummarySection | null;

const MAX_NOTE_LENGTH = 60;

const joinParts = (parts: (string | null | false)[]): string => parts.filter(Boolean).join(', ');
const omitEmpty = <T>(values: (T | null | false)[]): T[] =>
  values.filter((value): value is T => value !== null && value !== false);

/** Keeps user text on one line, so that it cannot form a section of its own. */
const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

function shortenNote(note: string): string {
  const characters = Array.from(collapseWhitespace(note));
  const suffix = characters.length > MAX_NOTE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_NOTE_LENGTH).join('') + suffix;
}

function describePlayer({ profile, today }: CoachContext): SummarySection {
  const { name, birthDate, role } = profile;
  const age = birthDate && `age ${getAge(birthDate, today)}`;
  const line = joinParts([collapseWhitespace(name), age, ROLE_LABELS[role].toLowerCase()]);
  return { title: 'Player', lines: [line] };
}

/** Returns `null` when the player may pitch. */
const describeArmRest: SectionBuilder = ({ profile, games, today }) => {
  const status = getArmStatus(profile.birthDate, games, today);
  if (!status || status.state === 'ready') return null;
  const reason =
    status.state === 'resting'
      ? `Resting until ${getWeekdayName(status.readyDate)} after ${status.pitchCount} pitches.`
      : 'Pitched recently with no pitch count, so rest may be due.';
  return { title: 'Arm care', lines: [reason, 'Do not suggest pitching or throwing.'] };
};

/** Without a finding the model still gets a drill, since it chooses poorly by itself. */
function createDefaultFinding({ profile, games }: CoachContext, mustRestArm: boolean): Finding {
  const drill = profile.role === 'pitcher' ? DRILLS.targetPitching : DRILLS.middleTee;
  return {
    evidence: !hasGameSample(games)
      ? 'There are too few games to show a trend.'
      : 'No weak spot stands out.',
    drill: selectSafeDrill(drill, mustRestArm),
  };
}

function describeFindings(context: CoachContext, mustRestArm: boolean): SummarySection {
  const findings = computeFindings(context, mustRestArm);
  if (findings.length === 0) findings.push(createDefaultFinding(context, mustRestArm));
  const lines = findings.flatMap(({ evidence, drill }) => [
    evidence,
    `Drill: ${drill.name}. ${drill.instruction}`,
  ]);
  return { title: 'Findings', lines };
}

const describeRecentGames: SectionBuilder = ({ games }) => {
  const [latestGame] = games;
  if (!latestGame) {
    return {
      title: 'Games',
      lines: ['None logged. Give general advice and suggest logging games.'],
    };
  }
  const recentGames = games.slice(0, RECENT_GAME_COUNT);
  const { battingGameCount, batting, pitching } = sumTotals(recentGames);
  const { avg } = formatBattingStats(batting);
  const { ip, era } = formatPitchingStats(pitching);
  const hitLines = recentGames.map(game => game.batting && `${game.batting.h}/${game.batting.ab}`);
  const outingLines = recentGames.map(game => game.pitching && formatPitchingLine(game.pitching));
  const note = shortenNote(latestGame.note);
  return {
    title: `Last ${formatCount(recentGames.length, 'game')}, to ${formatShortDate(latestGame.date)}`,
    lines: omitEmpty([
      battingGameCount > 0 &&
        `Batting: ${batting.h}-for-${batting.ab}, AVG ${avg}, ${formatCount(batting.bb, 'walk')}, ${formatCount(batting.so, 'strikeout')}`,
      battingGameCount > 1 && `Hits/at-bats, newest first: ${omitEmpty(hitLines).join(' ')}`,
      pitching.appearances > 0 &&
        `Pitching: ${ip} innings, ERA ${era}, ${formatCount(pitching.bb, 'walk')}, ${formatCount(pitching.so, 'strikeout')}`,
      pitching.appearances > 1 && `Outings, newest first: ${omitEmpty(outingLines).join('; ')}`,
      note !== '' && `Latest note: ${note}`,
    ]),
  };
};

/** Early in a year the current season has no records, so this is the latest one that has. */
const describeSeason: SectionBuilder = context => {
  const [season] = groupBySeason(context);
  if (!season) return null;
  const totals = sumTotals(season.games, season.pastSeasons);
  const { avg, obp, slg, ops } = formatBattingStats(totals.batting);
  const { ip, era, whip } = formatPitchingStats(totals.pitching);
  return {
    title: `${season.year} season, ${formatCount(totals.gameCount, 'game')}`,
    lines: omitEmpty([
      totals.battingGameCount > 0 &&
        `Batting: AVG ${avg}, OBP ${obp}, SLG ${slg}, OPS ${ops}, ${totals.batting.hr} HR`,
      totals.pitching.appearances > 0 && `Pitching: ${ip} innings, ERA ${era}, WHIP ${whip}`,
    ]),
  };
};

const describePractice: SectionBuilder = context => {
  const { weeks, sessions } = getRecentPractice(context);
  const title = `Practice minutes, last ${RECENT_WEEK_COUNT} weeks`;
  if (sessions.length === 0) return { title, lines: ['None logged'] };
  const drillMinutes = getDrillTotals(sessions).map(
    ({ type, minutes }) => `${DRILL_LABELS[type]} ${minutes}`,
  );
  const weeklyMinutes = weeks.map(({ totalMinutes }) => totalMinutes);
  return {
    title,
    lines: [
      `Total ${getTotalMinutes(sessions)}: ${joinParts(drillMinutes)}`,
      `By week: ${weeklyMinutes.join(', ')} (this week so far)`,
    ],
  };
};

function describeLatestClip(
  { formAnalyses, units }: CoachContext,
  kind: AnalysisKind,
): string | null {
  const analysis = formAnalyses.find(other => other.kind === kind && other.status === 'done');
  if (!analysis?.metrics) return null;
  const { metrics } = analysis;
  const describeMetric = (name: string, key: MetricKey): string | false =>
    metrics[key] !== null && `${name} ${formatMetric(metrics, key, units)}`;
  const descriptions = joinParts([
    describeMetric('trunk tilt', 'maxTrunkTiltDeg'),
    describeMetric('hip-shoulder separation', 'maxHipShoulderSepDeg'),
    describeMetric('speed', 'swingSpeedKmh'),
  ]);
  return `Latest ${kind}: ${descriptions}`;
}

const describeForm: SectionBuilder = context => {
  const lines = omitEmpty(ANALYSIS_KINDS.map(kind => describeLatestClip(context, kind)));
  if (lines.length === 0) return null;
  return {
    title: 'Form videos',
    lines: [...lines, 'Rough estimates. Never compare them with norms.'],
  };
};

export function buildContextSummary(context: CoachContext): ContextSummary {
  const armRest = describeArmRest(context);
  return {
    required: omitEmpty([describePlayer(context), armRest]),
    optional: omitEmpty([
      describeFindings(context, armRest !== null),
      describeRecentGames(context),
      describeSeason(context),
      describePractice(context),
      describeForm(context),
    ]),
  };
}
