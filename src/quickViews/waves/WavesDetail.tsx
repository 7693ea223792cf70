import { ReadoutChart } from '../../components/ReadoutChart/ReadoutChart';
import { StatRow, type Stat } from '../../components/StatRow/StatRow';
import { isIceSeason } from '../../domain/stations';
import type { WaveState } from '../../domain/waves';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import type { Localizer } from '../../localization/localizer';
import { MISSING_VALUE } from '../../localization/quantityFormatters';
import { capitalize } from '../../localization/timeFormatters';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { EmptyDetail } from '../stations/EmptyDetail';
import { EmptySection } from '../stations/EmptySection';
import { RetryBanner } from '../stations/RetryBanner';
import { StationList } from '../stations/StationList';
import { useWaves } from './useWaves';
import { WaveCompass } from './WaveCompass';
import { buildWaveChart, summarizeWaves, type WaveData } from './waveSummary';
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
          value: `${formatCompassPoint(directionDeg)} ${formatNumber(directionDeg)}°`,
          spokenValue: formatOriginDirection(directionDeg),
        };
  const height = { value: quantity.formatValue(value), spokenValue: quantity.formatSpokenValue(value) };
  return [
    { label: translate('waves.heightLabel'), ...height },
    { label: translate('waves.periodLabel'), ...period },
    { label: translate('waves.directionLabel'), ...direction },
  ];
}

export function WavesDetail({ place }: QuickViewProps) {
  const remoteData = useWaves(place);
  const localizer = useLocalizer();
  const { translate } = localizer;
  const now = useNow();
  const quantity = createWaveQuantity(localizer);

  function renderContent(data: WaveData) {
    const summary = summarizeWaves(data, place, localizer, now);
    if ('emptyMessage' in summary) return <EmptyDetail message={summary.emptyMessage} />;
    const [allBuoys, forecast] = data;
    const { current, hours, buoys } = summary;
    const distance = localizer.formatDistance(summary.forecastDistanceKm);
    const trend = describeWaveTrend(hours, localizer, now);
    const areBuoysLifted = allBuoys?.length === 0 && isIceSeason(now);
    return (
      <>
        <DetailHero
          caption={summary.sourceLines.join('\n')}
          value={localizer.formatNumber(current.value, 1)}
          unit="m"
          spokenValue={summary.spokenHeadline}
          description={summary.sentence}
          picture={current.directionDeg !== null && <WaveCompass directionDeg={current.directionDeg} />}
        />
        {!forecast && <RetryBanner message={translate('waves.forecastFailed')} remoteData={remoteData} />}
        {!allBuoys && <RetryBanner message={translate('waves.buoysFailed')} remoteData={remoteData} />}
        <DetailSection note={translate('waves.heightNote')}>
          <StatRow stats={buildStats(current, localizer)} />
        </DetailSection>
        {hours.length > 0 && (
          <DetailSection
            title={translate('waves.forecastTitle')}
            note={`${trend} ${translate('waves.forecastNote', { distance })}`}
          >
            <ReadoutChart
              spec={buildWaveChart(hours, 4, localizer)}
              points={hours}
              spokenLabel={trend}
              getReadout={(hour) => ({
                title: capitalize(localizer.formatMoment(hour.time, now)),
                stats: buildStats(hour, localizer),
                markerValue: hour.value,
              })}
            />
          </DetailSection>
        )}
        {forecast && hours.length === 0 && (
          <EmptySection title={translate('waves.forecastTitle')} message={translate('waves.noForecast')} />
        )}
        {buoys.length > 0 && (
          <DetailSection title={translate('waves.buoysTitle')}>
            <StationList readings={buoys} quantity={quantity} />
          </DetailSection>
        )}
        {areBuoysLifted && (
          <EmptySection title={translate('waves.buoysTitle')} message={translate('waves.buoysLiftedNote')} />
        )}
      </>
    );
  }

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={['fmi']}>
      {renderContent}
    </QuickViewDetail>
  );
}
