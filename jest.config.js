const preset = require('@react-native/jest-preset/jest-preset');

const app = [
  'test/native/*.test.tsx',
  '{navigation,screens,components,hooks,contexts,services,theme,i18n,utils}/**/*.test.{ts,tsx}',
];

const asPlatform = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  testMatch: testMatch.map(pattern => `<rootDir>/${pattern}`),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/native/mocks.js',
  ],
  transform: { '\\.mjs$': 'babel-jest', '\\.css$': '<rootDir>/test/native/compile-styles.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|@notifee|d3-|internmap))',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  // What renders runs as both platforms. Plain logic runs once.
  projects: [
    asPlatform('ios', app),
    asPlatform(
      'android',
      app.map(pattern => pattern.replace('{ts,tsx}', 'tsx')),
    ),
  ],
};
