import { queryOptions } from '@tanstack/react-query';

import { roundCoordinates } from '../../domain/coordinates';
import type { SourceForecast, SourceId } from '../../domain/forecast';
import type { Place } from '../../domain/place';
import { isFinnishCountryCode } from '../../domain/region';
import { FORECAST_REFRESH_MS } from '../../domain/sourceState';
import { ProviderError } from '../http/ProviderError';
import type { ProviderClients } from '../Services';
import { getRefreshOptions } from './createQueryClient';
import { getPlaceQueryKey } from './queryKeys';

export function getForecastQueryOptions(
  sources: ProviderClients['forecastSources'],
  sourceId: SourceId,
  place: Place,
  hasPriority?: () => boolean,
) {
  return queryOptions({
    queryKey: getPlaceQueryKey(place, 'forecast', sourceId),
    queryFn: async ({ client, queryKey }): Promise<SourceForecast> => {
      const previous = client.getQueryData<SourceForecast>(queryKey);
      const forecast = await sources[sourceId].fetchForecast({
        coordinates: roundCoordinates(place),
        previous,
        hasPriority,
      });
      // Every source covers Finland; FMI reports a data outage with its "outside the area" answer.
      if (!forecast.isCovered && isFinnishCountryCode(place.countryCode)) {
        throw new ProviderError('noData', `Source ${sourceId} returned no data for a place in Finland.`);
      }
      return forecast;
    },
    ...getRefreshOptions(FORECAST_REFRESH_MS),
  });
}
