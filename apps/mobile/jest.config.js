const preset = require('jest-expo/jest-preset');

// Date tests assume the time zone of the app's users.
process.env.TZ = 'Asia/Ho_Chi_Minh';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/../../packages/design'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  // lucide-react-native ships .mjs files.
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|lucide-react-native|standard-navigation|yaml))',
  ],
};
