import path from 'node:path';

// This file and the bundle in dist/ are both one level below the server's root.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');
