module.exports = {
  displayName: 'node',
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{domain,backend,test/sync}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: { '\\.[mc]?[jt]s$': '<rootDir>/test/jest/esbuildTransform.js' },
};
