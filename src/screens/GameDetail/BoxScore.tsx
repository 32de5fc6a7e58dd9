import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { StatGrid } from '../../components/StatGrid';
import { DECISION_LABELS, formatBattingLine } from '../../games/gameSummary';
import { BATTING_FIELDS, PITCHING_FIELDS, type Game } from '../../games/types';
import { useStatGlossary } from '../../sheets/useStatGlossary';
import { listBattingStats } from '../../stats/battingGlossary';
import { listPitchingStats } from '../../stats/pitchingGlossary';
import { sumTotals } from '../../stats/totals';
import { formatCount, joinDetails } from '../../text/textFormat';

const BATTING_COLUMNS = listBattingStats([...BATTING_FIELDS, 'totalBases']);
const PITCHING_COLUMNS = listPitchingStats([...PITCHING_FIELDS, 'era', 'whip', 'k9', 'bb9']);

export function BoxScore({ game }: { game: Game }): ReactElement {
  const { batting, pitching } = game;
  const totals = sumTotals([game]);
  const explainStat = useStatGlossary(totals, 'In this game');
  return (
    <>
      {batting && (
        <Card>
          <SectionHeader title="Batting" detail={formatBattingLine(batting)} />
          <Divider />
          <StatGrid stats={BATTING_COLUMNS} totals={totals} onPressStat={explainStat} />
        </Card>
      )}
      {pitching && (
        <Card>
          <SectionHeader
            title="Pitching"
            detail={joinDetails([
              pitching.decision === 'none' ? 'No decision' : DECISION_LABELS[pitching.decision],
              pitching.pitchCount ? formatCount(pitching.pitchCount, 'pitch', 'pitches') : null,
            ])}
          />
          <Divider />
          <StatGrid stats={PITCHING_COLUMNS} totals={totals} onPressStat={explainStat} />
        </Card>
      )}
    </>
  );
}
