import type { ServerConfig } from './config';

/** The address of `path` for a browser. `PUBLIC_URL` can have a path of its own. */
export function createPublicUrl({ PUBLIC_URL }: ServerConfig, path: string): string {
  return PUBLIC_URL.replace(/\/$/, '') + path;
}
