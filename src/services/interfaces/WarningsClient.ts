import type { Coordinates } from '../../domain/coordinates';
import type { WarningReport } from '../../domain/warnings';

export interface WarningsClient {
  /** The published warnings whose area covers `coordinates`. */
  fetchWarnings(coordinates: Coordinates): Promise<WarningReport>;
}
