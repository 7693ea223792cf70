import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '../domain/time';

function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The current time, rounded down to `stepMs`, a whole number of minutes. Renders again when it changes. */
export function useNow(stepMs = MINUTE_MS): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / stepMs) * stepMs);
}
