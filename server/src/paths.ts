import path from 'node:path';

// This file and the bundle in dist/ are both one level below the server's root.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');

// The extension is `.ts` in the sources and `.js` in dist/.
export const PDF_WORKER_PATH = path.join(__dirname, `pdf-worker${path.extname(__filename)}`);
