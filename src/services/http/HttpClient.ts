export interface HttpRequest {
  url: string;
  params?: Record<string, string | number | readonly string[]>;
  headers?: Record<string, string>;
  /** Statuses outside 2xx that the caller handles itself. */
  acceptedStatuses?: readonly number[];
  /** The default is UTF-8. */
  encoding?: 'latin1';
  signal?: AbortSignal;
  /** Read by a request queue each time it selects the next request. The default is true. */
  hasPriority?: () => boolean;
}

export interface HttpResponse {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string | undefined>;
  body: string;
}

export interface HttpClient {
  /** Rejects with a ProviderError. */
  get(request: HttpRequest): Promise<HttpResponse>;
}
