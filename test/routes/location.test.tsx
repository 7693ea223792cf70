import * as Location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';

import { MALAGA, TAMPERE } from '../../dev/samplePlaces';
import { SECTION_IDS } from '../../src/domain/settings';
import { MINUTE_MS } from '../../src/domain/time';
import { createLocationService } from '../../src/services/device/location';
import { usePlacesStore } from '../../src/store/placesStore';
import { getPillLabels, pressButton } from '../support/userActions';
import { advanceTime, renderApp, restartApp } from '../support/renderApp';
import { readStoredEntries } from '../support/storageMock';

// These tests run the production LocationService against a mock of expo-location.
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const phone = jest.mocked(Location);
const services = { location: createLocationService() };
/** A card with only its header renders much faster. */
const settings = { hiddenSections: [...SECTION_IDS] };
const HELSINKI_PILL = 'Helsinki, current location';
const PENDING = new Promise<never>(() => undefined);
const appStateListeners = new Set<(state: string) => void>();

function setPermission(status: string, accuracy = 'fine') {
  const response = { status, granted: status === 'granted', android: { accuracy } };
  phone.getForegroundPermissionsAsync.mockResolvedValue(response);
  phone.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

function moveTo(latitude: number, longitude: number, city: string, isoCountryCode: string) {
  phone.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude, longitude } });
  phone.reverseGeocodeAsync.mockResolvedValue([{ city, isoCountryCode, name: 'Main Street 1' }]);
}

async function resumeApp(elapsedMs = 0) {
  jest.setSystemTime(Date.now() + elapsedMs);
  await act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}

async function startWithLocation() {
  await renderApp({ services, settings });
  await pressButton('Use my location');
}

async function toggleLocation() {
  await fireEvent.press(screen.getByRole('switch', { name: 'Current location' }));
  await advanceTime();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  phone.hasServicesEnabledAsync.mockResolvedValue(true);
  phone.getLastKnownPositionAsync.mockResolvedValue(null);
  setPermission('granted');
  moveTo(60.171234, 24.941456, 'Helsinki', 'FI');
});

describe('switching on', () => {
  test('nothing reads the location until the user asks', async () => {
    await renderApp({ services, settings, places: [TAMPERE] });
    await resumeApp();

    expect(phone.hasServicesEnabledAsync).not.toHaveBeenCalled();
  });

  test('approximate permission gives a working card', async () => {
    setPermission('granted', 'coarse');
    await renderApp({ services });

    await pressButton('Use my location');
    await advanceTime();

    expect(getPillLabels()).toEqual([HELSINKI_PILL]);
    expect(screen.getAllByLabelText(/degrees.*agreement/)).not.toHaveLength(0);
  });

  test('the current location is first in the pager', async () => {
    await renderApp({ services, settings, path: '/places', places: [TAMPERE] });

    await toggleLocation();
    await pressButton('Back');

    expect(getPillLabels()).toEqual([HELSINKI_PILL, 'Tampere']);
  });

  test('only the rounded position is looked up and stored', async () => {
    await startWithLocation();

    expect(phone.reverseGeocodeAsync.mock.calls).toEqual([[{ latitude: 60.17, longitude: 24.94 }]]);
    expect(JSON.stringify(await readStoredEntries())).not.toContain('60.171');
  });

  test('a fix that arrives after switching off is discarded', async () => {
    const position = { coords: { latitude: 60, longitude: 25 } };
    phone.getCurrentPositionAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 5000, position)),
    );
    await renderApp({ services, settings, path: '/places' });

    await toggleLocation();
    await toggleLocation();
    await advanceTime(5000);

    expect(usePlacesStore.getState().currentLocation).toBeNull();
  });

  test('a failed fix falls back to the last known position', async () => {
    phone.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable.'));
    phone.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 60.17, longitude: 24.94 } });

    await startWithLocation();

    expect(getPillLabels()).toEqual([HELSINKI_PILL]);
  });

  test('a geocoder that never answers leaves a card named by its coordinates', async () => {
    phone.reverseGeocodeAsync.mockReturnValue(PENDING);

    await startWithLocation();
    await advanceTime(5000);

    expect(getPillLabels()).toEqual(['60.17°, 24.94°, current location']);
  });
});

