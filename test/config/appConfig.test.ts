import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import easConfig from '../../eas.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

interface ManifestElement {
  $: Record<string, string>;
}

async function evaluateConfig(type: 'public' | 'introspect', environment: Record<string, string>) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
    },
  );
  return JSON.parse(stdout);
}

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function introspectConfig(environment: Record<string, string>) {
  const config = await evaluateConfig('introspect', environment);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  };
}

type IntrospectedConfig = Awaited<ReturnType<typeof introspectConfig>>;

function getIdentifiers({ config, infoPlist, entitlements }: IntrospectedConfig): string[] {
  return [
    config.android.package,
    ...infoPlist.CFBundleURLTypes.flatMap(
      (urlType: { CFBundleURLSchemes: string[] }) => urlType.CFBundleURLSchemes,
    ),
    ...entitlements['com.apple.security.application-groups'],
  ];
}

let production: IntrospectedConfig;
let development: IntrospectedConfig;

beforeAll(async () => {
  [production, development] = await Promise.all([
    introspectConfig({
      ...easConfig.build.production.env,
      EXPO_PUBLIC_PROVIDER_CONTACT: 'contact@example.com',
    }),
    introspectConfig(easConfig.build.development.env),
  ]);
});

test('the production profile refuses to build without the provider contact', async () => {
  await expect(
    introspectConfig({ ...easConfig.build.production.env, EXPO_PUBLIC_PROVIDER_CONTACT: '' }),
  ).rejects.toThrow('EXPO_PUBLIC_PROVIDER_CONTACT must be set');
});

test('EAS CLI can read the production config before it has loaded the provider contact', async () => {
  const environment = { ...easConfig.build.production.env, EXPO_PUBLIC_PROVIDER_CONTACT: '' };

  expect(await evaluateConfig('public', environment)).toMatchObject({ slug: 'kolme' });
});

test('the two variants share no identifier, URL scheme or app group', () => {
  const productionIdentifiers = getIdentifiers(production);

  expect(getIdentifiers(development).filter((id) => productionIdentifiers.includes(id))).toEqual([]);
});

test('the only iOS entitlement is the widgets’ app group', () => {
  expect(production.entitlements).toEqual({
    'com.apple.security.application-groups': ['group.app.kolme.weather'],
  });
});

test('iOS asks only for approximate location while the app is in use', () => {
  const locationKeys = Object.keys(production.infoPlist).filter((key) => /^NS(Location|Motion)/.test(key));

  expect(locationKeys.sort()).toEqual([
    'NSLocationDefaultAccuracyReduced',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('the iOS background modes are those of the widget refresh', () => {
  expect([...production.infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
});

test('the location prompt has a Finnish text', () => {
  const finnishStrings = JSON.parse(
    readFileSync(path.join(PROJECT_DIRECTORY, production.config.locales.fi), 'utf8'),
  );

  expect(finnishStrings.ios.NSLocationWhenInUseUsageDescription).toMatch(/sijaintiasi/);
});

test('the Android manifest requests only permissions that the app uses', () => {
  const permissions = production.manifest['uses-permission']
    .filter(({ $ }: ManifestElement) => $['tools:node'] !== 'remove')
    .map(({ $ }: ManifestElement) => $['android:name']?.replace('android.permission.', ''));

  expect(permissions.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
});

test('Android cloud backup is off', () => {
  expect(production.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android declares both widgets', () => {
  const receivers = production.manifest.application[0].receiver.map(
    ({ $ }: ManifestElement) => $['android:name'],
  );

  expect(receivers).toEqual(['.WeatherNowProvider', '.WeatherHoursProvider']);
});

test('iOS declares the widget extension', () => {
  expect(production.config.extra.eas.build.experimental.ios.appExtensions).toMatchObject([
    { bundleIdentifier: 'app.kolme.weather.widgets' },
  ]);
});
