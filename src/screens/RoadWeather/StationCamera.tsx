import { Image } from 'expo-image';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import type { WithDistance } from '../../domain/coordinates';
import {
  findNearby,
  isRoadDataOld,
  ROAD_CAMERA_RADIUS_KM,
  type RoadCamera,
  type RoadStation,
} from '../../domain/roadWeather';
import { DAY_MS } from '../../domain/time';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useRemoteData } from '../../hooks/useRemoteData';
import { LoadFailure } from '../../quickViews/frame/LoadFailure';
import { getSharedQueryKey } from '../../services/query/queryKeys';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../styles/tokens';
import { formatTechnicalName } from './describeStation';
import { ROAD_REFRESH_MS } from './roadQueries';
import { styles } from './StationCamera.styles';

function CameraLoading() {
  const { translate } = useLocalizer();
  return (
    <View accessible aria-label={translate('common.loading')} style={styles.picture}>
      <ActivityIndicator color={colors.link} />
    </View>
  );
}

function CameraFailure({ onRetry }: { onRetry: () => void }) {
  const { translate } = useLocalizer();
  return (
    <View style={styles.message}>
      <LoadFailure message={translate('roadWeather.camera.failed')} onRetry={onRetry} />
    </View>
  );
}

function CaptureTimeBadge({ capturedAt }: { capturedAt: number | null }) {
  const { translate, formatDayTime } = useLocalizer();
  const now = useNow();
  const isCurrent = capturedAt !== null && !isRoadDataOld(capturedAt, now);
  const color = isCurrent ? colors.text : colors.warning;
  return (
    <View style={styles.badge}>
      <Clock size={14} color={color} />
      <AppText variant="caption" weight="bold" color={color} style={styles.badgeText}>
        {capturedAt === null
          ? translate('roadWeather.camera.unknownTime')
          : translate(`roadWeather.camera.${isCurrent ? 'captured' : 'old'}`, {
              time: formatDayTime(capturedAt, now),
            })}
      </AppText>
    </View>
  );
}

function CameraPicture({ camera }: { camera: WithDistance<RoadCamera> }) {
  const { roadWeather } = useServices();
  const localizer = useLocalizer();
  const { translate, formatDistance } = localizer;
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const image = useRemoteData({
    queryKey: getSharedQueryKey('roadCameraImage', camera.presetId),
    fetchData: () => roadWeather.fetchCameraImage(camera),
    refreshMs: ROAD_REFRESH_MS,
  });

  if (image.status === 'loading') return <CameraLoading />;
  if (image.status === 'failed' || hasImageFailed) {
    const retry = () => {
      setHasImageFailed(false);
      image.retry();
    };
    return <CameraFailure onRetry={retry} />;
  }

  const { uri, headers, capturedAt } = image.data;
  const name = formatTechnicalName(camera.name, localizer);
  return (
    <View style={styles.camera}>
      <View style={styles.picture}>
        <Image
          accessible
          accessibilityLabel={translate('roadWeather.camera.label', { name })}
          // The URL never changes, so without the time in the key a cached image would get a newer time.
          source={{ uri, headers, cacheKey: `${camera.presetId} ${capturedAt ?? image.fetchedAt}` }}
          transition={150}
          onError={() => setHasImageFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        <CaptureTimeBadge capturedAt={capturedAt} />
      </View>
      <AppText variant="footnote" color={colors.textSecondary}>
        {translate('roadWeather.camera.caption', { name, distance: formatDistance(camera.distanceKm) })}
      </AppText>
    </View>
  );
}

/** The latest image of the camera nearest to `station`. */
export function StationCamera({ station }: { station: RoadStation }) {
  const { roadWeather } = useServices();
  const { translate, formatDistance } = useLocalizer();
  const cameras = useRemoteData({
    queryKey: getSharedQueryKey('roadCameras'),
    fetchData: () => roadWeather.fetchCameras(),
    refreshMs: DAY_MS,
  });

  if (cameras.status === 'loading') return <CameraLoading />;
  if (cameras.status === 'failed') return <CameraFailure onRetry={cameras.retry} />;
  const [camera] = findNearby(cameras.data, station, ROAD_CAMERA_RADIUS_KM);
  if (camera) return <CameraPicture key={camera.presetId} camera={camera} />;
  return (
    <View style={styles.message}>
      <StateMessage
        icon={CameraOff}
        message={translate('roadWeather.camera.none', { distance: formatDistance(ROAD_CAMERA_RADIUS_KM) })}
      />
    </View>
  );
}
