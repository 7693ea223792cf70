import { View } from 'react-native';

import { ChartLabel } from '../../components/TimeChart/ChartLabel';
import type { Place } from '../../domain/place';
import { ROAD_STATION_RADIUS_KM } from '../../domain/roadWeather';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../services/ServicesContext';
import { formatTechnicalName } from './describeStation';
import { useMarkerConditions, type NearbyStation } from './roadQueries';
import { SLIPPERINESS_APPEARANCE } from './slipperinessAppearance';
import { styles } from './StationMap.styles';

const RING_RADII_KM = [10, 20, ROAD_STATION_RADIUS_KM];
const LEGEND_LEVELS = ['none', 'possible', 'slippery', 'verySlippery', 'unknown'] as const;

interface StationMapProps {
  place: Place;
  stations: readonly NearbyStation[];
  height: number;
  onSelect: (stationId: number) => void;
}

/** The stations marked by slipperiness, and the legend of the markers. */
export function StationMap({ place, stations, height, onSelect }: StationMapProps) {
  const { WeatherMap } = useServices().components;
  const localizer = useLocalizer();
  const { translate } = localizer;
  const conditions = useMarkerConditions(stations);

  const markers = stations.map(({ id, name, lat, lon }, index) => {
    const level = conditions[index]?.slipperiness ?? 'unknown';
    return {
      id,
      lat,
      lon,
      ...SLIPPERINESS_APPEARANCE[level],
      spokenLabel: `${formatTechnicalName(name, localizer)}: ${translate(`roadWeather.slipperiness.${level}`)}`,
      onPress: () => onSelect(id),
    };
  });

  return (
    <View>
      <View style={[styles.map, { height }]}>
        <WeatherMap
          center={place}
          ringRadiiKm={RING_RADII_KM}
          spokenLabel={translate('roadWeather.mapLabel', { place: place.name })}
          isInteractive
          markers={markers}
        />
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND_LEVELS.map((level) => {
          const { icon: Icon, color } = SLIPPERINESS_APPEARANCE[level];
          return (
            <View key={level} style={styles.legendItem}>
              <Icon size={13} color={color} />
              <ChartLabel>{translate(`roadWeather.slipperiness.${level}`)}</ChartLabel>
            </View>
          );
        })}
      </View>
    </View>
  );
}
