import WavesLadder from 'lucide-react-native/icons/waves-ladder';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { HOUR_MS } from '../../domain/time';
import { convertTemperature } from '../../domain/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { DetailSection } from '../frame/DetailSection';
import { combineRemoteData } from '../stations/combineRemoteData';
import { createStationView } from '../stations/createStationView';
import { EmptySection } from '../stations/EmptySection';
import { HistorySection } from '../stations/HistorySection';
import { RetryBanner } from '../stations/RetryBanner';
import { MIN_CHART_POINT_COUNT } from '../stations/stationCharts';
import { StationList } from '../stations/StationList';
import { buildLakeChart, summarizeWater, type WaterSummary } from './waterSummary';

/** Each response covers the whole country, so all places share it. */
function useWaterTemperatures() {
  const { lakeTemperature, seaTemperature } = useServices();
  const lakes = useRemoteData({
    queryKey: getSharedQueryKey('lakeTemperature'),
    fetchData: () => lakeTemperature.fetchReadings(),
    refreshMs: 3 * HOUR_MS,
  });
  const sea = useRemoteData({
    queryKey: getSharedQueryKey('seaTemperature'),
    fetchData: () => seaTemperature.fetchReadings(),
    refreshMs: HOUR_MS,
  });
  return combineRemoteData(lakes, sea, (lakeReadings, seaReadings) =>
    Boolean(lakeReadings?.length || seaReadings?.length),
  );
}

function WaterSections({ summary, onRetry }: { summary: WaterSummary; onRetry: () => void }) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const { quantity, groups } = summary;
  const lake = summary.readings.find(({ history = [] }) => history.length >= MIN_CHART_POINT_COUNT);
  return (
    <>
      {groups.map(({ kind, readings, hasFailed, emptyReason }) => {
        const title = translate(`waterTemperature.heading.${kind}`);
        if (hasFailed) return <RetryBanner key={kind} message={emptyReason} onRetry={onRetry} />;
        if (readings.length === 0) return <EmptySection key={kind} title={title} message={emptyReason} />;
        return (
          <DetailSection key={kind} title={title} note={translate(`waterTemperature.note.${kind}`)}>
            <StationList readings={readings} quantity={quantity} />
          </DetailSection>
        );
      })}
      {lake?.history && (
        <HistorySection
          title={translate('waterTemperature.historyTitle')}
          stationName={lake.name}
          history={lake.history}
          spec={buildLakeChart(lake.history, localizer)}
          quantity={quantity}
          formatTime={localizer.formatLongDate}
          convertToAxisUnit={(tempC) => convertTemperature(tempC, localizer.units.temperature)}
        />
      )}
    </>
  );
}

export const waterTemperatureView = createStationView({
  id: 'waterTemperature',
  icon: WavesLadder,
  providerIds: ['syke', 'fmi'],
  useData: useWaterTemperatures,
  summarize: summarizeWater,
  CardPicture: ({ summary: { readings, quantity } }) => (
    <StationList readings={readings} quantity={quantity} isCompact />
  ),
  HeroPicture: ({ summary: { source, quantity } }) => (
    <LevelGauge
      fraction={source.value / quantity.minBarMaximum}
      color={quantity.getColor(source.value)}
      icon={WavesLadder}
    />
  ),
  Sections: WaterSections,
});
