import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import { copyCanvasKit } from '../../scripts/copy-canvaskit';
import { EXPO_CLI_PATH, EXPO_ENV, ROOT_DIRECTORY } from '../../scripts/project-paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');
const FINGERPRINT_PATH = path.join(OUTPUT_DIRECTORY, 'source-fingerprint');
const SOURCE_DIRECTORIES = ['app', 'assets', 'dev', 'modules', 'src'];
const NON_SOURCE_PATTERN = /\.test\.tsx?$|[\\/](dist|public|\.expo|node_modules)[\\/]/;

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

function isFile(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}

function getSourceFingerprint(): string {
  const hash = createHash('sha256');
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map(
      (entry) => path.join(directory, entry),
    ),
  ).filter((sourcePath) => !NON_SOURCE_PATTERN.test(sourcePath));
  for (const sourcePath of ['package-lock.json', 'app.config.js', ...sourcePaths.sort()]) {
    const absolutePath = path.join(ROOT_DIRECTORY, sourcePath);
    if (isFile(absolutePath)) hash.update(sourcePath).update(readFileSync(absolutePath));
  }
  return hash.digest('hex');
}

/** Exports the preview unless its sources are unchanged, or `REUSE_BUILD=1` keeps the last one. */
export async function exportWebBuild(): Promise<void> {
  const fingerprint = getSourceFingerprint();
  if (existsSync(FINGERPRINT_PATH)) {
    const isCurrent = readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint;
    if (isCurrent || process.env.REUSE_BUILD === '1') return;
  }
  copyCanvasKit();
  const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  await promisify(execFile)(EXPO_CLI_PATH, ['export', ...exportOptions, 'dev'], {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENV,
    maxBuffer: Infinity,
  });
  await writeFile(FINGERPRINT_PATH, fingerprint);
}

/** Serves the export on a free loopback port, with `index.html` for every route. */
export async function serveWebBuild(): Promise<Server> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const requestedPath = path.join(OUTPUT_DIRECTORY, path.normalize(decodeURIComponent(pathname)));
    const filePath = isFile(requestedPath)
      ? requestedPath
      : path.join(OUTPUT_DIRECTORY, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
