import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { serializeCoordinates } from '../domain/coordinates';
import { pruneCache } from '../services/query/pruneCache';
import { hasUnreadStore } from '../store/createPersistedStore';
import { getPagerPlaces, UNDO_DURATION_MS, usePlacesStore } from '../store/placesStore';

/** Outlasts Undo, so a restored place still has its offline forecast, and keeps the start free of this work. */
const PRUNE_DELAY_MS = UNDO_DURATION_MS + 2000;

/** Prunes the cache after the start and after each change to the places' positions. */
export function useCachePruning(): void {
  const queryClient = useQueryClient();
  const positions = usePlacesStore(useShallow((state) => getPagerPlaces(state).map(serializeCoordinates)));

  useEffect(() => {
    const timer = setTimeout(() => {
      // Without the stored places every entry would look unused. The next run repeats a failed one.
      if (!hasUnreadStore()) pruneCache(queryClient, positions).catch(() => undefined);
    }, PRUNE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [queryClient, positions]);
}
