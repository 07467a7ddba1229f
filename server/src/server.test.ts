import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { createTemporaryDatabase, dropDatabase } from '@/dev/backend/databases';
import { PROJECT_ROOT } from '@/dev/backend/project-root';
import { startServerProcess } from '@/dev/backend/server-process';
import { readConfig } from './config';
import { buildApp } from './http/app';
import { createLogger } from './logger';
import { startServer } from './server';

const logLines = [];
let settings;
let servers;

function post(path, body) {
  const headers = { 'content-type': 'application/json' };
  return fetch(servers[0].url + path, { method: 'POST', headers, body });
}

async function getFailure(responsePromise) {
  const response = await responsePromise;
  return [response.status, (await response.json()).code];
}

function runMain(overrides) {
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', 'server/src/main.ts'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...settings, ...overrides },
    encoding: 'utf8',
  });
}

beforeAll(async () => {
  settings = {
    DATABASE_URL: await createTemporaryDatabase(),
    SECRET_KEY: 'ab'.repeat(32),
    PUBLIC_URL: 'https://foyer.example',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'receipts@foyer.example',
    PORT: '0',
    DATABASE_POOL_SIZE: '3',
    LOG_LEVEL: 'error',
  };
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  servers = await Promise.all([1, 2, 3].map(() => startServer(readConfig(settings), { logger })));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await dropDatabase(settings.DATABASE_URL);
});

describe('start-up', () => {
  it('makes every instance ready when three migrate an empty database at once', async () => {
    const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/ready`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it('creates no organisation', async () => {
    expect(
      await servers[0].context.database.selectFrom('organisations').select('id').execute(),
    ).toEqual([]);
  });

  it('names a missing setting and what to do', () => {
    expect(() => readConfig({ ...settings, SECRET_KEY: '' })).toThrow(
      'SECRET_KEY is missing: set it to the output of `openssl rand -hex 32`.',
    );
  });

  it('ends with one line and no password when the database is unreachable', async () => {
    const address = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;

    const { status, stderr } = runMain({
      DATABASE_URL: `postgres://foyer:secret@${address}/foyer`,
    });

    expect([status, stderr]).toEqual([
      1,
      `Cannot connect to PostgreSQL at postgres://${address}/foyer (connect ECONNREFUSED ${address}): start the server, or correct DATABASE_URL and the PG* variables.\n`,
    ]);
  });

  it('refuses a route that declares no access', async () => {
    const feature = { streamRoutes: (app) => app.get('/undeclared', () => 'text') };

    await expect(buildApp(servers[0].context, [feature])).rejects.toThrow('config.access');
  });
});

describe('shutdown', () => {
  it('answers a running request and then closes its keep-alive connection', async () => {
    const server = await startServer(readConfig(settings));
    const socket = connect(new URL(server.url).port, '127.0.0.1').setEncoding('utf8');
    socket.write(
      'POST /auth/login HTTP/1.1\r\nHost: foyer\r\nExpect: 100-continue\r\n' +
        'Content-Type: application/json\r\nContent-Length: 2\r\n\r\n',
    );
    await once(socket, 'data');

    const stopping = server.stop();
    await sleep(200);
    socket.write('{}');

    const [response] = await Promise.all([text(socket), stopping]);
    expect(response).toMatch(/^HTTP\/1.1 400/);
  }, 30_000);

  it('exits with 0 on SIGTERM', async () => {
    const serverProcess = await startServerProcess(settings);

    expect(await serverProcess.stop()).toBe(0);
  });
});

describe('requests', () => {
  it('returns 400 for malformed JSON', async () => {
    expect(await getFailure(post('/auth/login', '{"email":'))).toEqual([400, 'invalid_request']);
  });

  it('returns 400 for a body that breaks its schema', async () => {
    expect(await getFailure(post('/auth/login', '{"email":5}'))).toEqual([400, 'invalid_request']);
  });

  it('returns 413 for a body over 1 MB', async () => {
    const body = JSON.stringify({ email: 'x'.repeat(1024 * 1024) });

    expect(await getFailure(post('/auth/login', body))).toEqual([413, 'request_too_large']);
  });

  it('returns 404 for an unknown path', async () => {
    expect(await getFailure(post('/unknown', '{}'))).toEqual([404, 'not_found']);
  });

  it('sends security headers', async () => {
    const { headers } = await fetch(`${servers[0].url}/health`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  it('logs the route, but neither the query nor the token', async () => {
    await fetch(`${servers[0].url}/orders?q=Strauss`, {
      headers: { authorization: 'Bearer abc123' },
    });

    expect(logLines.join('')).toContain('"route":"/orders"');
    expect(logLines.join('')).not.toMatch(/Strauss|abc123/);
  });

  it('serves an OpenAPI document generated from the schemas', async () => {
    const { paths } = await (await fetch(`${servers[0].url}/openapi.json`)).json();

    expect(paths['/auth/pin'].post.requestBody.content['application/json'].schema.required).toEqual(
      ['cashierId', 'pin'],
    );
  });
});

describe('advisory locks', () => {
  it.each([0, 1])('refuses a held lock to instance %i', async (instanceIndex) => {
    const tryWithLock = (index, work) =>
      servers[index].context.advisoryLocks.tryWithLock('key', work);

    const { value } = await tryWithLock(0, () => tryWithLock(instanceIndex, async () => 'ran'));

    expect(value).toEqual({ isAcquired: false });
  });
});
