import Sun from 'lucide-react-native/icons/sun';

import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { AirQualityForecast } from '../../domain/airQuality';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { AIR_QUALITY_PROVIDER_IDS, useAirQuality } from '../airQuality/useAirQuality';
import { CARD_CHART_HEIGHT, QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { buildUvChart } from './uvChart';
import {
  buildUvOutlook,
  describeUvOutlook,
  getUvCategory,
  hasUv,
  UV_SAMPLE_STEP_MS,
  type UvOutlook,
} from './uvDays';
import { UvIndexDetail } from './UvIndexDetail';
import { UvScale } from './UvScale';

/** A day without UV has no curve to draw, so its picture is the scale and the coming days' peaks. */
function UvPicture({ outlook: { current, days, featuredDay } }: { outlook: UvOutlook }) {
  const localizer = useLocalizer();
  const { translate, formatNumber, formatDayLabel } = localizer;
  if (hasUv(featuredDay.peak)) {
    return (
      <TimeChart
        spec={buildUvChart(featuredDay, current.time, localizer, 'card')}
        height={CARD_CHART_HEIGHT}
        spokenLabel={translate('uvIndex.chartLabel')}
      />
    );
  }
  const stats = days.map(({ start, peak }) => ({
    label: formatDayLabel(start, current.time),
    value: `UV ${formatNumber(peak.uvIndex)}`,
  }));
  return <UvScale uvIndex={current.uvIndex} stats={stats} />;
}

function UvIndexCard({ place }: QuickViewProps) {
  const remoteData = useAirQuality(place);
  const localizer = useLocalizer();
  const { translate, formatNumber } = localizer;
  const now = useNow(UV_SAMPLE_STEP_MS);

  function getContent(forecast: AirQualityForecast): CardContent {
    const outlook = buildUvOutlook(forecast, now, place.timeZone);
    if (!outlook) return { emptyMessage: translate('uvIndex.noCurrentData') };
    const { uvIndex } = outlook.current;
    const category = getUvCategory(uvIndex);
    return {
      headline: `${translate(`uvIndex.category.${category.id}`)} · ${formatNumber(uvIndex)}`,
      headlineColor: category.color,
      sentence: describeUvOutlook(outlook, localizer),
      picture: <UvPicture outlook={outlook} />,
    };
  }

  return (
    <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={AIR_QUALITY_PROVIDER_IDS} />
  );
}

export const uvIndexView: QuickView = {
  id: 'uvIndex',
  icon: Sun,
  region: 'worldwide',
  Card: UvIndexCard,
  Detail: UvIndexDetail,
};
