import { View } from 'react-native';

import { StatRow } from '../../components/StatRow/StatRow';
import {
  computeFeelsLikeC,
  computeHumidityEffectC,
  computeWindEffectC,
  resolveDewPointC,
} from '../../domain/feelsLike';
import { useForecastData } from '../../hooks/useForecastData';
import { useLocalizer } from '../../hooks/useLocalizer';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickViewProps } from '../QuickView';
import { buildEffectStat, classifyComfort, describeCause } from './comfort';
import { styles } from './FeelsLikeCard.styles';
import { TemperatureLine } from './TemperatureLine';

export function FeelsLikeCard({ place, forecast }: QuickViewProps) {
  const localizer = useLocalizer();
  const { translate, formatDegrees, formatSpokenDegrees } = localizer;
  const remoteData = useForecastData(place, forecast);

  function getContent(): CardContent {
    const weather = forecast.hours[0]?.consensus;
    if (!weather) return { emptyMessage: translate('feelsLike.empty') };
    const feelsLikeC = computeFeelsLikeC(weather);
    const stats = [
      buildEffectStat(translate('feelsLike.wind'), computeWindEffectC(weather), localizer),
      buildEffectStat(translate('feelsLike.humidity'), computeHumidityEffectC(weather), localizer),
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
