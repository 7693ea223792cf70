import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';

import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { Place } from '../../domain/place';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey, getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { combineRemoteData } from '../stations/combineRemoteData';
import { createStationView } from '../stations/createStationView';
import { SOURCED_CHART_HEIGHT, SourcedPicture } from '../stations/SourcedPicture';
import { StationList } from '../stations/StationList';
import { WaveCompass } from './WaveCompass';
import { WaveSections } from './WaveSections';
import { buildWaveChart, hasWaveContent, summarizeWaves, type WaveSummary } from './waveSummary';
import { describeWaveTrend } from './waveText';

function useWaves(place: Place) {
  const { waves } = useServices();
  const buoys = useRemoteData({
    queryKey: getSharedQueryKey('waveBuoys'),
    fetchData: () => waves.fetchBuoys(),
    refreshMs: 30 * MINUTE_MS,
  });
  const forecast = useRemoteData({
    queryKey: getPlaceQueryKey(place, 'waveForecast'),
    fetchData: () => waves.fetchForecast(place),
    refreshMs: HOUR_MS,
  });
  return combineRemoteData(buoys, forecast, (...data) => hasWaveContent(data, place));
}

function WavePicture({ summary: { quantity, source, readings, forecast } }: { summary: WaveSummary }) {
  const localizer = useLocalizer();
  const now = useNow();
  if (!forecast) return <StationList readings={readings} quantity={quantity} isCompact />;
  return (
    <SourcedPicture source={source}>
      <TimeChart
        spec={buildWaveChart(forecast.hours, 2, localizer)}
        height={SOURCED_CHART_HEIGHT}
        spokenLabel={describeWaveTrend(forecast.hours, localizer, now)}
      />
    </SourcedPicture>
  );
}

export const wavesView = createStationView({
  id: 'waves',
  icon: WavesHorizontal,
  providerIds: ['fmi'],
  useData: useWaves,
  summarize: summarizeWaves,
  CardPicture: WavePicture,
  HeroPicture: ({ summary: { source } }) =>
    source.directionDeg !== null && <WaveCompass directionDeg={source.directionDeg} />,
  Sections: WaveSections,
});
