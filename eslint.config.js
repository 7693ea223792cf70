const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const devCode = { regex: '(^|/)(dev|test)/', message: 'src/ must not import dev/ or test/.' };
const concreteClients = {
  regex:
    '/services/(fmi|metNorway|openMeteo|noaa|digitraffic|syke|turkuUniversity|device|createProviderClients)',
  message: 'Only an entry point imports a concrete client. Read it from useServices().',
};
const outerLayers = {
  regex:
    '^(react|expo|axios|zustand|@)|/(app|components|hooks|localization|quickViews|screens|services|store|styles|widgets)/',
  message: 'domain/ must not import React, I/O or another layer.',
};

function restrictImports(files, patterns) {
  return { files, ignores: ['**/__tests__/**'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc reports the same errors, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  restrictImports(['src/**'], [devCode, concreteClients]),
  restrictImports(['src/domain/**'], [devCode, outerLayers]),
]);
