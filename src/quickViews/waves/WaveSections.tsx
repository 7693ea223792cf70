import { AppText } from '../../components/AppText/AppText';
import { ReadoutChart } from '../../components/ReadoutChart/ReadoutChart';
import type { Stat } from '../../components/StatRow/StatRow';
import type { WithDistance } from '../../domain/coordinates';
import type { WaveForecast, WaveState } from '../../domain/waves';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import type { Localizer } from '../../localization/localizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { capitalize } from '../../localization/timeFormatters';
import { DetailSection } from '../frame/DetailSection';
import { EmptySection } from '../stations/EmptySection';
import { RetryBanner } from '../stations/RetryBanner';
import { StationList } from '../stations/StationList';
import { buildWaveChart, type WaveSummary } from './waveSummary';
import { createWaveQuantity, describeWaveTrend } from './waveText';

function buildStats({ value, periodS, directionDeg }: WaveState, localizer: Localizer): Stat[] {
  const { translate, formatNumber, formatCompassPoint, formatOriginDirection } = localizer;
  const quantity = createWaveQuantity(localizer);
  const missing = { value: MISSING_VALUE, spokenValue: translate('common.noData') };
  const period =
    periodS === null
      ? missing
      : {
          value: `${formatNumber(periodS)} s`,
          spokenValue: translate('waves.spokenSeconds', { value: formatNumber(periodS) }),
        };
  const direction =
    directionDeg === null
      ? missing
      : {
          value: capitalize(formatCompassPoint(directionDeg)),
          spokenValue: formatOriginDirection(directionDeg),
        };
  const height = { value: quantity.formatValue(value), spokenValue: quantity.formatSpokenValue(value) };
  return [
    { label: translate('waves.heightLabel'), ...height },
    { label: translate('waves.periodLabel'), ...period },
    { label: translate('waves.directionLabel'), ...direction },
  ];
}

function ForecastSection({ forecast: { hours, distanceKm } }: { forecast: WithDistance<WaveForecast> }) {
  const localizer = useLocalizer();
  const { translate, formatDistance, formatMoment } = localizer;
  const now = useNow();
  const trend = describeWaveTrend(hours, localizer, now);
  return (
    <DetailSection
      title={translate('waves.forecastTitle')}
      note={translate('waves.forecastNote', { distance: formatDistance(distanceKm) })}
    >
      <AppText variant="label" weight="regular">
        {trend}
      </AppText>
      <ReadoutChart
        spec={buildWaveChart(hours, 4, localizer)}
        points={hours}
        spokenLabel={trend}
        getReadout={(hour) => ({
          title: capitalize(formatMoment(hour.time, now)),
          stats: buildStats(hour, localizer),
          markerValue: hour.value,
        })}
      />
    </DetailSection>
  );
}

export function WaveSections({ summary, onRetry }: { summary: WaveSummary; onRetry: () => void }) {
  const { translate } = useLocalizer();
  const { quantity, readings, forecast, hasForecastFailed, missingBuoyReason } = summary;

  function renderForecast() {
    if (forecast) return <ForecastSection forecast={forecast} />;
    if (hasForecastFailed)
      return <RetryBanner message={translate('waves.forecastFailed')} onRetry={onRetry} />;
    return <EmptySection title={translate('waves.forecastTitle')} message={translate('waves.noForecast')} />;
  }

  function renderBuoys() {
    const title = translate('waves.buoysTitle');
    if (readings.length > 0) {
      return (
        <DetailSection title={title}>
          <StationList readings={readings} quantity={quantity} />
        </DetailSection>
      );
    }
    const message = translate(`waves.missingBuoy.${missingBuoyReason}`);
    if (missingBuoyReason === 'failed') return <RetryBanner message={message} onRetry={onRetry} />;
    return <EmptySection title={title} message={message} />;
  }

  return (
    <>
      {renderForecast()}
      {renderBuoys()}
      <DetailSection title={translate('waves.heightTitle')} note={translate('waves.heightNote')} />
    </>
  );
}
