const { execSync } = require('node:child_process');

function findChromiumPath() {
  try {
    return execSync('command -v chromium', { encoding: 'utf8' }).trim();
  } catch (error) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH.', { cause: error });
  }
}

const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--font-render-hinting=none',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

module.exports = { LAUNCH_OPTIONS };
