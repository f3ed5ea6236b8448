// A zone far from Europe/Vienna exposes any dependency on the device's time zone.
process.env.TZ = 'America/Los_Angeles';

/** These suites render nothing, so they run once instead of once per platform. */
const NODE_TEST_DIRECTORIES = ['<rootDir>/test/locales', '<rootDir>/test/native'];

const phoneProjects = ['ios', 'android'].map((platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
  moduleNameMapper: {
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFilesAfterEnv: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@reduxjs|immer|react-redux))',
    '/node_modules/@react-native/babel-preset/',
  ],
}));

module.exports = {
  testTimeout: 120_000,
  projects: [...phoneProjects, { displayName: 'Node', roots: NODE_TEST_DIRECTORIES }],
};
