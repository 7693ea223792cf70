import { useLocalSearchParams } from 'expo-router';

import { PlaceRoute } from '../../../components/PlaceRoute/PlaceRoute';
import { RoadWeatherScreen } from '../../../screens/RoadWeather/RoadWeatherScreen';

export default function RoadWeatherRoute() {
  const { stationId } = useLocalSearchParams<{ stationId?: string }>();
  return <PlaceRoute>{(place) => <RoadWeatherScreen place={place} stationId={stationId} />}</PlaceRoute>;
}
