import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import {
  buildCurrentLocation,
  isPositionDue,
  type LocationFix,
  type LocationProblem,
} from '../domain/currentLocation';
import { CURRENT_LOCATION_ID } from '../domain/place';
import type { LocationService } from '../services/interfaces/LocationService';
import { findLocationFix, readAccess } from '../services/locationRequests';
import { updatePlaces, usePlacesStore } from './placesStore';

interface PositioningState {
  problem: LocationProblem | null;
  /** The update in progress. The result of any other update is discarded. */
  activeUpdate: Promise<LocationResult> | null;
}

interface LocationResult {
  problem?: LocationProblem;
  fix?: LocationFix;
}

/** Not persisted: the permission is read again at each start. */
export const usePositioningStore = create<PositioningState>(() => ({ problem: null, activeUpdate: null }));

export function resetPositioningStore(): void {
  usePositioningStore.setState({ problem: null, activeUpdate: null });
}

async function locate(location: LocationService, isUserAction: boolean): Promise<LocationResult> {
  const access = await readAccess(location, isUserAction);
  if (access !== 'granted') return { problem: access ?? 'timeout' };

  const { currentLocation, locatedAt } = usePlacesStore.getState();
  // Offline, a new position would replace the cached forecast with an empty card.
  if (currentLocation && !onlineManager.isOnline()) return {};
  if (!isUserAction && !isPositionDue(locatedAt, Date.now())) return {};
  const fix = await findLocationFix(location, currentLocation);
  return fix ? { fix } : { problem: 'timeout' };
}

async function updateLocation(location: LocationService, isUserAction: boolean): Promise<void> {
  const update = locate(location, isUserAction);
  usePositioningStore.setState({ activeUpdate: update });
  const { problem = null, fix } = await update;
  if (usePositioningStore.getState().activeUpdate !== update) return;

  const { currentLocation, selectedPlaceId } = usePlacesStore.getState();
  if (fix) {
    const now = Date.now();
    updatePlaces({
      currentLocation: buildCurrentLocation(currentLocation, fix, now),
      locatedAt: now,
      selectedPlaceId: isUserAction ? CURRENT_LOCATION_ID : selectedPlaceId,
    });
  } else if (currentLocation && (problem === 'denied' || problem === 'undetermined')) {
    updatePlaces({ currentLocation: null, locatedAt: null });
  }
  usePositioningStore.setState({ problem, activeUpdate: null });
}

/** Switches the current location on, prompts for the permission and locates at once. */
export function enableLocation(location: LocationService): Promise<void> {
  resetPositioningStore();
  updatePlaces({ isLocationEnabled: true });
  return updateLocation(location, true);
}

export function disableLocation(): void {
  resetPositioningStore();
  updatePlaces({ isLocationEnabled: false, currentLocation: null, locatedAt: null });
}

/** Reads the permission without a prompt, and the position when it is due. */
export async function refreshLocation(location: LocationService): Promise<void> {
  if (!usePlacesStore.getState().isLocationEnabled || usePositioningStore.getState().activeUpdate) return;
  await updateLocation(location, false);
}
