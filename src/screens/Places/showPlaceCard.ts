import { router } from 'expo-router';

import { selectPlace } from '../../store/placesStore';

export function showPlaceCard(placeId: string): void {
  selectPlace(placeId);
  router.dismissTo('/');
}
