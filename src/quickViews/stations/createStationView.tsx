import type { ComponentType } from 'react';
import { View } from 'react-native';

import { StateMessage } from '../../components/StateMessage/StateMessage';
import type { Place } from '../../domain/place';
import type { ProviderId } from '../../domain/providers';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import type { RemoteData } from '../../hooks/useRemoteData';
import { DetailHero } from '../frame/DetailHero';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickView, QuickViewProps } from '../QuickView';
import { styles } from './createStationView.styles';
import {
  formatDistanceAndTime,
  formatSpokenSource,
  type EmptySummary,
  type StationContext,
  type StationSummary,
} from './stationSummary';

/** Splits "0.8 m at sea" after the number. */
const VALUE_AND_UNIT_PATTERN = /^(\S*\d)\s(.+)$/;

interface StationViewOptions<Data, Summary> extends Pick<QuickView, 'id' | 'icon'> {
  providerIds: readonly ProviderId[];
  useData: (place: Place) => RemoteData<Data>;
  summarize: (data: Data, context: StationContext) => Summary | EmptySummary;
  CardPicture: ComponentType<{ summary: Summary }>;
  HeroPicture: ComponentType<{ summary: Summary }>;
  /** The detail under its hero. */
  Sections: ComponentType<{ summary: Summary; onRetry: () => void }>;
}

/** A Finnish quick view whose headline is one station's reading. */
export function createStationView<Data, Summary extends StationSummary>({
  id,
  icon,
  providerIds,
  useData,
  summarize,
  CardPicture,
  HeroPicture,
  Sections,
}: StationViewOptions<Data, Summary>): QuickView {
  function useSummary(place: Place): RemoteData<Summary | EmptySummary> {
    const remoteData = useData(place);
    const localizer = useLocalizer();
    const now = useNow();
    if (remoteData.status !== 'ready') return remoteData;
    const { data, isStale } = remoteData;
    return { ...remoteData, data: summarize(data, { place, localizer, now, isStale }) };
  }

  function getCardContent(summary: Summary | EmptySummary): CardContent {
    return 'emptyMessage' in summary ? summary : { ...summary, picture: <CardPicture summary={summary} /> };
  }

  function Card({ place }: QuickViewProps) {
    const remoteData = useSummary(place);
    return <QuickViewCard remoteData={remoteData} getContent={getCardContent} providerIds={providerIds} />;
  }

  function Detail({ place }: QuickViewProps) {
    const remoteData = useSummary(place);
    const localizer = useLocalizer();
    const now = useNow();

    function renderContent(summary: Summary | EmptySummary) {
      if ('emptyMessage' in summary) {
        const title = localizer.translate('stations.emptyTitle');
        return (
          <View style={styles.empty}>
            <StateMessage icon={icon} title={title} message={summary.emptyMessage} />
          </View>
        );
      }
      const { source, headline, spokenHeadline, sentence } = summary;
      const [, value = headline, unit] = VALUE_AND_UNIT_PATTERN.exec(headline) ?? [];
      return (
        <>
          <DetailHero
            caption={`${source.name}\n${formatDistanceAndTime(source, localizer, now)}`}
            spokenCaption={formatSpokenSource(source, localizer, now)}
            value={value}
            unit={unit}
            spokenValue={spokenHeadline}
            description={sentence}
            picture={<HeroPicture summary={summary} />}
          />
          {remoteData.status === 'ready' && <Sections summary={summary} onRetry={remoteData.retry} />}
        </>
      );
    }

    return (
      <QuickViewDetail remoteData={remoteData} providerIds={providerIds}>
        {renderContent}
      </QuickViewDetail>
    );
  }

  return { id, icon, region: 'finland', Card, Detail };
}
