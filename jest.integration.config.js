// Runs the app's store in Node against the real server and PostgreSQL.
module.exports = {
  roots: ['<rootDir>/test/integration'],
  testEnvironment: 'node',
  moduleNameMapper: { '^expo-crypto$': '<rootDir>/test/integration/support/expoCrypto.js' },
  // Every test file starts the server on the same port and database.
  maxWorkers: 1,
  testTimeout: 180_000,
};
