module.exports = {
  displayName: 'node',
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{domain,backend,test/sync,test/catalogue}/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // Some dependencies ship only ES modules, which Jest cannot load as they are.
  transformIgnorePatterns: [],
  transform: { '\\.[mc]?[jt]s$': '<rootDir>/test/jest/esbuildTransform.js' },
};
