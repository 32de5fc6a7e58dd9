import { Fragment, useMemo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { StatGrid } from '../../components/StatGrid';
import { useStatGlossary } from '../../sheets/useStatGlossary';
import { listBattingStats } from '../../stats/battingGlossary';
import { listDisciplines } from '../../stats/disciplines';
import { listPitchingStats } from '../../stats/pitchingGlossary';
import { sumTotals } from '../../stats/totals';
import { useActiveProfile } from '../../store/useAppStore';
import { useCareer } from '../../store/useCareer';

const HEADLINE_STATS = {
  batting: listBattingStats(['avg', 'obp', 'slg', 'ops']),
  pitching: listPitchingStats(['era', 'whip', 'k9', 'outs']),
};

export function CareerCard({ onOpenStats }: { onOpenStats(): void }): ReactElement {
  const { role } = useActiveProfile();
  const career = useCareer();
  const totals = useMemo(() => sumTotals(career.games, career.pastSeasons), [career]);
  const explainStat = useStatGlossary(totals, 'Your career');
  return (
    <Card hasTape>
      {listDisciplines(role, totals).map((discipline, index) => (
        <Fragment key={discipline}>
          {index > 0 && <Divider />}
          <SectionHeader title={`Career ${discipline}`}>
            {index === 0 && <LinkButton label="All stats" onPress={onOpenStats} />}
          </SectionHeader>
          <StatGrid
            isLarge
            stats={HEADLINE_STATS[discipline]}
            totals={totals}
            onPressStat={explainStat}
          />
        </Fragment>
      ))}
    </Card>
  );
}
