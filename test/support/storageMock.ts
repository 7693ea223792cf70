import AsyncStorage from '@react-native-async-storage/async-storage';

/** Makes `method` of the AsyncStorage mock run `implementation` for keys with `keyPrefix`. Returns the function that restores it. */
export function overrideStorage(
  method: 'getItem' | 'setItem',
  keyPrefix: string,
  implementation = (): Promise<never> => Promise.reject(new Error(`AsyncStorage.${method} failed.`)),
) {
  const mock = jest.mocked(AsyncStorage[method]);
  const original = mock.getMockImplementation();
  const restore = () => void mock.mockImplementation(original);
  mock.mockImplementation((key, ...rest) =>
    key.startsWith(keyPrefix) ? implementation() : original(key, ...rest),
  );
  restoreFunctions.push(restore);
  return restore;
}

const restoreFunctions: (() => void)[] = [];

afterEach(() =>
  restoreFunctions
    .splice(0)
    .reverse()
    .forEach((restore) => restore()),
);

/** The stored `[key, value]` pairs whose key contains `keyPart`. */
export async function readStoredEntries(keyPart = '') {
  const keys = await AsyncStorage.getAllKeys();
  return AsyncStorage.multiGet(keys.filter((key) => key.includes(keyPart)));
}
