import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', 1],
  ['background', 0],
] as const)('the app state %s reads the connection again %i times', (appState, expectedCount) => {
  createConnectivity().subscribe(jest.fn());
  const [[, onAppStateChange]] = jest.mocked(AppState.addEventListener).mock.calls;

  onAppStateChange(appState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCount);
});
