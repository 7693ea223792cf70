import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Place } from '../../domain/place';
import { usePlaces } from '../../hooks/usePlaces';
import { LocalizerProvider } from '../LocalizerProvider/LocalizerProvider';

/** Resolves the route's `placeId` and renders `children` in that place's time zone. An unknown id goes home. */
export function PlaceRoute({ children }: { children: (place: Place) => ReactNode }) {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const place = usePlaces().find(({ id }) => id === placeId);
  if (!place) return <Redirect href="/" />;
  return <LocalizerProvider timeZone={place.timeZone}>{children(place)}</LocalizerProvider>;
}
