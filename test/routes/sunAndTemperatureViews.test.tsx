import { fireEvent, screen } from 'expo-router/testing-library';

import { UTSJOKI } from '../../dev/samplePlaces';
import { DAY_MS, floorToHour, HOUR_MS } from '../../src/domain/time';
import { buildForecastSources, buildHourPoints } from '../support/forecastBuilders';
import { advanceTime, restartApp } from '../support/renderApp';
import { incrementSlider, renderCard, renderDetail } from '../support/renderQuickView';
import { TEST_TIME } from '../support/testTime';

describe('sun and moon', () => {
  test('the card shows the current day offline', async () => {
    await renderCard('sunMoon');

    await restartApp({ scenario: 'offline' }, DAY_MS);

    expect(screen.getByText(/^Sunset at 19:1\d, twilight until 20:0\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full moon: 26 Sep')).toBeOnTheScreen();
  });

  test('the detail shows polar night with its civil twilight', async () => {
    jest.setSystemTime(Date.parse('2026-12-21T09:00Z'));

    await renderDetail('sunMoon', {}, UTSJOKI);

    expect(
      screen.getByLabelText('Monday 21 December: Polar night. The sun stays down until 17 Jan'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Civil: 10:0\d–14:1\d\./)).toBeOnTheScreen();
  });

  test('the year chart steps by a week', async () => {
    await renderDetail('sunMoon');

    await incrementSlider();

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: /^Wednesday 30 September: Daylight 11 hours/,
    });
  });
});

describe('35 days', () => {
  const days = Array.from({ length: 34 }, (_, dayIndex) => ({
    dayNumber: Math.floor(TEST_TIME / DAY_MS) + dayIndex,
    lowC: 7 - dayIndex,
    medianC: 10 - dayIndex,
    highC: 13 - dayIndex,
    freezingPct: dayIndex * 3,
  }));

  test('scrubbing reads the next day', async () => {
    await renderDetail('longRange', { services: { ensemble: { fetchDays: async () => days } } });

    await incrementSlider();

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: 'Thursday 24 September: Median 9 degrees, Likely range 6 degrees to 12 degrees, Below 0° 3 percent',
    });
  });

  test('a retry after a failure shows the forecast', async () => {
    const fetchDays = jest.fn().mockRejectedValueOnce(new Error('HTTP 503')).mockResolvedValue(days);
    await renderCard('longRange', { services: { ensemble: { fetchDays } } });
    expect(screen.getByText('The 35-day forecast didn’t load.')).toBeOnTheScreen();

    await fireEvent.press(screen.getByText('Try again'));
    await advanceTime();

    expect(screen.getByText('Cooling')).toBeOnTheScreen();
  });

  test('a restart five hours later makes no new request', async () => {
    const services = { ensemble: { fetchDays: jest.fn(async () => days) } };
    await renderCard('longRange', { services });

    await restartApp({ services }, 5 * HOUR_MS);

    expect(services.ensemble.fetchDays).toHaveBeenCalledTimes(1);
  });
});

describe('feels like', () => {
  const points = buildHourPoints(48, () => ({ tempC: -20, windMs: 5, dewPointC: -23 }));
  const services = {
    forecastSources: buildForecastSources({ fmi: points, metno: points, openmeteo: points }),
  };

  test('the card shows the three temperatures and the cause', async () => {
    await renderCard('feelsLike', { services });

    expect(screen.getByText('A wind of 5 m/s makes −20° feel colder')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Feels like minus 28 degrees, Air minus 20 degrees, Dew point minus 23 degrees'),
    ).toBeOnTheScreen();
  });

  test('the detail gives the share of the wind', async () => {
    await renderDetail('feelsLike', { services });

    expect(screen.getByLabelText('Wind, 5 metres per second, minus 7.7 degrees')).toBeOnTheScreen();
  });
});

describe('frost risk', () => {
  const frostTime = Date.parse('2026-09-25T05:00+03:00');
  const hours = Array.from({ length: 7 * 24 }, (_, hourIndex) => {
    const time = floorToHour(TEST_TIME) + hourIndex * HOUR_MS;
    return { time, tempC: time === frostTime ? -1.5 : 6 };
  });
  const services = { groundTemperature: { fetchHours: async () => hours } };

  test('the card opens a detail with each night’s minimum', async () => {
    await renderCard('frost', { services });

    await fireEvent.press(screen.getByText('Likely Thu night'));
    await advanceTime();

    expect(screen.getByLabelText('Thu night: minus 1.5 degrees. Frost risk: Likely')).toBeOnTheScreen();
  });

  test('the detail summarizes the same five nights as the card', async () => {
    const lateFrostHours = hours.map(({ time }) => ({ time, tempC: time > TEST_TIME + 6 * DAY_MS ? -3 : 6 }));

    await renderDetail('frost', {
      services: { groundTemperature: { fetchHours: async () => lateFrostHours } },
    });

    expect(screen.getByLabelText(/^Frost in the next 5 nights: Unlikely\./)).toBeOnTheScreen();
  });

  test('offline, the cached forecast shows its time and no past night', async () => {
    await renderCard('frost', { services });

    await restartApp({ scenario: 'offline' }, 2 * DAY_MS);

    expect(screen.getByText('Not up to date. Showing data from Wed 14:20.')).toBeOnTheScreen();
    expect(screen.getByText('The ground stays at 6.0° or more for 5 nights')).toBeOnTheScreen();
  });

  test('a cached forecast that has ended does not read as safe', async () => {
    await renderCard('frost', { services });

    await restartApp({ scenario: 'offline' }, 8 * DAY_MS);

    expect(screen.getByText(/so the risk is unknown\.$/)).toBeOnTheScreen();
  });
});
