import { fireEvent, screen } from 'expo-router/testing-library';

import { throwServerError } from '../../dev/fakes/simulateRequest';
import { DAY_MS, floorToHour, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  buildAirQualityForecast,
  buildBulletin,
  buildKpIntervals,
  buildMagnetometer,
  NO_POLLEN,
} from '../support/airAndAuroraBuilders';
import { buildForecastSources, buildHourPoints } from '../support/forecastBuilders';
import { advanceTime, restartApp } from '../support/renderApp';
import { incrementSlider, renderCard, renderDetail } from '../support/renderQuickView';
import { TEST_TIME } from '../support/testTime';

test.each([
  ['airQuality', 'Air quality data didn’t load.'],
  ['uvIndex', 'UV data didn’t load.'],
  ['aurora', 'Aurora data didn’t load.'],
  ['pollen', 'The pollen bulletin didn’t load.'],
] as const)('%s shows its own message when its providers fail', async (quickViewId, expectedMessage) => {
  await renderCard(quickViewId, { scenario: 'failingProviders' });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('air quality and UV', () => {
  /** The index is 17 in the current hour and 45 after it. UV is 6 at 13:00 in Finland, otherwise 0. */
  const forecast = buildAirQualityForecast({
    european_aqi: (time) => (time <= floorToHour(TEST_TIME) ? 17 : 45),
    pm2_5: () => 4.2,
    uv_index: (time) => (time % DAY_MS === 10 * HOUR_MS ? 6 : 0),
  });
  const airQuality = { fetchAirQuality: async () => forecast };

  test('the card shows the current index and pollutants', async () => {
    await renderCard('airQuality', { services: { airQuality } });
    expect(screen.getByText('Good · 17')).toBeOnTheScreen();
    expect(screen.getByLabelText('PM2.5: 4 micrograms per cubic metre')).toBeOnTheScreen();
  });

  test('a cached forecast shows the hour of the clock', async () => {
    await renderCard('airQuality', { services: { airQuality } });
    await restartApp({ scenario: 'offline' }, DAY_MS);
    expect(screen.getByText('Moderate · 45')).toBeOnTheScreen();
  });

  test('an expired forecast shows no index', async () => {
    await renderCard('airQuality', { services: { airQuality } });
    await restartApp({ scenario: 'offline' }, 7 * DAY_MS);
    expect(screen.getByText('There is no air quality forecast for this hour.')).toBeOnTheScreen();
  });

  test('scrubbing the detail selects the next hour', async () => {
    await renderDetail('airQuality', { services: { airQuality } });
    await incrementSlider('European air quality index');
    expect(screen.getByLabelText('15:00: 45. Moderate')).toBeOnTheScreen();
  });

  test('the cursor stays on its hour when the current hour ends', async () => {
    await renderDetail('airQuality', { services: { airQuality } });
    await incrementSlider();
    await incrementSlider();

    jest.setSystemTime(TEST_TIME + HOUR_MS);
    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('16:00: 45. Moderate')).toBeOnTheScreen();
  });

  test('the UV view reuses the air quality response', async () => {
    const fetchAirQuality = jest.fn(airQuality.fetchAirQuality);
    await renderCard('airQuality', { services: { airQuality: { fetchAirQuality } } });
    await fireEvent.press(screen.getByLabelText('Air quality. Change quick view'));
    await advanceTime();
    await fireEvent.press(screen.getByLabelText('UV index'));
    await advanceTime();

    expect(screen.getByText(/^Peak of 6 tomorrow at 13:00/)).toBeOnTheScreen();
    expect(fetchAirQuality).toHaveBeenCalledTimes(1);
  });

  test('choosing a day in the UV detail selects its peak', async () => {
    await renderDetail('uvIndex', { services: { airQuality } });
    await fireEvent.press(screen.getByRole('radio', { name: 'Fri' }));
    expect(screen.getByLabelText('Fri 13:00: 6. High. Protect skin 12:30–13:45')).toBeOnTheScreen();
  });
});

describe('aurora', () => {
  const services = {
    forecastSources: buildForecastSources({ fmi: buildHourPoints(72, () => ({ cloudPct: 10 })) }),
    kpForecast: { fetchKpIntervals: async () => buildKpIntervals(() => 5) },
    geomagneticActivity: { fetchMagnetometers: async () => [buildMagnetometer({ rIndex: 94 })] },
  };
  const rejectRequest = async () => throwServerError();

  test('without the R-index the card keeps the chance and names the failure', async () => {
    await renderCard('aurora', {
      services: { ...services, geomagneticActivity: { fetchMagnetometers: rejectRequest } },
    });
    expect(screen.getByText('Likely tonight')).toBeOnTheScreen();
    expect(screen.getByText(/The live measurement didn’t load\.$/)).toBeOnTheScreen();
  });

  test('without Kp the card shows the measurement and names the failure', async () => {
    await renderCard('aurora', {
      services: { ...services, kpForecast: { fetchKpIntervals: rejectRequest } },
    });
    expect(screen.getByLabelText('R-index: 94')).toBeOnTheScreen();
    expect(screen.getByText('The Kp forecast didn’t load.')).toBeOnTheScreen();
  });

  test('the detail retries the provider that failed', async () => {
    const fetchKpIntervals = jest
      .fn(services.kpForecast.fetchKpIntervals)
      .mockImplementationOnce(rejectRequest);
    await renderDetail('aurora', { services: { ...services, kpForecast: { fetchKpIntervals } } });
    await fireEvent.press(screen.getByText('Try again'));
    await advanceTime();
    expect(screen.getByLabelText(/^Chance of auroras: Likely tonight/)).toBeOnTheScreen();
  });

  test('scrubbing Kp moves the cloud cursor too', async () => {
    await renderDetail('aurora', { services });
    await incrementSlider('Kp index');
    expect(screen.getByRole('slider', { name: 'Cloud cover' })).toHaveAccessibilityValue({
      text: '22:00: 10 percent, Likely',
    });
  });
});

describe('pollen', () => {
  const pollen = {
    fetchBulletin: async () => buildBulletin({ ...NO_POLLEN, birch: 'high' }, { birch: 'moderate' }),
  };

  test('the card names the species, the date, the site and its distance', async () => {
    await renderCard('pollen', { services: { pollen } });
    expect(screen.getByText('Mostly birch. Observed 23 Sep in Turku, 142 km away.')).toBeOnTheScreen();
  });

  test('the detail compares the observation with the forecast', async () => {
    await renderDetail('pollen', { services: { pollen } });
    expect(screen.getByLabelText('Birch. Observed: High. Forecast: Moderate')).toBeOnTheScreen();
    expect(screen.getByLabelText('Alder. Observed: None. Forecast: No data')).toBeOnTheScreen();
  });

  test('in January the season calendar replaces the levels', async () => {
    jest.setSystemTime(Date.parse('2027-01-12T10:00:00Z'));
    await renderCard('pollen', { services: { pollen } });
    expect(screen.getByText('Off season')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Usual season/ })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Birch: High')).toBeNull();
  });
});
