import type { PollenBulletin } from '../../domain/pollen';

export interface PollenClient {
  /** The latest bulletin, which is months old in winter. */
  fetchBulletin(): Promise<PollenBulletin>;
}
