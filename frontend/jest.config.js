// Packages that publish ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'jest-expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'three/examples',
];

// Compiled output needs none of Babel's plugins, and esbuild converts it in a fraction of the time.
const COMPILED_PACKAGE_FILES = '/node_modules/.+/(lib/(module|commonjs)|dist)/.+\\.js$';

// Babel would otherwise transform its own plugins while it loads them.
const BABEL_PLUGIN_FILES =
  '/node_modules/(@react-native/(babel-plugin-)?codegen|react-native-worklets/plugin)/';

// These tests import neither React Native nor Expo, so they need no platform preset.
const PLATFORM_FREE_TESTS =
  '/__tests__/(appConfig|(domain|documents|utils|scene/(camera|figures|lighting|materials|picking|runtime))/.*)\\.test\\.ts$';

// The tests of code that branches on the platform. Every other one runs under the iOS preset only.
const ANDROID_TESTS = ['CabinView', 'deviceImagePicker', 'WizardScreen'];

const COMMON_OPTIONS = {
  rootDir: __dirname,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/__tests__/support/mockLogger.ts'],
  // A global is slow to look up in Jest's sandbox, and the geometry code uses this one in its inner loops.
  sandboxInjectedGlobals: ['Math'],
  clearMocks: true,
};

function createPlatformProject(platform, testNames) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testNames.map((name) => `<rootDir>/__tests__/**/${name}.test.ts?(x)`),
    testPathIgnorePatterns: [PLATFORM_FREE_TESTS],
    transform: {
      [COMPILED_PACKAGE_FILES]: '<rootDir>/__tests__/support/esbuildTransformer.js',
      // The preset's own transform, with the engine and the React Compiler that Metro compiles for.
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true },
        },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      BABEL_PLUGIN_FILES,
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  projects: [
    { ...COMMON_OPTIONS, displayName: 'core', testRegex: PLATFORM_FREE_TESTS },
    createPlatformProject('ios', ['*']),
    createPlatformProject('android', ANDROID_TESTS),
  ],
  maxWorkers: '100%',
  // React Native loads its components lazily, so with an empty cache a file's first test also transpiles them.
  testTimeout: 90_000,
};
