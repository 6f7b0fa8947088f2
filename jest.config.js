const shared = {
  roots: ['<rootDir>/tests'],
  moduleNameMapper: {
    '^@/adapters/server-clock$': '<rootDir>/dev/adapters/server-clock',
    '^@/(.*)$': '<rootDir>/$1',
  },
};

// These ship as ES modules or as untranspiled source.
const MODULES = 'supercluster|kdbush';
const NATIVE =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom';

const onNode = (displayName, folder) => ({
  ...shared,
  displayName,
  testMatch: [`<rootDir>/tests/${folder}/**/*.test.ts`],
  transform: {
    '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022', transform: { useDefineForClassFields: false } } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${MODULES}))`],
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/tests/phone/support/resolver.js',
  setupFiles: ['<rootDir>/tests/phone/support/native-modules.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${NATIVE}|${MODULES}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  // Failures are repeated at the end, clear of what the emulators print.
  reporters: [['default', { summaryThreshold: 1 }]],
  projects: [
    onNode('node', 'unit'),
    onPhone('ios'),
    onPhone('android'),
    onNode('rules', 'rules'),
    onNode('backend', 'backend'),
  ],
};
