import AsyncStorage from '@react-native-async-storage/async-storage';

import { TEST_TIME } from '../support/testTime';

/** react-native-sortables causes both: it passes web-only dependencies, and Jest's scroll view has no native tag. */
const SORTABLE_WARNING_PATTERN = /Dependencies should only be used on the web|animatedRef is not initialized/;

const printWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!SORTABLE_WARNING_PATTERN.test(String(message))) printWarning(message, ...details);
});

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_TIME });
  await AsyncStorage.clear();
});
