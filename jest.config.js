export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,store,sync,rules,functions,content}/*.test.js'],
    },
  ],
};
