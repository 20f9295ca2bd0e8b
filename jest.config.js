const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  'phosphor-react-native',
  'standard-navigation',
];

// Jest's sandbox resolves each global through a slow interceptor; an injected one is a local variable.
const INJECTED_GLOBALS = [
  'Array',
  'BigInt',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
];

/** Without `engine`, Babel lowers classes and other syntax that Metro keeps for Hermes. */
function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { caller }] };
}

/** Tests that render (`*.test.tsx`) run once per phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: createTransform(platform),
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    // Metro resolves these packages to their source, so the tests do too.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  // With a cold transform cache, the first route test takes about a minute.
  testTimeout: 300_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/support/sequencer.js',
  // Route tests grow a worker's heap to 2 GB. Freeing that can outlast Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: createTransform('android'),
      sandboxInjectedGlobals: INJECTED_GLOBALS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
