import MountainSnow from 'lucide-react-native/icons/mountain-snow';

import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { Place } from '../../domain/place';
import type { StationReading } from '../../domain/stations';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { DetailHero } from '../frame/DetailHero';
import { DetailSection } from '../frame/DetailSection';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickView, QuickViewProps } from '../QuickView';
import { EmptyDetail } from '../stations/EmptyDetail';
import { EmptySection } from '../stations/EmptySection';
import { HistorySection } from '../stations/HistorySection';
import { SOURCED_CHART_HEIGHT, SourcedPicture } from '../stations/SourcedPicture';
import { describeChart } from '../stations/stationCharts';
import { CARD_STATION_COUNT, StationList } from '../stations/StationList';
import { formatHeroCaption, formatSource, formatSpokenSource } from '../stations/stationText';
import { SnowStake } from './SnowStake';
import { buildSnowChart, createSnowQuantity, summarizeSnow } from './snowSummary';

function useSnowDepth(place: Place) {
  const { snowDepth } = useServices();
  return useRemoteData({
    queryKey: getPlaceQueryKey(place, 'snowDepth'),
    fetchData: () => snowDepth.fetchReadings(place),
    refreshMs: HOUR_MS,
  });
}

function SnowDepthCard({ place }: QuickViewProps) {
  const remoteData = useSnowDepth(place);
  const localizer = useLocalizer();
  const now = useNow();
  const quantity = createSnowQuantity(localizer);

  function getContent(allReadings: StationReading[]): CardContent {
    const summary = summarizeSnow(allReadings, place, localizer, now);
    if ('emptyMessage' in summary) return summary;
    const { nearest, readings, snowHistory } = summary;
    const picture = snowHistory ? (
      <SourcedPicture
        source={formatSource(nearest, localizer, now)}
        spokenSource={formatSpokenSource(nearest, localizer, now)}
      >
        <TimeChart
          spec={buildSnowChart(snowHistory, 2, localizer)}
          height={SOURCED_CHART_HEIGHT}
          spokenLabel={describeChart(
            localizer.translate('snowDepth.historyTitle'),
            snowHistory,
            quantity,
            localizer,
          )}
        />
      </SourcedPicture>
    ) : (
      <StationList readings={readings.slice(0, CARD_STATION_COUNT)} quantity={quantity} isCompact />
    );
    return { ...summary, picture };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={['fmi']} />;
}

function SnowDepthDetail({ place }: QuickViewProps) {
  const remoteData = useSnowDepth(place);
  const localizer = useLocalizer();
  const { translate } = localizer;
  const now = useNow();
  const quantity = createSnowQuantity(localizer);

  function renderContent(allReadings: StationReading[]) {
    const summary = summarizeSnow(allReadings, place, localizer, now);
    if ('emptyMessage' in summary) return <EmptyDetail message={summary.emptyMessage} />;
    const { nearest, readings, snowHistory } = summary;
    return (
      <>
        <DetailHero
          caption={formatHeroCaption(nearest, localizer, now)}
          value={nearest.value > 0 ? localizer.formatNumber(nearest.value) : summary.headline}
          unit={nearest.value > 0 ? 'cm' : undefined}
          spokenValue={summary.spokenHeadline}
          description={summary.sentence}
          picture={<SnowStake depthCm={nearest.value} />}
        />
        {snowHistory ? (
          <HistorySection
            title={translate('snowDepth.historyTitle')}
            note={translate('snowDepth.historyNote')}
            stationName={nearest.name}
            history={snowHistory}
            spec={buildSnowChart(snowHistory, 4, localizer)}
            quantity={quantity}
            formatTime={localizer.formatLongDate}
          />
        ) : (
          <EmptySection
            title={translate('snowDepth.historyTitle')}
            message={translate(nearest.history ? 'snowDepth.bareMonth' : 'stations.noHistory')}
          />
        )}
        <DetailSection title={translate('stations.nearby')} note={translate('snowDepth.note')}>
          <StationList readings={readings} quantity={quantity} />
        </DetailSection>
      </>
    );
  }

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={['fmi']}>
      {renderContent}
    </QuickViewDetail>
  );
}

export const snowDepthView: QuickView = {
  id: 'snowDepth',
  icon: MountainSnow,
  region: 'finland',
  Card: SnowDepthCard,
  Detail: SnowDepthDetail,
};
