import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '@/dev/backend/project-root';

export interface ServedPreview {
  url: string;
  stop(): Promise<void>;
}

async function serveExport(): Promise<ServedPreview> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'foyer-preview-'));
  await promisify(execFile)(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      outputDirectory,
      'dev/preview',
    ],
    { cwd: PROJECT_ROOT, env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' } },
  );
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

/** Exports the preview's web build and serves it, unless `runningUrl` names a running preview. */
export async function servePreview(
  runningUrl = process.env.FOYER_PREVIEW_URL,
): Promise<ServedPreview> {
  return runningUrl ? { url: runningUrl, stop: async () => undefined } : serveExport();
}
