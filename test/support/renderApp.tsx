import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createFakeServices } from '../../dev/createFakeServices';
import type { Scenario } from '../../dev/scenarios';
import { serializeStoreState } from '../../dev/serializeStoreState';
import type { Place } from '../../src/domain/place';
import type { Settings } from '../../src/domain/settings';
import { nativeComponents } from '../../src/services/device/nativeComponents';
import type { Services } from '../../src/services/Services';
import { ServicesContext } from '../../src/services/ServicesContext';
import { PLACES_STORAGE_KEY } from '../../src/store/placesStore';
import { SETTINGS_STORAGE_KEY } from '../../src/store/settingsStore';

/** Longer than the latency of any fake outside the `slowSource` scenario. */
const SETTLE_MS = 400;

interface RenderAppOptions {
  path?: string;
  scenario?: Scenario;
  /** Stored before the start. Omit them to keep what is stored. */
  places?: Place[];
  settings?: Partial<Settings>;
  /** Replace single fakes. */
  services?: Partial<Services>;
}

export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app through its routes with the phone's components, and waits for the fakes to answer. */
export async function renderApp({
  path = '/',
  scenario = 'default',
  places,
  settings,
  services: overrides,
}: RenderAppOptions = {}) {
  if (places) await AsyncStorage.setItem(PLACES_STORAGE_KEY, serializeStoreState({ savedPlaces: places }));
  if (settings) await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, serializeStoreState(settings));
  const services = { ...createFakeServices(scenario, nativeComponents), ...overrides };
  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  const router = await renderRouter('./src/app', { wrapper: Wrapper, initialUrl: path });
  await advanceTime(0);
  await advanceTime();
  await advanceTime();
  return { services, getPathname: router.getPathname };
}

/** Closes the app and starts it again from storage, `elapsedMs` later. */
export async function restartApp(options: RenderAppOptions = {}, elapsedMs = 0) {
  await advanceTime();
  await screen.unmount();
  jest.setSystemTime(Date.now() + elapsedMs);
  return renderApp(options);
}
