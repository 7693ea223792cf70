import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTECODE_BYTES = 5_600_000;

function findBundle(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode.`);
  return path.join(directory, fileName);
}

function assertNoDevSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => /^\/(dev|test)\/|^\/src\/.*__tests__/.test(source));
  if (devSources.length > 0)
    throw new Error(`${bundlePath} holds development code: ${devSources.join(', ')}.`);
}

execFileSync(
  'npx',
  ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of ['ios', 'android']) {
  const bundlePath = findBundle(platform);
  assertNoDevSources(bundlePath);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes of bytecode, nothing from dev/ or test/`);
  if (platform === 'android' && size > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(
      `The Android bytecode of ${size} bytes exceeds the budget of ${MAX_ANDROID_BYTECODE_BYTES}.`,
    );
  }
}
