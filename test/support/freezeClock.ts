import { TEST_TIME } from './testTime';

/** Fixes `Date.now()` and leaves the timers real, which a loopback server needs. */
export function freezeClock(time = TEST_TIME) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}
