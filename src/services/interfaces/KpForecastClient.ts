import type { KpInterval } from '../../domain/spaceWeather';

export interface KpForecastClient {
  /** The past week and up to three days ahead, ascending. */
  fetchKpIntervals(): Promise<KpInterval[]>;
}
