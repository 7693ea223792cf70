import type { Place } from '../domain/place';

/** `places` is in pager order. Without a choice, or when the chosen place is gone, widgets show the first. */
export function resolveWidgetPlace(places: readonly Place[], placeId: string | null): Place | undefined {
  return places.find(({ id }) => id === placeId) ?? places[0];
}
