import MountainSnow from 'lucide-react-native/icons/mountain-snow';

import { TimeChart } from '../../components/TimeChart/TimeChart';
import type { Place } from '../../domain/place';
import { HOUR_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { DetailSection } from '../frame/DetailSection';
import { createStationView } from '../stations/createStationView';
import { EmptySection } from '../stations/EmptySection';
import { HistorySection } from '../stations/HistorySection';
import { SOURCED_CHART_HEIGHT, SourcedPicture } from '../stations/SourcedPicture';
import { describeChart } from '../stations/stationCharts';
import { StationList } from '../stations/StationList';
import { SnowStake } from './SnowStake';
import { buildSnowChart, summarizeSnow, type SnowSummary } from './snowSummary';

function useSnowDepth(place: Place) {
  const { snowDepth } = useServices();
  return useRemoteData({
    queryKey: getPlaceQueryKey(place, 'snowDepth'),
    fetchData: () => snowDepth.fetchReadings(place),
    refreshMs: HOUR_MS,
  });
}

function SnowPicture({ summary: { quantity, source, readings, snowHistory } }: { summary: SnowSummary }) {
  const localizer = useLocalizer();
  if (!snowHistory) return <StationList readings={readings} quantity={quantity} isCompact />;
  const title = localizer.translate('snowDepth.historyTitle');
  return (
    <SourcedPicture source={source}>
      <TimeChart
        spec={buildSnowChart(snowHistory, 2, localizer)}
        height={SOURCED_CHART_HEIGHT}
        spokenLabel={describeChart(title, snowHistory, quantity, localizer)}
      />
    </SourcedPicture>
  );
}

function SnowSections({ summary: { quantity, source, readings, snowHistory } }: { summary: SnowSummary }) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const title = translate('snowDepth.historyTitle');
  return (
    <>
      {snowHistory ? (
        <HistorySection
          title={title}
          note={translate('snowDepth.historyNote')}
          stationName={source.name}
          history={snowHistory}
          spec={buildSnowChart(snowHistory, 4, localizer)}
          quantity={quantity}
          formatTime={localizer.formatLongDate}
        />
      ) : (
        <EmptySection
          title={title}
          message={translate(source.history ? 'snowDepth.bareMonth' : 'stations.noHistory')}
        />
      )}
      <DetailSection title={translate('stations.nearby')} note={translate('snowDepth.note')}>
        <StationList readings={readings} quantity={quantity} />
      </DetailSection>
    </>
  );
}

export const snowDepthView = createStationView({
  id: 'snowDepth',
  icon: MountainSnow,
  providerIds: ['fmi'],
  useData: useSnowDepth,
  summarize: summarizeSnow,
  CardPicture: SnowPicture,
  HeroPicture: ({ summary }) => <SnowStake depthCm={summary.source.value} />,
  Sections: SnowSections,
});
