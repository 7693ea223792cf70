import { TAMPERE } from '../../dev/samplePlaces';
import { getUpcomingHours } from '../../src/quickViews/airQuality/airQualityHours';
import { buildUvOutlook } from '../../src/quickViews/uvIndex/uvDays';
import { createGeomagneticActivityClient } from '../../src/services/fmi/geomagneticActivityClient';
import { createHttpClient } from '../../src/services/http/createHttpClient';
import { createKpForecastClient } from '../../src/services/noaa/kpForecastClient';
import { createAirQualityClient } from '../../src/services/openMeteo/airQualityClient';
import { createPollenClient } from '../../src/services/turkuUniversity/pollenClient';
import { TEST_USER_AGENT } from '../support/loopbackServer';

const http = createHttpClient({ userAgent: TEST_USER_AGENT });

test('Open-Meteo covers two days of air quality and UV', async () => {
  const forecast = await createAirQualityClient(http).fetchAirQuality(TAMPERE);
  expect(getUpcomingHours(forecast, Date.now()).length).toBeGreaterThanOrEqual(48);
  expect(buildUvOutlook(forecast, Date.now(), TAMPERE.timeZone)?.days.length).toBeGreaterThanOrEqual(2);
});

test('FMI lists magnetometers', async () => {
  expect((await createGeomagneticActivityClient(http).fetchMagnetometers()).length).toBeGreaterThan(0);
});

test('NOAA forecasts Kp beyond now', async () => {
  const intervals = await createKpForecastClient(http).fetchKpIntervals();
  expect(intervals.at(-1)?.time).toBeGreaterThan(Date.now());
});

test('the pollen bulletin has a readable row', async () => {
  const { sites } = await createPollenClient(http).fetchBulletin();
  expect(sites.some((site) => site.observed.birch !== undefined)).toBe(true);
});
