import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { DATABASE_URL, spawnApi, stopProcess, waitUntilHealthy } from './api-process';
import { copyCanvasKit } from './copy-canvaskit';
import { EXPO_CLI_PATH, EXPO_ENV, ROOT_DIRECTORY } from './project-paths';

const API_PORT = Number(process.env.API_PORT ?? 8000);
const API_URL = `http://127.0.0.1:${API_PORT}`;

function spawnExpo(): ChildProcess {
  copyCanvasKit();
  const expoArguments = ['start', 'dev', '--dev-client', '--scheme', 'salpat', '--localhost'];
  return spawn(EXPO_CLI_PATH, [...expoArguments, ...process.argv.slice(2)], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENV, EXPO_PUBLIC_DEV_API_URL: API_URL },
    stdio: 'inherit',
  });
}

/** Runs the API and Expo until either exits or a signal arrives. Returns the exit code. */
async function runDevServers(): Promise<number> {
  const api = spawnApi({ port: API_PORT, databaseUrl: DATABASE_URL, seed: true, stdio: 'inherit' });
  const children = [api];
  const stopChildren = (): Promise<unknown> => Promise.all(children.map(stopProcess));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopChildren());
  }

  // When the API cannot start, it has already printed what to do.
  const isHealthy = await waitUntilHealthy(api, API_URL);
  if (isHealthy) {
    console.log(`API: ${API_URL}. For a phone on USB: adb reverse tcp:${API_PORT} tcp:${API_PORT}`);
    children.push(spawnExpo());
    await Promise.race(children.map((child) => once(child, 'exit')));
  }
  await stopChildren();
  return isHealthy ? Math.max(...children.map((child) => child.exitCode ?? 0)) : 1;
}

runDevServers().then(
  (exitCode) => process.exit(exitCode),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
