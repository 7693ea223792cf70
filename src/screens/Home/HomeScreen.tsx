import { LocalizerProvider } from '../../components/LocalizerProvider/LocalizerProvider';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import type { Place } from '../../domain/place';
import { usePlaceForecast } from '../../hooks/usePlaceForecast';
import { usePlaces } from '../../hooks/usePlaces';
import { QuickViewSection } from '../../quickViews/QuickViewSection';
import { usePlacesStore } from '../../store/placesStore';
import { EmptyStart } from '../EmptyStart/EmptyStart';
import { RoadWeatherSection } from '../RoadWeather/RoadWeatherSection';

function PlaceCard({ place }: { place: Place }) {
  const forecast = usePlaceForecast(place);
  return (
    <ScrollContent contentContainerStyle={{ paddingTop: 16 }}>
      <QuickViewSection place={place} forecast={forecast} />
      <RoadWeatherSection place={place} />
    </ScrollContent>
  );
}

export function HomeScreen() {
  const places = usePlaces();
  const selectedPlaceId = usePlacesStore((state) => state.selectedPlaceId);
  const place = places.find(({ id }) => id === selectedPlaceId) ?? places[0];
  if (!place) return <EmptyStart />;
  return (
    <LocalizerProvider timeZone={place.timeZone}>
      <PlaceCard place={place} />
    </LocalizerProvider>
  );
}
