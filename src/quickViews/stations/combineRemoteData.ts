import type { RemoteData } from '../../hooks/useRemoteData';

/**
 * Joins two requests that may fail alone; the data of a failed one is null. The result is failed
 * when one failed and `hasContent` rejects the rest, so that a failure never looks like an empty season.
 */
export function combineRemoteData<First, Second>(
  first: RemoteData<First>,
  second: RemoteData<Second>,
  hasContent: (first: First | null, second: Second | null) => boolean,
): RemoteData<[First | null, Second | null]> {
  if (first.status === 'loading' || second.status === 'loading') return { status: 'loading' };

  const retry = () => [first, second].forEach((part) => part.retry());
  const readyParts = [first, second].filter((part) => part.status === 'ready');
  const data: [First | null, Second | null] = [
    first.status === 'ready' ? first.data : null,
    second.status === 'ready' ? second.data : null,
  ];
  if (readyParts.length < data.length && !hasContent(...data)) return { status: 'failed', retry };
  return {
    status: 'ready',
    data,
    fetchedAt: Math.min(...readyParts.map((part) => part.fetchedAt)),
    isStale: readyParts.some((part) => part.isStale),
    retry,
  };
}
