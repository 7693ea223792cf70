import { TAMPERE } from '../../dev/samplePlaces';
import type { SourceId } from '../../src/domain/forecast';
import { createForecastSources } from './createForecastSources';
import { isHarmonieRequest } from './forecastResponses';
import { freezeClock } from './freezeClock';
import { startLoopbackServer } from './loopbackServer';
import { readRecording } from './readRecording';

/**
 * Serves a recording unchanged to the production client at the time `now`.
 * No recording matches the Harmonie request, so it fails beside a recorded edited forecast.
 */
export async function fetchRecordedForecast(sourceId: SourceId, recordingPath: string, now: number) {
  freezeClock(now);
  const status = recordingPath.includes('http-400') ? 400 : 200;
  const { http } = await startLoopbackServer(({ url }) =>
    status === 200 && isHarmonieRequest(url)
      ? { status: 503 }
      : { status, body: readRecording(recordingPath) },
  );
  return createForecastSources(http)[sourceId].fetchForecast({ coordinates: TAMPERE });
}
