import Leaf from 'lucide-react-native/icons/leaf';
import { useMemo, useState } from 'react';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { AirQualityForecast } from '../../domain/airQuality';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../localization/timeFormatters';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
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
  const { translate, formatNumber, formatDayTime } = localizer;
  const now = useNow(HOUR_MS);
  const hours = useMemo(() => getUpcomingHours(forecast, now), [forecast, now]);
  const spec = useMemo(() => buildAirQualityChart(hours, now, localizer), [hours, now, localizer]);
  const [selectedTime, setSelectedTime] = useState<number>();
  const [current] = hours;
  if (!current) {
    return (
      <DetailSection>
        <StateMessage icon={Leaf} message={translate('airQuality.noCurrentData')} />
      </DetailSection>
    );
  }

  const hour = hours.find(({ time }) => time === selectedTime) ?? current;
  const timeLabel = hour === current ? translate('calendar.now') : capitalize(formatDayTime(hour.time, now));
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
          cursor={{
            times: hours.map(({ time }) => time + HOUR_MS / 2),
            selectedIndex: hours.indexOf(hour),
            onSelect: (hourIndex) => setSelectedTime(hours[hourIndex]?.time),
            markers: [{ key: 'index', value: hour.index }],
            spokenValue: `${timeLabel}: ${formatNumber(hour.index)}, ${levelLabel}`,
          }}
        />
      </DetailSection>
      <RowGroup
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
      <DetailSection
        title={translate('airQuality.adviceTitle')}
        note={translate(`airQuality.advice.${hour.level}`)}
      >
        <AirQualityScale hour={hour} />
      </DetailSection>
    </>
  );
}

export function AirQualityDetail({ place }: QuickViewProps) {
  const remoteData = useAirQuality(place);
  return (
    <QuickViewDetail remoteData={remoteData} providerIds={AIR_QUALITY_PROVIDER_IDS}>
      {(forecast) => <AirQualitySections forecast={forecast} />}
    </QuickViewDetail>
  );
}
