import { type ChildProcess, execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';

import {
  DATABASE_URL,
  findFreePort,
  spawnApi,
  stopProcess,
  waitUntilHealthy,
} from '../scripts/api-process';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../scripts/project-paths';

export interface RealServer {
  /** `http://127.0.0.1:<port>` */
  url: string;
  databaseUrl: string;
  /** Kills the server, and starts it again on the same port and database. */
  restart(runWhileStopped: () => Promise<void>): Promise<void>;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

interface RealServerOptions {
  /** Adds the example office and its test logins. */
  seed?: boolean;
  env?: Record<string, string>;
}

const DROP_DATABASE_PROGRAM = `
import sys
from dev.databases import drop_database
drop_database(sys.argv[1])
`;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function dropDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)(PYTHON_PATH, ['-c', DROP_DATABASE_PROGRAM, databaseUrl], {
    cwd: SERVER_DIRECTORY,
  });
}

/** Starts the API on a free port, with a temporary database on the server of `DATABASE_URL`. */
export async function startRealServer(options: RealServerOptions = {}): Promise<RealServer> {
  const databaseName = `salpat_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  let api: ChildProcess;
  const killApi = (): boolean => api.kill();

  async function stop(): Promise<void> {
    process.off('exit', killApi);
    await stopProcess(api);
    await dropDatabase(databaseUrl);
  }

  async function startApi(): Promise<void> {
    api = spawnApi({ seed: false, ...options, port, databaseUrl, stdio: 'pipe' });
    let output = '';
    const appendOutput = (chunk: Buffer): void => {
      output = (output + chunk.toString()).slice(-4000);
    };
    api.stdout?.on('data', appendOutput);
    api.stderr?.on('data', appendOutput);
    if (await waitUntilHealthy(api, url)) return;
    // The start-up output explains more than a failure to drop a database that was never created.
    await stop().catch(() => undefined);
    throw new Error(`The API did not start on port ${port}:\n${output}`);
  }

  async function restart(runWhileStopped: () => Promise<void>): Promise<void> {
    api.kill('SIGKILL');
    await once(api, 'exit');
    try {
      await runWhileStopped();
    } finally {
      await startApi();
    }
  }

  process.once('exit', killApi);
  await startApi();
  return { url, databaseUrl, restart, stop };
}
