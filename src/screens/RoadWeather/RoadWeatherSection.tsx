import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeading } from '../../components/SectionHeading/SectionHeading';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import type { Place } from '../../domain/place';
import { isInFinlandRegion } from '../../domain/region';
import { ROAD_STATION_RADIUS_KM } from '../../domain/roadWeather';
import { useLocalizer } from '../../hooks/useLocalizer';
import { LoadFailure } from '../../quickViews/frame/LoadFailure';
import { radius } from '../../styles/tokens';
import { RoadCredit } from './RoadCredit';
import { useNearbyStations } from './roadQueries';
import { StationRow } from './StationRow';
import { ROW_HEIGHT } from './StationRow.styles';
import { StationSheet } from './StationSheet';

const ROW_COUNT = 3;

function NearestStations({ place }: { place: Place }) {
  const { translate, formatDistance } = useLocalizer();
  const nearby = useNearbyStations(place);
  const [openStationId, setOpenStationId] = useState<number>();

  const stations = nearby.status === 'ready' ? nearby.data.slice(0, ROW_COUNT) : [];
  const openStation = stations.find(({ id }) => id === openStationId);
  const mapLink = {
    label: translate('roadWeather.mapLink'),
    onPress: () => router.navigate(`/place/${place.id}/roads`),
  };

  return (
    <View testID="road-weather-section">
      <SectionHeading
        title={translate('roadWeather.title')}
        link={stations.length > 0 ? mapLink : undefined}
      />
      {nearby.status === 'loading' && (
        <View accessible aria-label={translate('common.loading')}>
          <Skeleton height={ROW_COUNT * ROW_HEIGHT} borderRadius={radius.card} />
        </View>
      )}
      {nearby.status === 'failed' && (
        <Card>
          <LoadFailure message={translate('roadWeather.loadFailed')} onRetry={nearby.retry} />
        </Card>
      )}
      {nearby.status === 'ready' && stations.length === 0 && (
        <Card>
          <StateMessage
            icon={MapPinOff}
            message={translate('roadWeather.noStations', {
              distance: formatDistance(ROAD_STATION_RADIUS_KM),
            })}
          />
        </Card>
      )}
      {stations.length > 0 && (
        <RowGroup>
          {stations.map((station) => (
            <StationRow key={station.id} station={station} onPress={() => setOpenStationId(station.id)} />
          ))}
        </RowGroup>
      )}
      {(nearby.status === 'loading' || stations.length > 0) && <RoadCredit />}
      {openStation && <StationSheet station={openStation} onClose={() => setOpenStationId(undefined)} />}
    </View>
  );
}

/** The nearest road weather stations as a section of the weather card. Nothing outside Finland. */
export function RoadWeatherSection({ place }: { place: Place }) {
  return isInFinlandRegion(place) ? <NearestStations place={place} /> : null;
}
