const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@formatjs',
  '@sentry',
  '@shopify/flash-list',
  'sonner-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>', '<rootDir>/../../packages/ui'],
    // Vitest runs the UI kit's .test.ts files.
    testMatch: ['**/*.test.tsx', '<rootDir>/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also compiles and loads the app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
};
