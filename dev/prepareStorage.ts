import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_PLACE_COUNT } from '../src/domain/place';
import { clearCache } from '../src/services/query/pruneCache';
import { PLACES_STORAGE_KEY } from '../src/store/placesStore';
import { SAMPLE_PLACES } from './samplePlaces';
import type { Scenario } from './scenarios';
import { serializeStoreState } from './serializeStoreState';

const SCENARIO_STORAGE_KEY = 'kolme.dev.scenario';
const SAMPLE_PLACE_COUNTS: Partial<Record<Scenario, number>> = {
  savedPlaces: 4,
  placeLimit: MAX_PLACE_COUNT,
};

async function seedPlaces(placeCount: number): Promise<void> {
  const stored = await AsyncStorage.getItem(PLACES_STORAGE_KEY);
  if (stored && JSON.parse(stored).state.savedPlaces.length > 0) return;
  await AsyncStorage.setItem(
    PLACES_STORAGE_KEY,
    serializeStoreState({ savedPlaces: SAMPLE_PLACES.slice(0, placeCount) }),
  );
}

/** Places and settings are kept. Cached responses would hide a new scenario, so only `offline` keeps them. */
export async function prepareStorage(scenario: Scenario): Promise<void> {
  if (scenario !== 'offline' && scenario !== (await AsyncStorage.getItem(SCENARIO_STORAGE_KEY))) {
    await clearCache();
    await AsyncStorage.setItem(SCENARIO_STORAGE_KEY, scenario);
  }
  const placeCount = SAMPLE_PLACE_COUNTS[scenario];
  if (placeCount) await seedPlaces(placeCount);
}
