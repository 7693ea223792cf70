import type { Coordinates } from '../../domain/coordinates';
import type { EnsembleDay } from '../../domain/ensemble';

export interface EnsembleClient {
  /** Ascending from the local today. A day without members is omitted. Never empty. */
  fetchDays(coordinates: Coordinates): Promise<EnsembleDay[]>;
}
