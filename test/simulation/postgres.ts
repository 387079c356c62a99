/** Needs PostgreSQL's client programs on the PATH. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/project-paths';
import type { RealServer } from '../real-server';

const runProgram = promisify(execFile);
const MAX_OUTPUT_BYTES = 1024 ** 3;

export async function queryRows<Row>({ databaseUrl }: RealServer, query: string): Promise<Row[]> {
  const command = `SELECT coalesce(json_agg(result), '[]') FROM (${query}) result`;
  const options = { maxBuffer: MAX_OUTPUT_BYTES };
  const { stdout } = await runProgram('psql', ['-XAt', '-c', command, databaseUrl], options);
  return JSON.parse(stdout) as Row[];
}

/**
 * Takes a backup, runs `runLostWork`, and restores the backup as docs/deployment.md says.
 * With `getNow`, the recovery command runs at that time in place of the system's.
 */
export async function rollBackDatabase(
  server: RealServer,
  runLostWork: () => Promise<void>,
  getNow?: () => Date,
): Promise<void> {
  const { databaseUrl } = server;
  const directory = await mkdtemp(path.join(tmpdir(), 'salpat-backup-'));
  const dumpPath = path.join(directory, 'salpat.dump');
  try {
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
    await runLostWork();
    await server.restart(async () => {
      const restoreOptions = ['--clean', '--if-exists', '--single-transaction'];
      await runProgram('pg_restore', [...restoreOptions, `--dbname=${databaseUrl}`, dumpPath]);
      const command = getNow ? ['dev.recovery', getNow().toISOString()] : ['salpat.sync.recovery'];
      await runProgram(PYTHON_PATH, ['-m', ...command], {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl },
      });
    });
  } finally {
    await rm(directory, { recursive: true });
  }
}
