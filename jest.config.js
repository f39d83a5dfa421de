const path = require('node:path');

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: preset.transform,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      // Jest has no XMLHttpRequest, so axios uses its Node adapter to reach the fake HTTP server.
      '^axios$': require.resolve('axios'),
      // The compiled entry point has no worklets, and logs errors without them.
      '^react-native-gesture-handler/ReanimatedSwipeable$': path.join(
        __dirname,
        'node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/exportSampleBundles.js',
  testTimeout: 60_000,
  // Each file that launches the app adds hundreds of megabytes, and a large worker exits too slowly for Jest.
  workerIdleMemoryLimit: '500MB',
};
