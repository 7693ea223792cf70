import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PlaceCandidate } from '../../domain/place';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../services/ServicesContext';
import { searchByName } from './searchByName';

const DEBOUNCE_MS = 300;

type NameSearch =
  | { status: 'loading' | 'offline' | 'noMatch' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; candidates: PlaceCandidate[] };

/** Each query has its own key, so a late response never replaces that of a newer query. */
export function useNameSearch(query: string): NameSearch {
  const { geocoder } = useServices();
  const { language } = useLocalizer();
  const isOnline = useIsOnline();
  const [debouncedQuery, setDebouncedQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isError, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: ['search', language, debouncedQuery.toLowerCase()],
    queryFn: ({ signal }) => searchByName(geocoder, debouncedQuery, language, signal),
    enabled: debouncedQuery !== '',
    // Search text is never stored on the phone.
    persister: undefined,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  const isSettled = query === debouncedQuery && !isFetching && !isPlaceholderData;
  if (!isOnline && !(isSettled && data)) return { status: 'offline' };
  // The previous matches stay while the next query loads.
  if (data && data.length > 0) return { status: 'ready', candidates: data };
  if (isSettled && isError) return { status: 'failed', retry: () => void refetch() };
  return { status: isSettled && data ? 'noMatch' : 'loading' };
}
