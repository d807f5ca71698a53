// Date expectations in the tests are written in this time zone.
process.env.TZ = 'America/Los_Angeles';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    transform: {
      // The preset's transform plus React Compiler, so that tests run the code that ships.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a cold run includes the Babel transform of every screen.
  testTimeout: 120_000,
};
