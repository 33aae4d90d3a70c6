module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/release/*.check.js'],
  transform: {},
};
