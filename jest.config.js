const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus/bytes',
  '@lodev09',
  '@notifee',
  'standard-navigation',
  'lucide-react-native',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'uuid',
  'whatwg-url-minimum',
  'content-disposition',
  'mediabunny/dist/modules',
];

const sharedConfig = {
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/.data/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/setUpReactNative.js'],
    testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
  };
}

module.exports = {
  // With a cold cache, a file's first test also waits for Babel to transform React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.ts'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
