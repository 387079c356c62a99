import { cpSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './project-paths';

/** Copies CanvasKit to where the browser preview loads it from. */
export function copyCanvasKit(): void {
  cpSync(
    path.join(ROOT_DIRECTORY, 'node_modules', 'canvaskit-wasm', 'bin', 'full'),
    path.join(ROOT_DIRECTORY, 'dev', 'public', 'canvaskit'),
    { recursive: true },
  );
}
