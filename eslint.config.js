const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports run down this list, never up.
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'storage', 'constants', 'domain'];

const folders = (names, message) => ({ group: names.map((name) => `@/${name}/*`), message });
const NO_DEV = folders(['dev', 'tests'], 'The product must build with dev/ and tests/ deleted.');
const NO_CLIMBING = { group: ['../*'], message: 'Import other folders through @/, so the layers can be checked.' };
const NO_FIREBASE = { regex: '^@?firebase', message: 'Firebase is reached through services/.' };
const NO_REACT = { regex: '^react$', message: 'This layer is free of React.' };
const NO_PLATFORM = { regex: '^(expo|react-native|node:)', message: 'domain/ is pure.' };
const EXTRA = {
  app: [NO_FIREBASE],
  components: [NO_FIREBASE],
  hooks: [NO_FIREBASE],
  context: [NO_FIREBASE],
  services: [NO_REACT],
  storage: [NO_REACT, NO_FIREBASE],
  constants: [NO_FIREBASE],
  domain: [NO_REACT, NO_FIREBASE, NO_PLATFORM, folders(['adapters'], 'domain/ is pure.')],
};

const restrict = (folder, patterns) => ({
  files: [`${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, NO_CLIMBING, ...patterns] }] },
});
const readonly = (names) => Object.fromEntries(names.split(' ').map((name) => [name, 'readonly']));

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'test-results/'] },
  expo,
  {
    languageOptions: { globals: readonly('__dirname Buffer') },
    // tsc checks imports; these rules parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], ignores: ['tests/**'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  ...LAYERS.map((layer, index) =>
    restrict(layer, [
      folders([...LAYERS.slice(0, index), 'functions', 'admin'], `Imports run down: ${LAYERS.join(' > ')}.`),
      ...EXTRA[layer],
    ]),
  ),
  restrict('functions', [folders([...LAYERS.slice(0, -1), 'admin'], 'Functions stand on domain/ alone.')]),
  restrict('admin', [folders(LAYERS.slice(0, -1), 'The command line stands on domain/ and functions/.')]),
  restrict('adapters', [folders(['app', 'components', 'hooks', 'context'], 'Adapters sit below React.')]),
  // Nothing on a phone may log: a record could end up in the device's log.
  { files: LAYERS.map((layer) => `${layer}/**`), rules: { 'no-console': 'error' } },
  {
    files: ['tests/**'],
    languageOptions: { globals: readonly('jest describe test it expect beforeAll beforeEach afterAll afterEach') },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
