// These ship source or ES modules, which Jest must transform as Metro would.
const UNBUILT = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{phone,screens}/*.test.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/nativeModules.js'],
});

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,store,sync,rules,functions,content,phone/build}/*.test.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
