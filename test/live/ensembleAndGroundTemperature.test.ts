import { TAMPERE } from '../../dev/samplePlaces';
import { summarizeFrostNights } from '../../src/domain/frost';
import { getLocalDayNumber } from '../../src/domain/time';
import { createHttpClient } from '../../src/services/http/createHttpClient';
import { createEnsembleClient } from '../../src/services/openMeteo/ensembleClient';
import { createGroundTemperatureClient } from '../../src/services/openMeteo/groundTemperatureClient';
import { TEST_USER_AGENT } from '../support/loopbackServer';

const http = createHttpClient({ userAgent: TEST_USER_AGENT });

test('the ensemble has a band for at least 30 days from today', async () => {
  const days = await createEnsembleClient(http).fetchDays(TAMPERE);

  expect(days[0]?.dayNumber).toBe(getLocalDayNumber(Date.now(), TAMPERE.timeZone));
  expect(days.filter((day) => day.highC > day.lowC).length).toBeGreaterThanOrEqual(30);
});

test('the ground temperature covers seven whole nights', async () => {
  const hours = await createGroundTemperatureClient(http).fetchHours(TAMPERE);

  const nights = summarizeFrostNights(hours, TAMPERE.timeZone, Date.now(), 7);
  expect(nights.filter((night) => night.risk === 'unknown')).toEqual([]);
});
