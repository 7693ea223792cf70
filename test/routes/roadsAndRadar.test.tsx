import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakeRoadWeatherClient, SAMPLE_STATIONS } from '../../dev/fakes/roadWeatherFake';
import { MALAGA, TAMPERE, UTSJOKI } from '../../dev/samplePlaces';
import { getSquareBounds } from '../../src/domain/mercator';
import { SECTION_IDS, type SectionId } from '../../src/domain/settings';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { ProviderError } from '../../src/services/http/ProviderError';
import type { RadarClient } from '../../src/services/interfaces/RadarClient';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { TEST_TIME } from '../support/testTime';

const ROADS_PATH = '/place/tampere/roads';
const RADAR_PATH = '/place/tampere/view/radar';
const NEWEST_TIME = TEST_TIME - 5 * MINUTE_MS;
const OLDEST_TIME = NEWEST_TIME - 2 * HOUR_MS;
const NETWORK_ERROR = new ProviderError('network', 'The request failed.');

/** The other sections would take most of each test's time. */
function renderSection(sectionId: SectionId, options: Parameters<typeof renderApp>[0]) {
  return renderApp({
    ...options,
    settings: { hiddenSections: SECTION_IDS.filter((id) => id !== sectionId) },
  });
}

/** Without a Google Maps key, Android has the schematic map, which draws once it has a size. */
async function layOutMap() {
  if (Platform.OS !== 'android') return;
  await fireEvent(screen.getByTestId('schematic-map'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 340 } },
  });
}

async function openSheet({ id }: { id: number }, roadWeather = createFakeRoadWeatherClient('default')) {
  await renderSection('roadWeather', {
    places: [TAMPERE],
    path: `${ROADS_PATH}?stationId=${id}`,
    services: { roadWeather },
  });
  await advanceTime();
  await advanceTime();
  return within(screen.getByTestId('sheet'));
}

describe('road weather section', () => {
  test('lists the three nearest stations in order', async () => {
    await renderSection('roadWeather', { places: [TAMPERE] });
    expect(screen.getAllByTestId('road-station-row').map((row) => row.props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^Road 3, Lakalaiva, 4 kilometres, Dry, road temperature .*, Not slippery$/),
      expect.stringMatching(/^Road 12, Alasjärvi, 6 kilometres/),
      expect.stringMatching(/^Road 65, Lielahti, 8 kilometres/),
    ]);
  });

  test('is absent outside Finland', async () => {
    await renderSection('roadWeather', { places: [MALAGA] });
    expect(screen.queryByText('Road weather')).toBeNull();
  });

  test('says when no station is near', async () => {
    await renderSection('roadWeather', { places: [UTSJOKI] });
    expect(screen.getByText('No road weather station within 30 km.')).toBeOnTheScreen();
  });

  test('recovers from a failure on retry', async () => {
    const roadWeather = createFakeRoadWeatherClient('default');
    jest.spyOn(roadWeather, 'fetchStations').mockRejectedValueOnce(NETWORK_ERROR);
    await renderSection('roadWeather', { places: [TAMPERE], services: { roadWeather } });

    await fireEvent.press(within(screen.getByTestId('road-weather-section')).getByText('Try again'));
    await advanceTime();

    expect(screen.getByText('Road 3, Lakalaiva')).toBeOnTheScreen();
  });

  test('gives no estimate from a cached reading of two hours ago', async () => {
    await renderSection('roadWeather', { places: [TAMPERE] });
    await restartApp({ scenario: 'offline' }, 2 * HOUR_MS);
    expect(
      screen.getByLabelText('Road 3, Lakalaiva, 4 kilometres, Last reading 14:15, No estimate'),
    ).toBeOnTheScreen();
  });
});

describe('road weather map', () => {
  test('opens from the section', async () => {
    const { getPathname } = await renderSection('roadWeather', { places: [TAMPERE] });
    await fireEvent.press(screen.getByText('Map'));
    await advanceTime();
    expect(getPathname()).toBe(ROADS_PATH);
  });

  test('a marker opens its station', async () => {
    await renderSection('roadWeather', { places: [TAMPERE], path: ROADS_PATH });
    await layOutMap();

    await fireEvent.press(screen.getByLabelText('Road 9 Kangasala, Ruutana: Not slippery'));
    await advanceTime();

    expect(within(screen.getByTestId('sheet')).getByText('Road 9 Kangasala, Ruutana')).toBeOnTheScreen();
  });

  test('does not load the stations far down the list', async () => {
    const roadWeather = createFakeRoadWeatherClient('default');
    const stations = Array.from({ length: 43 }, (_, id) => ({ ...TAMPERE, id, lat: TAMPERE.lat + id / 200 }));
    jest.spyOn(roadWeather, 'fetchStations').mockResolvedValue(stations);
    const fetchMeasurements = jest.spyOn(roadWeather, 'fetchMeasurements').mockResolvedValue([]);

    await renderSection('roadWeather', { places: [TAMPERE], path: ROADS_PATH, services: { roadWeather } });

    const loadedIds = fetchMeasurements.mock.calls.map(([stationId]) => stationId);
    expect(loadedIds).toEqual(expect.arrayContaining([0, 1, 2, 3, 4]));
    expect(Math.max(...loadedIds)).toBeLessThan(15);
  });
});

