import type { Coordinates } from '../../domain/coordinates';
import type { SourceForecast } from '../../domain/forecast';

export interface ForecastRequest {
  coordinates: Coordinates;
  /** The cached forecast, for a source that must obey `expiresAt` or can revalidate. */
  previous?: SourceForecast;
  /** True while the place is the visible one. */
  hasPriority?: () => boolean;
}

export interface ForecastSource {
  /** Rejects with a ProviderError, also when a source that covers the place returns no hours. */
  fetchForecast(request: ForecastRequest): Promise<SourceForecast>;
}
