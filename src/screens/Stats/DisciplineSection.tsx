import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { StatGrid } from '../../components/StatGrid';
import type { Game } from '../../games/types';
import { useStatGlossary } from '../../sheets/useStatGlossary';
import { listBattingStats } from '../../stats/battingGlossary';
import { countGames, type Discipline } from '../../stats/disciplines';
import { listPitchingStats } from '../../stats/pitchingGlossary';
import type { StatTotals } from '../../stats/totals';
import { RollingChart } from './RollingChart';
import { SeasonTable } from './SeasonTable';

type Props = {
  discipline: Discipline;
  isFirst: boolean;
  /** `null` is the whole career. */
  year: number | null;
  games: Game[];
  totals: StatTotals;
  seasons: { label: string; totals: StatTotals }[];
};

// prettier-ignore
const LAYOUTS = {
  batting: {
    title: 'Batting',
    gridStats: listBattingStats([
      'avg', 'obp', 'slg', 'ops',
      'woba', 'games', 'pa', 'ab',
      'h', 'singles', 'd2', 'd3',
      'hr', 'totalBases', 'rbi', 'r',
      'bb', 'ibb', 'hbp', 'so',
      'sb', 'sf', 'sh',
    ]),
    tableStats: listBattingStats([
      'games', 'avg', 'ops', 'ab', 'h', 'hr', 'rbi', 'r', 'bb', 'so', 'sb', 'obp', 'slg',
    ]),
  },
  pitching: {
    title: 'Pitching',
    gridStats: listPitchingStats([
      'era', 'whip', 'k9', 'outs',
      'bb9', 'kbb', 'so', 'bb',
      'appearances', 'wins', 'losses', 'saves',
      'h', 'r', 'er', 'hrAllowed',
      'hbp',
    ]),
    tableStats: listPitchingStats([
      'appearances', 'era', 'outs', 'record', 'saves', 'so', 'bb', 'h', 'er', 'whip',
    ]),
  },
};

/** The chart, the full table and the year-by-year table of batting or of pitching. */
export function DisciplineSection(props: Props): ReactElement {
  const { discipline, isFirst, year, games, totals, seasons } = props;
  const { title, gridStats, tableStats } = LAYOUTS[discipline];
  const explainStat = useStatGlossary(totals, year === null ? 'Your career' : `Your ${year}`);
  const playedSeasons = seasons.filter(season => countGames(season.totals, discipline) > 0);
  return (
    <>
      <RollingChart
        discipline={discipline}
        games={games}
        totals={totals}
        periodLabel={String(year ?? 'Career')}
        hasTape={isFirst}
      />
      <Card>
        <SectionHeader title={title} detail="Tap a stat to learn it" />
        <Divider />
        <StatGrid stats={gridStats} totals={totals} onPressStat={explainStat} />
      </Card>
      {year === null && playedSeasons.length > 0 && (
        <SeasonTable
          title={`${title} by year`}
          stats={tableStats}
          seasons={playedSeasons}
          careerTotals={totals}
          onPressStat={explainStat}
        />
      )}
    </>
  );
}
