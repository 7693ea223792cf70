import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

export const SETTINGS_STORAGE_KEY = 'kolme.settings';

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: SETTINGS_STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => ({ ...DEFAULT_SETTINGS, ...(stored as Settings | undefined) }),
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
