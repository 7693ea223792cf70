import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SchematicMap } from '../../components/SchematicMap/SchematicMap';
import { NativeWeatherMap } from './NativeWeatherMap';

/** Android's map view crashes without a Google Maps key. Apple Maps needs none. */
export function selectWeatherMap() {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? SchematicMap : NativeWeatherMap;
}
