const path = require('node:path');

const rootDir = path.join(__dirname, '../..');
const roots = ['<rootDir>/src', '<rootDir>/test'];
const ES_MODULE_PACKAGES = '@shopify/flash-list|d3-|internmap|p-limit|yocto-queue';

// Node's build of axios can reach a loopback server; the phone build needs a native XMLHttpRequest.
const axiosMapping = { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' };

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignorePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir,
    roots,
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: ['<rootDir>/test/setup/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/resetPhone.ts'],
    transformIgnorePatterns: [ignorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...otherPatterns],
    moduleNameMapper: {
      ...axiosMapping,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

function createNodeProject() {
  return {
    displayName: 'node',
    rootDir,
    roots,
    testMatch: ['**/*.test.ts'],
    transform: { '\\.(tsx?|m?js)$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}|expo/virtual))`],
    moduleNameMapper: axiosMapping,
  };
}

module.exports = { createNodeProject, createPhoneProject };
