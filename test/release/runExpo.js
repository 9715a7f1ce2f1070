const { execFileSync } = require('node:child_process');

const RELEASE_API_URL = 'https://sunporch.example.com';

function runExpo(cliArguments, { apiUrl = RELEASE_API_URL } = {}) {
  return execFileSync('node_modules/.bin/expo', cliArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

module.exports = { RELEASE_API_URL, runExpo };
