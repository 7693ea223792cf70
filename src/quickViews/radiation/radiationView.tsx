import ExternalLink from 'lucide-react-native/icons/external-link';
import Radiation from 'lucide-react-native/icons/radiation';

import { Button } from '../../components/Button/Button';
import { LevelGauge } from '../../components/LevelScale/LevelGauge';
import { openWebPage } from '../../components/ProviderCredit/openWebPage';
import type { Place } from '../../domain/place';
import { PROVIDER_URLS } from '../../domain/providers';
import type { StationReading } from '../../domain/stations';
import { MINUTE_MS } from '../../domain/time';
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
import { SourcedPicture } from '../stations/SourcedPicture';
import { MIN_CHART_POINT_COUNT } from '../stations/stationCharts';
import { StationList } from '../stations/StationList';
import { formatHeroCaption, formatSource, formatSpokenSource } from '../stations/stationText';
import { RadiationScale } from './RadiationScale';
import {
  buildRadiationChart,
  createRadiationQuantity,
  DOSE_RATE_DECIMAL_COUNT,
  DOSE_RATE_UNIT,
  getScalePosition,
  RADIATION_LEVELS,
  summarizeRadiation,
} from './radiationSummary';

const REFRESH_MS = 20 * MINUTE_MS;
const PROVIDER_IDS = ['stuk', 'fmi'] as const;

function useRadiation(place: Place) {
  const { radiation } = useServices();
  const remoteData = useRemoteData({
    queryKey: getPlaceQueryKey(place, 'radiation'),
    fetchData: () => radiation.fetchReadings(place),
    refreshMs: REFRESH_MS,
  });
  return { remoteData, isStale: remoteData.status === 'ready' && remoteData.isStale };
}

function RadiationCard({ place }: QuickViewProps) {
  const { remoteData, isStale } = useRadiation(place);
  const localizer = useLocalizer();
  const now = useNow();

  function getContent(allReadings: StationReading[]): CardContent {
    const summary = summarizeRadiation(allReadings, isStale, place, localizer, now);
    if ('emptyMessage' in summary) return summary;
    return {
      ...summary,
      headlineColor: createRadiationQuantity(localizer).getColor(summary.nearest.value),
      picture: (
        <SourcedPicture
          source={formatSource(summary.nearest, localizer, now)}
          spokenSource={formatSpokenSource(summary.nearest, localizer, now)}
        >
          <RadiationScale summary={summary} />
        </SourcedPicture>
      ),
    };
  }

  return <QuickViewCard remoteData={remoteData} getContent={getContent} providerIds={PROVIDER_IDS} />;
}

function RadiationDetail({ place }: QuickViewProps) {
  const { remoteData, isStale } = useRadiation(place);
  const localizer = useLocalizer();
  const { translate } = localizer;
  const now = useNow();
  const quantity = createRadiationQuantity(localizer);

  function renderContent(allReadings: StationReading[]) {
    const summary = summarizeRadiation(allReadings, isStale, place, localizer, now);
    if ('emptyMessage' in summary) return <EmptyDetail message={summary.emptyMessage} />;
    const { name, value, history = [] } = summary.nearest;
    return (
      <>
        <DetailHero
          caption={formatHeroCaption(summary.nearest, localizer, now)}
          value={localizer.formatNumber(value, DOSE_RATE_DECIMAL_COUNT)}
          unit={DOSE_RATE_UNIT}
          spokenValue={summary.spokenHeadline}
          description={summary.sentence}
          picture={
            <LevelGauge
              fraction={getScalePosition(value) / RADIATION_LEVELS.length}
              color={quantity.getColor(value)}
              icon={Radiation}
            />
          }
        />
        <DetailSection>
          <RadiationScale summary={summary} />
        </DetailSection>
        {history.length >= MIN_CHART_POINT_COUNT ? (
          <HistorySection
            title={translate('radiation.historyTitle')}
            note={translate('radiation.historyNote')}
            stationName={name}
            history={history}
            spec={buildRadiationChart(history, localizer)}
            quantity={quantity}
            formatTime={(time) => localizer.formatMoment(time, now)}
          />
        ) : (
          <EmptySection
            title={translate('radiation.historyTitle')}
            message={translate('stations.noHistory')}
          />
        )}
        <DetailSection title={translate('stations.nearby')} note={translate('radiation.note')}>
          <StationList readings={summary.readings} quantity={quantity} />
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

  return (
    <QuickViewDetail remoteData={remoteData} providerIds={PROVIDER_IDS}>
      {renderContent}
    </QuickViewDetail>
  );
}

export const radiationView: QuickView = {
  id: 'radiation',
  icon: Radiation,
  region: 'finland',
  Card: RadiationCard,
  Detail: RadiationDetail,
};