describe('station sheet', () => {
  test.each([
    ['oldImage', 'Old image · 11:13'],
    ['noCamera', 'No camera within 5 km of this station.'],
    ['noSurfaceSensor', 'No estimate'],
    ['oldReading', 'The last reading is from 11:15, too old to describe the road now.'],
  ] as const)('shows the state %s', async (variant, expectedText) => {
    const sheet = await openSheet(SAMPLE_STATIONS[variant]);
    expect(sheet.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reports an image that fails to load', async () => {
    const sheet = await openSheet(SAMPLE_STATIONS.working);
    await fireEvent(sheet.getByLabelText(/^Road camera image/), 'error', {
      nativeEvent: { error: 'HTTP 500' },
    });
    expect(sheet.getByText('The camera image didn’t load.')).toBeOnTheScreen();
  });

  test('reports readings that fail to load', async () => {
    const roadWeather = createFakeRoadWeatherClient('default');
    jest.spyOn(roadWeather, 'fetchMeasurements').mockRejectedValue(NETWORK_ERROR);
    const sheet = await openSheet(SAMPLE_STATIONS.working, roadWeather);
    expect(sheet.getByText('The readings didn’t load.')).toBeOnTheScreen();
  });

  test('closes with its button', async () => {
    const sheet = await openSheet(SAMPLE_STATIONS.working);
    await fireEvent.press(sheet.getByLabelText('Close'));
    await advanceTime();
    expect(screen.queryByTestId('sheet')).toBeNull();
  });
});

describe('radar', () => {
  function createRadar(newestTime = NEWEST_TIME) {
    return {
      fetchNewestFrameTime: async () => newestTime,
      fetchFrame: jest.fn<ReturnType<RadarClient['fetchFrame']>, Parameters<RadarClient['fetchFrame']>>(
        async (center, time) => ({
          time,
          image: { uri: `data:${time}`, bounds: getSquareBounds(center, 240) },
        }),
      ),
    };
  }

  async function renderRadar(path: string, radar = createRadar()) {
    await renderSection('quickView', {
      places: [{ ...TAMPERE, quickViewId: path === '/' ? 'radar' : 'wind' }],
      path,
      services: { radar },
    });
    return { getRequestedTimes: () => radar.fetchFrame.mock.calls.map(([, time]) => time) };
  }

  /** React renders between the steps, and each render schedules the next frame. */
  async function playFrames(frameCount: number) {
    await fireEvent.press(screen.getByLabelText('Play'));
    await advanceTime(1);
    for (let step = 1; step < frameCount; step += 1) await advanceTime(310);
  }

  test('the card hands the newest frame to the map', async () => {
    await renderRadar('/');
    await layOutMap();
    const imageSources = screen.container.queryAll(({ props }) => props.image ?? props.source);
    expect(imageSources.flatMap(({ props }) => props.image ?? props.source)).toContainEqual(
      expect.objectContaining({ uri: `data:${NEWEST_TIME}` }),
    );
  });

  test('the card labels an old frame', async () => {
    await renderRadar('/', createRadar(TEST_TIME - HOUR_MS));
    expect(screen.getByText('Old image')).toBeOnTheScreen();
  });

  test('the card shows a failure instead of an empty map', async () => {
    const radar = createRadar();
    radar.fetchFrame.mockRejectedValue(NETWORK_ERROR);
    await renderRadar('/', radar);
    expect(screen.getByText('The radar image didn’t load.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Radar map/)).toBeNull();
  });

  test('frames are not stored', async () => {
    await renderRadar(RADAR_PATH);
    await playFrames(3);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('radar'))).toEqual([
      expect.stringContaining('radarNewestTime'),
    ]);
  });

  test('the detail loads only the newest frame before play', async () => {
    const { getRequestedTimes } = await renderRadar(RADAR_PATH);
    expect(getRequestedTimes()).toEqual([NEWEST_TIME]);
  });

  test('playing the two hours requests each of the 25 frames once', async () => {
    const { getRequestedTimes } = await renderRadar(RADAR_PATH);
    await playFrames(35);
    const pastTimes = Array.from({ length: 24 }, (_, index) => OLDEST_TIME + index * 5 * MINUTE_MS);
    expect(getRequestedTimes()).toEqual([NEWEST_TIME, ...pastTimes]);
  });

  test('pause holds the frame', async () => {
    await renderRadar(RADAR_PATH);
    await playFrames(3);
    await fireEvent.press(screen.getByLabelText('Pause'));
    await advanceTime(2000);
    expect(screen.getByTestId('radar-frame-time')).toHaveTextContent('12:25');
  });

  test('the scrubber steps back five minutes', async () => {
    await renderRadar(RADAR_PATH);
    await fireEvent(screen.getByLabelText('Time of the radar image'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();
    expect(screen.getByTestId('radar-frame-time')).toHaveTextContent('14:10');
  });

  test('a failed frame stops the playback and covers the map', async () => {
    const radar = createRadar();
    await renderRadar(RADAR_PATH, radar);
    radar.fetchFrame.mockRejectedValue(NETWORK_ERROR);
    await playFrames(2);
    expect(screen.getByText('The 12:15 image didn’t load.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  });

  test('an offline start of the detail does not claim to show cached data', async () => {
    await renderRadar(RADAR_PATH);
    await restartApp({ path: RADAR_PATH, scenario: 'offline' }, HOUR_MS);
    expect(screen.getByText(/The 14:15 image didn’t load\.$/)).toBeOnTheScreen();
    expect(screen.queryByText(/Showing data from/)).toBeNull();
  });

  test('a missing frame is named', async () => {
    const radar = createRadar();
    radar.fetchFrame.mockResolvedValue({ time: NEWEST_TIME, image: null });
    await renderRadar(RADAR_PATH, radar);
    expect(screen.getByText('There is no radar image for 14:15.')).toBeOnTheScreen();
  });
});
