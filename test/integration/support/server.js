import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createApiClient } from '../../../e2e/support/api';
import { API_PORT } from '../../../e2e/support/environment';
import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const MAX_LOG_LENGTH = 5000;

/** The dev server, in a child process, on a database of its own. */
export function createServer() {
  let child = null;

  async function spawnServer(extraArguments) {
    const commonArguments = [
      '--port',
      `${API_PORT}`,
      '--database-suffix',
      'integration',
      '--no-seed',
    ];
    child = spawn(PYTHON_PATH, ['-m', 'dev', ...commonArguments, ...extraArguments], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, SECRET_KEY: randomBytes(32).toString('hex') },
    });
    let log = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        log = (log + chunk).slice(-MAX_LOG_LENGTH);
      });
    }
    await once(child, 'spawn');

    await waitUntil(() => {
      if (child.exitCode !== null) {
        throw new Error(`The server exited with code ${child.exitCode}:\n${log}`);
      }
      return createApiClient()
        .get('/health')
        .then(Boolean, () => false);
    });
  }

  async function stop() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  return {
    start: () => spawnServer(['--reset']),
    stop,
    async restartWithNewSigningKey() {
      await stop();
      await spawnServer([]);
    },
  };
}
