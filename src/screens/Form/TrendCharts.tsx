import { Fragment, useMemo, type ReactElement } from 'react';
import { formatAnalysisDate, KIND_PLURAL_LABELS } from '../../analysis/analysisText';
import {
  formatDisplayValue,
  getDisplayValue,
  METRIC_KEYS,
  METRIC_LABELS,
  type MetricKey,
} from '../../analysis/metricDisplay';
import { METRIC_GLOSSARY } from '../../analysis/metricGlossary';
import type { Trend } from '../../analysis/metricTrends';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { GlossarySheet } from '../../sheets/GlossarySheet';
import { useAppStore } from '../../store/useAppStore';
import { formatCount } from '../../text/textFormat';

function MetricChart({
  trend,
  metricKey,
}: {
  trend: Trend;
  metricKey: MetricKey;
}): ReactElement | null {
  const { analyses } = trend;
  const entry = METRIC_GLOSSARY[metricKey];
  const openSheet = useOpenSheet();
  const today = useAppStore(state => state.today);
  const units = useAppStore(state => state.settings.units);
  const values = useMemo(
    () => analyses.map(({ metrics }) => getDisplayValue(metrics, metricKey, units)),
    [analyses, metricKey, units],
  );
  const measuredValues = values.filter(value => value !== null);
  if (measuredValues.length === 0) return null;

  const mean = measuredValues.reduce((sum, value) => sum + value) / measuredValues.length;
  const formatValue = (value: number | null): string => formatDisplayValue(value, metricKey, units);
  const describePoint = (index: number): { label: string; value: string } => {
    const analysis = analyses[index];
    return {
      label: analysis ? formatAnalysisDate(analysis, today) : '',
      value: formatValue(values[index] ?? null),
    };
  };
  return (
    <Card>
      <LineChart
        title={METRIC_LABELS[metricKey]}
        subtitle={`Latest ${trend.kind}`}
        values={values}
        describePoint={describePoint}
        reference={{ value: mean, label: `Average ${formatValue(Math.round(mean))}` }}
        minTickStep={5}
        formatTick={String}
      />
      <LinkButton
        label={`About ${entry.name.toLowerCase()}`}
        onPress={() => openSheet(<GlossarySheet entry={entry} />)}
      />
    </Card>
  );
}

export function TrendCharts({ trends }: { trends: Trend[] }): ReactElement {
  return (
    <>
      {trends.map(trend => (
        <Fragment key={trend.kind}>
          <SectionHeader
            title={`${KIND_PLURAL_LABELS[trend.kind]} over time`}
            detail={formatCount(trend.analyses.length, 'clip')}
          />
          {METRIC_KEYS[trend.kind].map(metricKey => (
            <MetricChart key={metricKey} trend={trend} metricKey={metricKey} />
          ))}
        </Fragment>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        Clips compare fairly only when they’re filmed from the same spot.
      </AppText>
    </>
  );
}
