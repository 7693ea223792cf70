import AsyncStorage from '@react-native-async-storage/async-storage';

import { TEST_TIME } from '../support/testTime';

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_TIME });
  await AsyncStorage.clear();
});