describe('hints', () => {
  test('the hint for a denied permission opens the system settings', async () => {
    setPermission('denied');
    await renderApp({ services, settings, path: '/places' });
    await toggleLocation();

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('location that is switched off is not reported as denied', async () => {
    phone.hasServicesEnabledAsync.mockResolvedValue(false);
    await renderApp({ services, settings, path: '/places' });

    await toggleLocation();

    expect(screen.getByText('Location is switched off on this phone.')).toBeOnTheScreen();
    expect(screen.queryByText(/isn’t allowed/)).toBeNull();
  });

  test('the hint for switched-off location opens the page of that switch where one exists', async () => {
    phone.hasServicesEnabledAsync.mockResolvedValue(false);
    await startWithLocation();

    await pressButton('Open settings');

    expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('no fix in time gets a hint whose Try again works', async () => {
    phone.getCurrentPositionAsync.mockReturnValueOnce(PENDING);
    await startWithLocation();
    await advanceTime(10_000);
    expect(screen.getByText(/wasn’t found in time/)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getPillLabels()).toEqual([HELSINKI_PILL]);
  });

  test('an expired one-time permission is requested only from its hint', async () => {
    await startWithLocation();
    phone.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    await restartApp({ services });
    expect(phone.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);

    await pressButton('Allow');

    expect(getPillLabels()).toEqual([HELSINKI_PILL]);
  });
});

describe('refreshing', () => {
  test('a later grant is noticed on resume, without a prompt', async () => {
    setPermission('denied');
    await startWithLocation();

    setPermission('granted');
    await resumeApp();

    expect(getPillLabels()).toEqual([HELSINKI_PILL]);
    expect(phone.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('a revoked permission hides the card on resume', async () => {
    await startWithLocation();

    setPermission('denied');
    await resumeApp();

    expect(screen.getByText('Add a place or allow location')).toBeOnTheScreen();
  });

  test('neither a resume nor a restart reads the position within 15 minutes', async () => {
    await startWithLocation();

    await resumeApp(7 * MINUTE_MS);
    await restartApp({ services }, 7 * MINUTE_MS);

    expect(phone.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('an open app reads the position again after 15 minutes', async () => {
    await startWithLocation();

    await advanceTime(15 * MINUTE_MS);

    expect(phone.getCurrentPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('the name, country and time zone follow a journey', async () => {
    await startWithLocation();
    moveTo(MALAGA.lat, MALAGA.lon, 'Málaga', 'ES');

    const location = { ...services.location, getTimeZone: () => 'Europe/Madrid' };
    await restartApp({ services: { location } }, 15 * MINUTE_MS);

    expect(usePlacesStore.getState().currentLocation).toMatchObject({
      name: 'Málaga',
      countryCode: 'ES',
      timeZone: 'Europe/Madrid',
    });
  });

  test('the cache of the previous position is removed', async () => {
    await startWithLocation();
    await advanceTime();
    expect(await readStoredEntries('60.17,24.94')).not.toEqual([]);
    moveTo(MALAGA.lat, MALAGA.lon, 'Málaga', 'ES');

    await resumeApp(15 * MINUTE_MS);
    await advanceTime(11_000);

    expect(await readStoredEntries('60.17,24.94')).toEqual([]);
  });

  test('a new position is not adopted offline', async () => {
    await startWithLocation();
    moveTo(MALAGA.lat, MALAGA.lon, 'Málaga', 'ES');

    await restartApp({ services, scenario: 'offline' }, 15 * MINUTE_MS);

    expect(getPillLabels()).toEqual([HELSINKI_PILL]);
  });
});
