import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/Banner/Banner';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { clamp } from '../../domain/numbers';
import type { Place } from '../../domain/place';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles/tokens';
import { LoadFailure } from '../frame/LoadFailure';
import { QuickViewDetail } from '../frame/QuickViewDetail';
import type { QuickViewProps } from '../QuickView';
import { describeNewestFrame } from './describeRadar';
import { styles } from './RadarDetail.styles';
import { RadarLegend } from './RadarLegend';
import { useNewestFrameTime } from './radarQueries';
import { RadarTimeline } from './RadarTimeline';
import { useRadarPlayback } from './useRadarPlayback';

const RING_RADII_KM = [50, 100, 150];
/** With this limit the map's first view stays inside the frame. */
const MAX_MAP_ASPECT_RATIO = 1.15;
/** The header, the timeline and the safe areas, which share the screen with the map. */
const RESERVED_HEIGHT = 290;
const MIN_MAP_HEIGHT = 260;

function RadarPlayer({ place, newestTime }: { place: Place; newestTime: number }) {
  const { WeatherMap } = useServices().components;
  const localizer = useLocalizer();
  const { translate, formatDayTime } = localizer;
  const now = useNow();
  const window = useWindowDimensions();
  const playback = useRadarPlayback(place, newestTime);

  const { frame, selectedTime, hasFailed } = playback;
  const { isOutdated, sentence } = describeNewestFrame(newestTime, now, localizer);
  const height = clamp(window.height - RESERVED_HEIGHT, MIN_MAP_HEIGHT, window.width * MAX_MAP_ASPECT_RATIO);
  const values = { place: place.name, time: formatDayTime(frame?.time ?? selectedTime, now) };

  return (
    <>
      {isOutdated && !hasFailed && <Banner icon={Clock} message={sentence} />}
      <View style={[styles.map, { height }]}>
        {/* Without an image the map would look free of rain, so it is covered. It stays mounted to keep its zoom. */}
        <View aria-hidden={!frame?.image} style={{ height }}>
          <WeatherMap
            center={place}
            ringRadiiKm={RING_RADII_KM}
            spokenLabel={translate('radar.mapLabel', values)}
            isInteractive
            image={frame?.image ?? undefined}
          />
        </View>
        {!frame?.image && (
          <View style={styles.cover}>
            {hasFailed && (
              <LoadFailure message={translate('radar.frameFailed', values)} onRetry={playback.retry} />
            )}
            {frame && <StateMessage icon={ImageOff} message={translate('radar.frameMissing', values)} />}
            {!frame && !hasFailed && <Skeleton height={height - 2 * spacing.lg} />}
          </View>
        )}
      </View>
      <RadarTimeline playback={playback} />
      <RadarLegend />
    </>
  );
}

export function RadarDetail({ place }: QuickViewProps) {
  const newestTime = useNewestFrameTime();
  // The player states the age of its image. The stale notice would promise data that may not be shown.
  const remoteData = newestTime.status === 'ready' ? { ...newestTime, isStale: false } : newestTime;
  return (
    <QuickViewDetail remoteData={remoteData} providerIds={['fmi']}>
      {(time) => <RadarPlayer place={place} newestTime={time} />}
    </QuickViewDetail>
  );
}
