import { FlashList } from '@shopify/flash-list';
import { Redirect, router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText/AppText';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import type { Place } from '../../domain/place';
import { isInFinlandRegion } from '../../domain/region';
import { ROAD_STATION_RADIUS_KM } from '../../domain/roadWeather';
import { useLocalizer } from '../../hooks/useLocalizer';
import { LoadFailure } from '../../quickViews/frame/LoadFailure';
import { colors, radius } from '../../styles/tokens';
import { RoadCredit } from './RoadCredit';
import { useNearbyStations } from './roadQueries';
import { styles } from './RoadWeatherScreen.styles';
import { StationMap } from './StationMap';
import { StationRow } from './StationRow';
import { ROW_HEIGHT } from './StationRow.styles';
import { StationSheet } from './StationSheet';

const MAP_HEIGHT_FRACTION = 0.4;

interface RoadWeatherScreenProps {
  place: Place;
  /** The route parameter that names the station whose sheet is open. */
  stationId?: string;
}

function setOpenStation(stationId?: number) {
  router.setParams({ stationId });
}

function Divider() {
  return <View style={styles.divider} />;
}

function StationBrowser({ place, stationId }: RoadWeatherScreenProps) {
  const { translate, formatDistance } = useLocalizer();
  const { bottom } = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const nearby = useNearbyStations(place);
  const distance = formatDistance(ROAD_STATION_RADIUS_KM);

  if (nearby.status === 'loading') {
    return (
      <View accessible aria-label={translate('common.loading')} style={styles.content}>
        <Skeleton height={mapHeight} borderRadius={radius.card} />
        <Skeleton height={mapHeight} borderRadius={radius.card} />
      </View>
    );
  }
  if (nearby.status === 'failed' || nearby.data.length === 0) {
    return (
      <ScrollContent contentContainerStyle={styles.message}>
        {nearby.status === 'failed' ? (
          <LoadFailure message={translate('roadWeather.loadFailed')} onRetry={nearby.retry} />
        ) : (
          <StateMessage
            icon={MapPinOff}
            title={translate('roadWeather.noStationsTitle')}
            message={`${translate('roadWeather.noStations', { distance })} ${translate('roadWeather.noStationsHint')}`}
          />
        )}
      </ScrollContent>
    );
  }

  const stations = nearby.data;
  const openStation = stations.find(({ id }) => String(id) === stationId);
  return (
    <View style={styles.content}>
      <StationMap place={place} stations={stations} height={mapHeight} onSelect={setOpenStation} />
      <View style={styles.list}>
        <FlashList
          data={stations}
          keyExtractor={({ id }) => String(id)}
          // A row makes two requests when it mounts, so few are mounted beyond the visible ones.
          drawDistance={ROW_HEIGHT}
          renderItem={({ item }) => <StationRow station={item} onPress={() => setOpenStation(item.id)} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <AppText
              role="heading"
              variant="caption"
              weight="bold"
              color={colors.textSecondary}
              style={styles.listTitle}
            >
              {translate('roadWeather.stationCount', { count: stations.length, distance })}
            </AppText>
          }
          ListFooterComponent={RoadCredit}
          contentContainerStyle={{ ...styles.listContent, paddingBottom: bottom }}
        />
      </View>
      {openStation && <StationSheet station={openStation} onClose={() => setOpenStation(undefined)} />}
    </View>
  );
}

export function RoadWeatherScreen({ place, stationId }: RoadWeatherScreenProps) {
  const { translate } = useLocalizer();
  if (!isInFinlandRegion(place)) return <Redirect href="/" />;
  return (
    <Screen title={translate('roadWeather.title')} subtitle={place.name}>
      <StationBrowser place={place} stationId={stationId} />
    </Screen>
  );
}
