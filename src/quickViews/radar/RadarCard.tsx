import { View } from 'react-native';

import type { Place } from '../../domain/place';
import type { RadarFrame } from '../../domain/radar';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import type { RemoteData } from '../../hooks/useRemoteData';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../styles/tokens';
import { QuickViewCard, type CardContent } from '../frame/QuickViewCard';
import type { QuickViewProps } from '../QuickView';
import { describeNewestFrame } from './describeRadar';
import { styles } from './RadarCard.styles';
import { useNewestFrameTime, useRadarFrame } from './radarQueries';

const RING_RADII_KM = [50];

function useNewestFrame(place: Place): RemoteData<RadarFrame> {
  const newestTime = useNewestFrameTime();
  const frameQuery = useRadarFrame(place, newestTime.status === 'ready' ? newestTime.data : null);
  if (newestTime.status !== 'ready') return newestTime;
  if (frameQuery.data) return { ...newestTime, data: frameQuery.data };
  if (!frameQuery.isError) return { status: 'loading' };

  const retry = () => {
    newestTime.retry();
    void frameQuery.refetch();
  };
  return { status: 'failed', retry };
}

export function RadarCard({ place }: QuickViewProps) {
  const { WeatherMap } = useServices().components;
  const localizer = useLocalizer();
  const now = useNow();
  const newestFrame = useNewestFrame(place);

  function getContent({ time, image }: RadarFrame): CardContent {
    const { translate, formatDayTime } = localizer;
    const values = { place: place.name, time: formatDayTime(time, now) };
    if (!image) return { emptyMessage: translate('radar.frameMissing', values) };

    const { headline, sentence, isOutdated } = describeNewestFrame(time, now, localizer);
    return {
      headline,
      headlineColor: isOutdated ? colors.warning : undefined,
      sentence,
      picture: (
        <View style={[styles.map, isOutdated && styles.outdated]}>
          <WeatherMap
            center={place}
            ringRadiiKm={RING_RADII_KM}
            spokenLabel={translate('radar.mapLabel', values)}
            isInteractive={false}
            image={image}
          />
        </View>
      ),
    };
  }

  return <QuickViewCard remoteData={newestFrame} getContent={getContent} providerIds={['fmi']} />;
}
