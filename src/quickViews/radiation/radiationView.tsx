import ExternalLink from 'lucide-react-native/icons/external-link';
import Radiation from 'lucide-react-native/icons/radiation';

import { Button } from '../../components/Button/Button';
import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { openWebPage } from '../../components/ProviderCredit/openWebPage';
import type { Place } from '../../domain/place';
import { PROVIDER_URLS } from '../../domain/providers';
import { MINUTE_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useRemoteData } from '../../hooks/useRemoteData';
import { getPlaceQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { DetailSection } from '../frame/DetailSection';
import { createStationView } from '../stations/createStationView';
import { EmptySection } from '../stations/EmptySection';
import { HistorySection } from '../stations/HistorySection';
import { SourcedPicture } from '../stations/SourcedPicture';
import { MIN_CHART_POINT_COUNT } from '../stations/stationCharts';
import { StationList } from '../stations/StationList';
import type { StationSummary } from '../stations/stationSummary';
import { RadiationScale } from './RadiationScale';
import {
  buildRadiationChart,
  getScalePosition,
  RADIATION_LEVELS,
  summarizeRadiation,
} from './radiationSummary';

function useRadiation(place: Place) {
  const { radiation } = useServices();
  return useRemoteData({
    queryKey: getPlaceQueryKey(place, 'radiation'),
    fetchData: () => radiation.fetchReadings(place),
    refreshMs: 20 * MINUTE_MS,
  });
}

function RadiationSections({ summary }: { summary: StationSummary }) {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const now = useNow();
  const { quantity, source, readings } = summary;
  const { history = [] } = source;
  const title = translate('radiation.historyTitle');
  return (
    <>
      <DetailSection>
        <RadiationScale summary={summary} />
      </DetailSection>
      {history.length >= MIN_CHART_POINT_COUNT ? (
        <HistorySection
          title={title}
          note={translate('radiation.historyNote')}
          stationName={source.name}
          history={history}
          spec={buildRadiationChart(history, localizer)}
          quantity={quantity}
          formatTime={(time) => localizer.formatMoment(time, now)}
        />
      ) : (
        <EmptySection title={title} message={translate('stations.noHistory')} />
      )}
      <DetailSection title={translate('stations.nearby')} note={translate('radiation.note')}>
        <StationList readings={readings} quantity={quantity} />
      </DetailSection>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={translate('radiation.openStuk')}
        onPress={() => openWebPage(PROVIDER_URLS.stuk)}
      />
    </>
  );
}

export const radiationView = createStationView({
  id: 'radiation',
  icon: Radiation,
  providerIds: ['stuk', 'fmi'],
  useData: useRadiation,
  summarize: summarizeRadiation,
  CardPicture: ({ summary }) => (
    <SourcedPicture source={summary.source}>
      <RadiationScale summary={summary} />
    </SourcedPicture>
  ),
  HeroPicture: ({ summary: { source, quantity } }) => (
    <LevelGauge
      fraction={getScalePosition(source.value) / RADIATION_LEVELS.length}
      color={quantity.getColor(source.value)}
      icon={Radiation}
    />
  ),
  Sections: RadiationSections,
});
