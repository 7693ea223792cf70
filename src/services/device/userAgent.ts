import Constants from 'expo-constants';

/** MET Norway's terms require the app's name and a real contact. */
export function getUserAgent(): string {
  const config = Constants.expoConfig;
  const contact =
    process.env.EXPO_PUBLIC_PROVIDER_CONTACT || config?.ios?.bundleIdentifier || config?.android?.package;
  return `Kolme/${config?.version} ${contact}`;
}
