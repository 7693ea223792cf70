import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '../../domain/coordinates';
import type { LocationAccess } from '../../domain/currentLocation';
import { HOUR_MS, resolveDeviceTimeZone } from '../../domain/time';
import type { LocationService } from '../interfaces/LocationService';

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

async function readAccess(
  readPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  // iOS reports the permission as denied while location is switched off, so the switch is read first.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  return (await readPermission()).status;
}

export function createLocationService(): LocationService {
  return {
    getAccess: () => readAccess(Location.getForegroundPermissionsAsync),
    requestAccess: () => readAccess(Location.requestForegroundPermissionsAsync),
    getPosition: async () =>
      getCoordinates(
        await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          // By default Android would open a system dialog during an automatic refresh.
          mayShowUserSettingsDialog: false,
        }),
      ),
    getLastKnownPosition: async () => {
      const location = await Location.getLastKnownPositionAsync({ maxAge: HOUR_MS });
      return location && getCoordinates(location);
    },
    lookUpAddress: async ({ lat, lon }) => {
      const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lon });
      if (!address) return null;
      return {
        // `address.name` is a street address on land, so it is never used.
        name: address.city ?? address.district ?? address.subregion ?? address.region ?? '',
        countryCode: address.isoCountryCode?.toUpperCase() ?? '',
        countryName: address.country ?? '',
        adminArea: address.region ?? '',
      };
    },
    getTimeZone: () => resolveDeviceTimeZone(getCalendars()[0]?.timeZone),
    // iOS has no public link to its location switch.
    openSettings: (access) =>
      access === 'off' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
