import { useEffect } from 'react';
import { AppState } from 'react-native';

import { LOCATION_REFRESH_MS } from '../domain/currentLocation';
import { useServices } from '../services/ServicesContext';
import { refreshLocation } from '../store/positioningStore';
import { usePlacesStore } from '../store/placesStore';
import { useIsOnline } from './useIsOnline';

/** Refreshes the current location in the foreground: at start, on resume, on reconnect and on a timer. */
export function useCurrentLocationSync(): void {
  const { location } = useServices();
  const isEnabled = usePlacesStore((state) => state.isLocationEnabled);
  const locatedAt = usePlacesStore((state) => state.locatedAt);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isEnabled) return;
    void refreshLocation(location);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshLocation(location);
    });
    return () => subscription.remove();
  }, [location, isEnabled, isOnline]);

  // Restarts at each fix, so that a tick never comes just before the next one is due.
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') void refreshLocation(location);
    }, LOCATION_REFRESH_MS);
    return () => clearInterval(timer);
  }, [location, isEnabled, locatedAt]);
}
