module.exports = {
  testTimeout: 60000,
  projects: ['<rootDir>/test/jest/node.config.js'],
};
