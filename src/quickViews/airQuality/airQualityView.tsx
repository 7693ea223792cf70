import Leaf from 'lucide-react-native/icons/leaf';

import type { AirQualityForecast } from '../../domain/airQuality';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { AirQualityDetail } from './AirQualityDetail';
import {
  describeTrend,
  findMainPollutant,
  formatConcentration,
  getPollutantReadings,
  getUpcomingHours,
  LEVEL_COLORS,
} from './airQualityHours';
import { AirQualityScale } from './AirQualityScale';
import { AIR_QUALITY_PROVIDER_IDS, useAirQuality } from './useAirQuality';

function AirQualityCard({ place }: QuickViewProps) {
  const remoteData = useAirQuality(place);
  const localizer = useLocalizer();
  const { translate, formatNumber } = localizer;
  const now = useNow(HOUR_MS);

  function getContent(forecast: AirQualityForecast): CardContent {
    const hours = getUpcomingHours(forecast, now);
    const [current] = hours;
    if (!current) return { emptyMessage: translate('airQuality.noCurrentData') };

    const readings = getPollutantReadings(forecast, current.time);
    // Both particle sizes are always shown, with the gas that has the highest index.
    const shownPollutants = [
      'pm2_5',
      'pm10',
      findMainPollutant(readings.filter(({ pollutant }) => !pollutant.startsWith('pm'))) ?? 'ozone',
    ];
    const stats = readings
      .filter(({ pollutant }) => shownPollutants.includes(pollutant))
      .map(({ pollutant, concentration }) => ({
        label: translate(`airQuality.shortPollutant.${pollutant}`),
        ...formatConcentration(concentration, localizer),
      }));
    return {
      headline: `${translate(`airQuality.level.${current.level}`)} · ${formatNumber(current.index)}`,
      headlineColor: LEVEL_COLORS[current.level],
      sentence: describeTrend(current, hours, localizer),
      picture: <AirQualityScale hour={current} stats={stats} />,
    };
  }

  return (
    <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={AIR_QUALITY_PROVIDER_IDS} />
  );
}

export const airQualityView: QuickView = {
  id: 'airQuality',
  icon: Leaf,
  region: 'worldwide',
  Card: AirQualityCard,
  Detail: AirQualityDetail,
};
