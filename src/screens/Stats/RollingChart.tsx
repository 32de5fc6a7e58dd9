import { useMemo, type ReactElement } from 'react';
import { formatShortDate } from '../../calendar/dateFormat';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import type { Game } from '../../games/types';
import { computeBattingRates, formatBattingRate } from '../../stats/battingStats';
import type { Discipline } from '../../stats/disciplines';
import { computePitchingRates, formatPitchingRate } from '../../stats/pitchingStats';
import { evaluateRatio } from '../../stats/ratio';
import { computeRollingEra, computeRollingOps, ROLLING_GAME_COUNT } from '../../stats/rollingStats';
import type { StatTotals } from '../../stats/totals';

type Props = {
  discipline: Discipline;
  games: Game[];
  totals: StatTotals;
  /** Names the reference line: "Career", "2026". */
  periodLabel: string;
  hasTape: boolean;
};

const CHARTS = {
  batting: {
    title: 'OPS',
    minTickStep: 0.1,
    computePoints: computeRollingOps,
    computeOverallRate: (totals: StatTotals) => computeBattingRates(totals.batting).ops,
    formatRate: formatBattingRate,
  },
  pitching: {
    title: 'ERA',
    minTickStep: 1,
    computePoints: computeRollingEra,
    computeOverallRate: (totals: StatTotals) => computePitchingRates(totals.pitching).era,
    formatRate: formatPitchingRate,
  },
};

/** Renders nothing until a logged game gives the rate a value. */
export function RollingChart(props: Props): ReactElement | null {
  const { discipline, games, totals, periodLabel, hasTape } = props;
  const { title, minTickStep, computePoints, computeOverallRate, formatRate } = CHARTS[discipline];
  const points = useMemo(() => computePoints(games), [computePoints, games]);
  const values = useMemo(() => points.map(point => evaluateRatio(point.rate)), [points]);
  const overallRate = computeOverallRate(totals);
  const overallValue = evaluateRatio(overallRate);
  if (overallValue === null || values.every(value => value === null)) return null;

  function describePoint(index: number): { label: string; value: string } {
    const point = points[index];
    if (!point) throw new RangeError(`index ${index} is outside ${points.length} points.`);
    return { label: formatShortDate(point.date), value: formatRate(point.rate) };
  }

  return (
    <Card hasTape={hasTape}>
      <LineChart
        title={title}
        subtitle={`Rolling ${ROLLING_GAME_COUNT} games`}
        values={values}
        describePoint={describePoint}
        reference={{ value: overallValue, label: `${periodLabel} ${formatRate(overallRate)}` }}
        minTickStep={minTickStep}
        formatTick={tick => formatRate({ numerator: Math.round(tick * 1000), denominator: 1000 })}
      />
    </Card>
  );
}
