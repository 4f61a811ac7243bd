module.exports = {
  preset: 'jest-expo',
  setupFiles: ['./jest.setup.js'],
  testMatch: ['<rootDir>/**/*.test.js'],
  // The first test in a file pays for compiling React Native's modules.
  testTimeout: 60_000,
  moduleNameMapper: { '^axios$': require.resolve('axios') },
};
