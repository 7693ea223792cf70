import type { Place } from '../../domain/place';

export function RoadWeatherSection(_props: { place: Place }) {
  return null;
}
