import Leaf from 'lucide-react-native/icons/leaf';
import { useMemo } from 'react';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { useChartCursor } from '../../components/ReadoutChart/useChartCursor';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { AirQualityForecast } from '../../domain/airQuality';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { BAR_CENTER_MS, formatCursorTime } from '../chartParts';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { EmptySection } from '../stations/EmptySection';
import { buildAirQualityChart } from './airQualityChart';
import {
  describeTrend,
  findMainPollutant,
  getPollutantReadings,
  getUpcomingHours,
  LEVEL_COLORS,
  MAX_SCALE_INDEX,
} from './airQualityHours';
import { AirQualityScale } from './AirQualityScale';
import { PollutantRow } from './PollutantRow';
import { AIR_QUALITY_PROVIDER_IDS, useAirQuality } from './useAirQuality';

const CHART_HEIGHT = 150;

function AirQualitySections({ forecast }: { forecast: AirQualityForecast }) {
  const localizer = useLocalizer();
  const { translate, formatNumber } = localizer;
  const now = useNow(HOUR_MS);
  const hours = useMemo(() => getUpcomingHours(forecast, now), [forecast, now]);
  const spec = useMemo(() => buildAirQualityChart(hours, now, localizer), [hours, now, localizer]);
  const [current] = hours;
  const { point: hour, buildCursor } = useChartCursor(hours, current, BAR_CENTER_MS);
  if (!current || !hour)
    return (
      <EmptySection
        title={translate('airQuality.indexName')}
        message={translate('airQuality.noCurrentData')}
      />
    );

  const timeLabel = formatCursorTime(hour.time, current.time, localizer);
  const levelLabel = translate(`airQuality.level.${hour.level}`);
  const readings = getPollutantReadings(forecast, hour.time);
  const mainPollutant = findMainPollutant(readings);
  return (
    <>
      <DetailHero
        caption={timeLabel}
        value={formatNumber(hour.index)}
        description={levelLabel}
        picture={
          <LevelGauge fraction={hour.index / MAX_SCALE_INDEX} color={LEVEL_COLORS[hour.level]} icon={Leaf} />
        }
      />
      <DetailSection
        title={translate('airQuality.indexName')}
        note={describeTrend(current, hours, localizer)}
      >
        <TimeChart
          spec={spec}
          height={CHART_HEIGHT}
          spokenLabel={translate('airQuality.indexName')}
          cursor={buildCursor(hour.index, `${timeLabel}: ${formatNumber(hour.index)}, ${levelLabel}`)}
        />
      </DetailSection>
      <DetailSection
        title={translate('airQuality.adviceTitle')}
        note={translate(`airQuality.advice.${hour.level}`)}
      >
        <AirQualityScale hour={hour} />
      </DetailSection>
      <RowGroup
        title={`${translate('airQuality.pollutants')} · ${timeLabel}`}
        note={
          mainPollutant &&
          translate('airQuality.mainPollutant', {
            pollutant: translate(`airQuality.pollutant.${mainPollutant}`).toLowerCase(),
          })
        }
      >
        {readings.map((reading) => (
          <PollutantRow key={reading.pollutant} reading={reading} />
        ))}
      </RowGroup>
    </>
  );
}

export function AirQualityDetail({ place }: QuickViewProps) {
  return (
    <QuickViewDetail remoteData={useAirQuality(place)} providerIds={AIR_QUALITY_PROVIDER_IDS}>
      {(forecast) => <AirQualitySections forecast={forecast} />}
    </QuickViewDetail>
  );
}
