import { randomUUID } from 'node:crypto';
import { signInOrganiser } from '@/dev/backend/api-device';
import { getSessionEndpoint, pinSignInEndpoint } from '@/domain/api/accounts';
import { runAdmin } from '@/tests/support/run-admin';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { createOrganisation } from './accounts/organisations';

const PASSWORD = 'a password with spaces';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

async function createLogin() {
  const email = `${randomUUID()}@example.org`;
  const id = await createOrganisation(backend.context, {
    name: 'Studio',
    email,
    password: PASSWORD,
  });
  return { id, email };
}

function readRows(table: 'shopConnections' | 'cashboxes', organisationId: string) {
  return backend.database
    .selectFrom(table)
    .selectAll()
    .where('organisationId', '=', organisationId)
    .execute();
}

describe('organisation', () => {
  it('creates a login with the password from stdin', async () => {
    const options = { name: 'Kammerspiele', email: 'Kasse@Kammerspiele.example' };
    await runAdmin(backend.settings, 'organisation create', options, PASSWORD);
    const login = { email: 'kasse@kammerspiele.example', password: PASSWORD };
    await expect(signInOrganiser(backend.api, login)).resolves.toEqual(expect.any(String));
  });

  it('refuses a short password in one line that does not repeat it', async () => {
    const options = { name: 'Studio', email: 'short@example.org' };
    expect(await runAdmin(backend.settings, 'organisation create', options, 'hunter2')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'Password is invalid. Too small: expected string to have >=12 characters.\n',
    });
  });

  it('signs devices out when the login is reset', async () => {
    const { email } = await createLogin();
    const token = await signInOrganiser(backend.api, { email, password: PASSWORD });
    await runAdmin(backend.settings, 'organisation reset-login', { email }, 'another password');
    await expect(backend.api.call(getSessionEndpoint, {}, { token })).rejects.toMatchObject({
      status: 401,
    });
    await expect(
      signInOrganiser(backend.api, { email, password: 'another password' }),
    ).resolves.toBeDefined();
  });

  it("resets a manager's PIN", async () => {
    const { login, cashiers } = backend.organisation;
    const options = { email: login.email, cashier: 'mara keller' };
    await runAdmin(backend.settings, 'organisation reset-pin', options, '908172');
    const token = await signInOrganiser(backend.api, login);
    const body = { cashierId: cashiers.manager.id, pin: '908172' };
    await expect(backend.api.call(pinSignInEndpoint, { body }, { token })).resolves.toHaveProperty(
      'token',
    );
  });
});

describe('shop set', () => {
  function runShopSet(email: string, token: string, salesChannel = 'api.boxoffice') {
    const { baseUrl, organizerSlug } = backend.shop.connection;
    const options = {
      email,
      url: `${baseUrl}/api/v1/`,
      organizer: organizerSlug,
      'sales-channel': salesChannel,
    };
    return runAdmin(backend.settings, 'shop set', options, token);
  }

  it('stores an accepted token encrypted, and does not print it', async () => {
    const { id, email } = await createLogin();
    const { token } = backend.shop.connection;
    const result = await runShopSet(email, token);
    const rows = await readRows('shopConnections', id);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify([rows, result])).not.toContain(token);
  });

  it('stores nothing if the shop lacks the sales channel', async () => {
    const { id, email } = await createLogin();
    const result = await runShopSet(email, backend.shop.connection.token, 'boxoffice');
    expect(result.stderr).toContain('must be one of web, api.boxoffice');
    expect(await readRows('shopConnections', id)).toEqual([]);
  });

  it('stores the connection with a warning if the token may not list channels', async () => {
    const { id, email } = await createLogin();
    backend.shop.refuseNextRequest(/saleschannels/, 403, { detail: 'Permission denied.' });
    const result = await runShopSet(email, backend.shop.connection.token);
    expect(result.stdout).toContain('check in the shop that api.boxoffice exists');
    expect(await readRows('shopConnections', id)).toHaveLength(1);
  });

  it('stores nothing if the shop refuses the token', async () => {
    const { id, email } = await createLogin();
    const result = await runShopSet(email, 'wrong-token');
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('status 401') });
    expect(await readRows('shopConnections', id)).toEqual([]);
  });
});

describe('cashbox add', () => {
  function runCashboxAdd(
    email: string,
    { baseUrl, middlewareCashboxId, posSystemId, accessToken },
  ) {
    const options = {
      email,
      url: baseUrl,
      'cashbox-id': middlewareCashboxId,
      'pos-system-id': posSystemId,
    };
    return runAdmin(backend.settings, 'cashbox add', options, accessToken);
  }

  it('stores an accepted token encrypted, and does not print it', async () => {
    const { id, email } = await createLogin();
    const cashbox = backend.fiscal.createCashbox();
    const result = await runCashboxAdd(email, cashbox);
    const rows = await readRows('cashboxes', id);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify([rows, result])).not.toContain(cashbox.accessToken);
  });

  it('stores nothing if the middleware refuses the token', async () => {
    const { id, email } = await createLogin();
    const result = await runCashboxAdd(email, {
      ...backend.fiscal.createCashbox(),
      accessToken: 'wrong',
    });
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('401') });
    expect(await readRows('cashboxes', id)).toEqual([]);
  });
});
