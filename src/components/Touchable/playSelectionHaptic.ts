import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // A phone without a haptic engine rejects, which the user need not know.
  selectionAsync().catch(() => undefined);
}
