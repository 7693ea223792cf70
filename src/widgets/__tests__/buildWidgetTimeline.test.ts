import { MALAGA, TAMPERE } from '../../../dev/samplePlaces';
import { createTestLocalizer } from '../../../test/support/createTestLocalizer';
import { buildHourPoints } from '../../../test/support/forecastBuilders';
import { TEST_TIME } from '../../../test/support/testTime';
import { SOURCE_IDS, type SourceForecast } from '../../domain/forecast';
import { floorToHour, HOUR_MS } from '../../domain/time';
import { buildWidgetTimeline } from '../buildWidgetTimeline';
import type { ForecastEntry, TimelineEntry } from '../TimelineEntry';

function buildSourceForecast(tempC: number, ageHours = 0, hourCount = 72): SourceForecast {
  return {
    fetchedAt: TEST_TIME - ageHours * HOUR_MS,
    isCovered: true,
    points: buildHourPoints(hourCount, () => ({ tempC })),
  };
}

function buildTimeline(overrides: Partial<Parameters<typeof buildWidgetTimeline>[0]> = {}) {
  return buildWidgetTimeline({
    place: TAMPERE,
    forecasts: {
      fmi: buildSourceForecast(5),
      metno: buildSourceForecast(9),
      openmeteo: buildSourceForecast(10),
    },
    enabledSourceIds: SOURCE_IDS,
    localizer: createTestLocalizer(),
    now: TEST_TIME,
    ...overrides,
  });
}

function getForecastEntry(timeline: TimelineEntry[], entryIndex = 0): ForecastEntry {
  const entry = timeline[entryIndex];
  if (entry?.kind !== 'forecast') throw new Error(`Entry ${entryIndex} is not a forecast entry.`);
  return entry;
}

test('the first entry holds the consensus of the current hour', () => {
  expect(buildTimeline()[0]).toMatchObject({
    title: 'Tampere',
    path: '/place/tampere',
    hourName: 'Wed 14:00',
    currentHour: { temperature: '8°', symbol: 'partlyCloudy', isDaylight: true, agreement: 'low' },
    agreementLabel: 'Low agreement',
    shortAgreementLabel: 'Low',
    updateLabel: 'Updated 14:20',
    isStale: false,
  });
});

test('each of the next 48 hours has an entry that starts on the hour', () => {
  const times = buildTimeline()
    .filter(({ kind }) => kind === 'forecast')
    .map(({ time }) => time);

  expect(times).toEqual(Array.from({ length: 48 }, (_, index) => floorToHour(TEST_TIME) + index * HOUR_MS));
});

test('an entry lists the 6 hours after its own', () => {
  const { nextHours } = getForecastEntry(buildTimeline(), 47);

  expect(nextHours.map(({ label }) => label)).toEqual(['14', '15', '16', '17', '18', '19']);
});

test('the last entry replaces the forecast when the timeline ends', () => {
  expect(buildTimeline().at(-1)).toMatchObject({
    time: floorToHour(TEST_TIME) + 48 * HOUR_MS,
    message: 'Open Kolme to update the forecast.',
  });
});

test('an hour after the end of the cached forecast shows no weather', () => {
  const timeline = buildTimeline({ forecasts: { fmi: buildSourceForecast(5, 0, 2) } });

  expect(timeline.slice(0, 3).map(({ kind }) => kind)).toEqual(['forecast', 'forecast', 'message']);
});

test('an entry is marked from the hour in which the data turns 6 hours old', () => {
  const timeline = buildTimeline();

  expect(timeline[5]).toMatchObject({ hourName: 'Wed 19:00', isStale: false });
  expect(timeline[6]).toMatchObject({ isStale: true, updateLabel: 'Outdated · 14:20' });
});

test('the update time names its day after midnight', () => {
  expect(buildTimeline()[10]).toMatchObject({ hourName: 'Thu 00:00', updateLabel: 'Outdated · Wed 14:20' });
});

test('the update time is that of the newest enabled source', () => {
  const forecasts = {
    fmi: buildSourceForecast(5, 2),
    metno: buildSourceForecast(9, 10),
    openmeteo: buildSourceForecast(10),
  };

  const [entry] = buildTimeline({ forecasts, enabledSourceIds: ['fmi', 'metno'] });

  expect(entry).toMatchObject({ updateLabel: 'Updated 12:20', isStale: false });
});

test('MET Norway counts until its forecast is 24 hours old', () => {
  const timeline = buildTimeline({
    forecasts: { fmi: buildSourceForecast(10), metno: buildSourceForecast(20, 22) },
  });

  expect(timeline[2]).toMatchObject({ currentHour: { temperature: '15°' } });
  expect(timeline[3]).toMatchObject({ currentHour: { temperature: '10°' }, agreementLabel: 'Single source' });
});

test('an FMI forecast older than 6 hours does not dilute a fresh one', () => {
  const [entry] = buildTimeline({
    forecasts: { fmi: buildSourceForecast(0, 7), openmeteo: buildSourceForecast(10) },
  });

  expect(entry).toMatchObject({ currentHour: { temperature: '10°' } });
});

test.each([
  { tempC: -0.3, temperature: 'celsius' },
  { tempC: -17.9, temperature: 'fahrenheit' },
] as const)('$tempC °C in $temperature has no minus sign', ({ tempC, temperature }) => {
  const localizer = createTestLocalizer({ units: { temperature, wind: 'ms' } });

  const { currentHour } = getForecastEntry(
    buildTimeline({ forecasts: { fmi: buildSourceForecast(tempC) }, localizer }),
  );

  expect(currentHour.temperature).toBe('0°');
  expect(currentHour.spokenLabel).toBe('14:00, 0 degrees, Partly cloudy, Single source');
});

test('the text follows the language and the time zone of the localizer', () => {
  const localizer = createTestLocalizer({ language: 'fi', timeZone: MALAGA.timeZone });

  expect(buildTimeline({ place: MALAGA, localizer })[0]).toMatchObject({
    hourName: 'Ke 13.00',
    agreementLabel: 'Suuria eroja',
    updateLabel: 'Päivitetty 13.20',
  });
});

test('a place that no enabled source covers says so', () => {
  const forecasts = {
    fmi: { fetchedAt: TEST_TIME, isCovered: false, points: [] },
    metno: buildSourceForecast(25),
  };

  const [entry] = buildTimeline({ place: MALAGA, forecasts, enabledSourceIds: ['fmi'] });

  expect(entry).toMatchObject({ title: 'Málaga', message: 'Your sources don’t cover this place.' });
});

test('without a place the only entry invites the user to add one', () => {
  expect(buildTimeline({ place: undefined })).toMatchObject([
    { path: '/', message: 'Add a place to see its weather here.' },
  ]);
});
