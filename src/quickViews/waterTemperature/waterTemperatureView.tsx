import WavesLadder from 'lucide-react-native/icons/waves-ladder';

import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { HOUR_MS } from '../../domain/time';
import { convertTemperature } from '../../domain/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickView, QuickViewProps } from '../QuickView';
import { combineRemoteData } from '../stations/combineRemoteData';
import { EmptyDetail } from '../stations/EmptyDetail';
import { EmptySection } from '../stations/EmptySection';
import { HistorySection } from '../stations/HistorySection';
import { RetryBanner } from '../stations/RetryBanner';
import { MIN_CHART_POINT_COUNT } from '../stations/stationCharts';
import { CARD_STATION_COUNT, StationList } from '../stations/StationList';
import { formatHeroCaption } from '../stations/stationText';
import { buildLakeChart, createWaterQuantity, summarizeWater, type WaterData } from './waterSummary';

const PROVIDER_IDS = ['syke', 'fmi'] as const;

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

function WaterTemperatureCard({ place }: QuickViewProps) {
  const remoteData = useWaterTemperatures();
  const localizer = useLocalizer();
  const now = useNow();

  function getContent(data: WaterData): CardContent {
    const summary = summarizeWater(data, place, localizer, now);
    if ('emptyMessage' in summary) return summary;
    const readings = summary.readings.slice(0, CARD_STATION_COUNT);
    return {
      ...summary,
      picture: <StationList readings={readings} quantity={createWaterQuantity(localizer)} isCompact />,
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={PROVIDER_IDS} />;
}

function WaterTemperatureDetail({ place }: QuickViewProps) {
  const remoteData = useWaterTemperatures();
  const localizer = useLocalizer();
  const { translate } = localizer;
  const now = useNow();
  const quantity = createWaterQuantity(localizer);

  function renderContent(data: WaterData) {
    const summary = summarizeWater(data, place, localizer, now);
    if ('emptyMessage' in summary) return <EmptyDetail message={summary.emptyMessage} />;
    const lake = summary.readings.find(({ history = [] }) => history.length >= MIN_CHART_POINT_COUNT);
    return (
      <>
        <DetailHero
          caption={formatHeroCaption(summary.nearest, localizer, now)}
          value={summary.headline}
          spokenValue={summary.spokenHeadline}
          description={summary.sentence}
          picture={
            <LevelGauge
              fraction={summary.nearest.value / quantity.minBarMaximum}
              color={quantity.getColor(summary.nearest.value)}
              icon={WavesLadder}
            />
          }
        />
        {summary.groups.map(({ kind, readings, hasFailed, emptyReason }) => {
          const title = translate(`waterTemperature.heading.${kind}`);
          if (hasFailed) return <RetryBanner key={kind} message={emptyReason} remoteData={remoteData} />;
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

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={PROVIDER_IDS}>
      {renderContent}
    </QuickViewDetail>
  );
}

export const waterTemperatureView: QuickView = {
  id: 'waterTemperature',
  icon: WavesLadder,
  region: 'finland',
  Card: WaterTemperatureCard,
  Detail: WaterTemperatureDetail,
};
