import path from 'node:path';

// This file and the bundle in dist/ are both one level below the server's root.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');

/** The extension is `.ts` in the sources and `.js` in dist/. */
export function getThreadModulePath(name: string): string {
  return path.join(__dirname, 'threads', name + path.extname(__filename));
}
