import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { PYTHON_PATH, SERVER_DIRECTORY } from './project-paths';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///salpat_dev';

const STARTUP_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export interface ApiProcessOptions {
  port: number;
  databaseUrl: string;
  seed: boolean;
  stdio: 'inherit' | 'pipe';
  env?: Record<string, string>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the development API, which creates, migrates and optionally seeds its database. */
export function spawnApi(options: ApiProcessOptions): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv is missing. Run `npm run install:server`, then try again.');
  }
  const seedArguments = options.seed ? [] : ['--no-seed'];
  return spawn(PYTHON_PATH, ['-m', 'dev', '--port', String(options.port), ...seedArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...options.env, DATABASE_URL: options.databaseUrl },
    stdio: ['ignore', options.stdio, options.stdio],
  });
}

export function isRunning(childProcess: ChildProcess): boolean {
  return childProcess.exitCode === null && childProcess.signalCode === null;
}

/** Resolves with false when the process exits, or the timeout passes, before it answers. */
export async function waitUntilHealthy(api: ChildProcess, apiUrl: string): Promise<boolean> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(api) && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

export async function stopProcess(childProcess: ChildProcess): Promise<void> {
  if (!isRunning(childProcess)) return;
  childProcess.kill('SIGTERM');
  await once(childProcess, 'exit');
}
