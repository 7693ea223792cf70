import type { HttpClient } from './HttpClient';
import { isRefusal } from './ProviderError';

/** After HTTP 403 or 429, rejects every request with that error for `backoffMs` without sending it. */
export function createBackoffHttpClient(http: HttpClient, backoffMs: number): HttpClient {
  let refusal: { error: unknown; time: number } | undefined;

  return {
    async get(request) {
      if (refusal && Date.now() < refusal.time + backoffMs) throw refusal.error;
      try {
        return await http.get(request);
      } catch (error) {
        if (isRefusal(error)) refusal = { error, time: Date.now() };
        throw error;
      }
    },
  };
}
