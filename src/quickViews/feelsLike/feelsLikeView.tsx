import Thermometer from 'lucide-react-native/icons/thermometer';
import { View } from 'react-native';

import { StatRow } from '../../components/StatRow/StatRow';
import { computeFeelsLikeC, resolveDewPointC } from '../../domain/feelsLike';
import { useForecastData } from '../../hooks/useForecastData';
import { useLocalizer } from '../../hooks/useLocalizer';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickView, QuickViewProps } from '../QuickView';
import { buildEffectStats, classifyComfort, describeCause } from './comfort';
import { FeelsLikeDetail } from './FeelsLikeDetail';
import { styles } from './feelsLikeView.styles';
import { TemperatureLine } from './TemperatureLine';

function FeelsLikeCard({ place, forecast }: QuickViewProps) {
  const localizer = useLocalizer();
  const { translate, formatDegrees, formatSpokenDegrees } = localizer;
  const remoteData = useForecastData(place, forecast);

  function getContent(): CardContent {
    const weather = forecast.hours[0]?.consensus;
    if (!weather) return { emptyMessage: translate('feelsLike.empty') };
    const feelsLikeC = computeFeelsLikeC(weather);
    const { wind, humidity } = buildEffectStats(weather, localizer);
    const stats = [
      wind,
      humidity,
      {
        label: translate('feelsLike.dewPoint'),
        value: translate(`feelsLike.comfort.${classifyComfort(resolveDewPointC(weather))}`),
      },
    ];
    return {
      headline: formatDegrees(feelsLikeC),
      spokenHeadline: formatSpokenDegrees(feelsLikeC),
      sentence: describeCause(weather, localizer),
      picture: (
        <View style={styles.picture}>
          <TemperatureLine weather={weather} />
          <StatRow stats={stats} />
        </View>
      ),
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} />;
}

export const feelsLikeView: QuickView = {
  id: 'feelsLike',
  icon: Thermometer,
  region: 'worldwide',
  Card: FeelsLikeCard,
  Detail: FeelsLikeDetail,
};
