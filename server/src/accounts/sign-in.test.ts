import { randomUUID } from 'node:crypto';
import { type ApiDevice, signInOrganiser } from '@/dev/backend/api-device';
import { startServerProcess } from '@/dev/backend/server-process';
import {
  createFirstManagerEndpoint,
  getSessionEndpoint,
  loginEndpoint,
  logoutEndpoint,
  pinSignInEndpoint,
} from '@/domain/api/accounts';
import {
  bindRegisterEndpoint,
  createCashierEndpoint,
  listRegistersEndpoint,
  updateCashierEndpoint,
} from '@/domain/api/administration';
import { createHttpApi } from '@/services/api/http-api';
import { countStatuses } from '@/tests/support/count-statuses';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { createOrganisation, findOrganisationByEmail, resetLogin } from './organisations';

let backend: TestBackend;
let device: ApiDevice;

beforeAll(async () => {
  backend = await startTestBackend();
  device = await backend.organisation.signInDevice();
});
afterAll(() => backend.stop());

async function createLogin() {
  const login = { email: `${randomUUID()}@example.org`, password: 'correct password' };
  await createOrganisation(backend.context, { name: 'Studio', ...login });
  return login;
}

function sendLogin(login, api = backend.api) {
  return api.call(loginEndpoint, {
    body: { installationId: randomUUID(), deviceName: 'iPad', ...login },
  });
}

async function createCashier() {
  const body = { id: randomUUID(), name: randomUUID(), pin: '246810', rights: [] };
  return (await device.call(createCashierEndpoint, { body })).id;
}

function sendPin(cashierId, pin) {
  return device.call(pinSignInEndpoint, { body: { cashierId, pin } });
}

function sendWrongPins(cashierId, attemptCount) {
  return countStatuses(Array.from({ length: attemptCount }, () => sendPin(cashierId, '0000')));
}

describe('organiser login', () => {
  it('accepts the e-mail address in capitals and with spaces around it', async () => {
    const login = await createLogin();
    const { session } = await sendLogin({ ...login, email: ` ${login.email.toUpperCase()} ` });
    expect(session.organisation.name).toBe('Studio');
  });

  it.each([{ password: 'wrong password' }, { email: 'nobody@example.org' }])(
    'returns wrong_login for %p',
    async (changes) => {
      const result = sendLogin({ ...(await createLogin()), ...changes });
      await expect(result).rejects.toMatchObject({ status: 401, code: 'wrong_login' });
    },
  );

  it('verifies only 10 of 16 parallel failures that are spread over two instances', async () => {
    const login = { ...(await createLogin()), password: 'wrong password' };
    const secondServer = await startServerProcess(backend.settings);
    const apis = [backend.api, createHttpApi(secondServer.url)];

    const attempts = Array.from({ length: 16 }, (_, index) => sendLogin(login, apis[index % 2]));
    const statusCounts = await countStatuses(attempts);
    await secondServer.stop();

    expect(statusCounts).toEqual({ 401: 10, 429: 6 });
  });

  it('refuses the correct password too while the limit is reached', async () => {
    const login = await createLogin();
    await countStatuses(Array.from({ length: 10 }, () => sendLogin({ ...login, password: 'x' })));
    await expect(sendLogin(login)).rejects.toMatchObject({
      code: 'too_many_logins',
      details: { minuteCount: 15 },
    });
  });

  it('lifts the limit when the provider resets the login', async () => {
    const login = await createLogin();
    const organisation = await findOrganisationByEmail(backend.database, login.email);
    await countStatuses(Array.from({ length: 10 }, () => sendLogin({ ...login, password: 'x' })));

    await resetLogin(backend.context, organisation!.id, login);

    await expect(sendLogin(login)).resolves.toHaveProperty('token');
  });

  it('stores no token in plain text', async () => {
    const { rows } = await backend.context.pool.query(
      `select encode(token_hash, 'escape') from devices
       union all select encode(token_hash, 'escape') from cashier_sessions`,
    );
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${device.token}|${device.deviceToken}`));
  });
});

describe('a device that has signed out', () => {
  async function signInAndOut() {
    const { api, organisation } = backend;
    const login = { ...organisation.login, installationId: randomUUID() };
    const { id: cashierId, pin } = organisation.cashiers.cashier;
    const { token: deviceToken } = await sendLogin(login);
    const { token } = await api.call(
      pinSignInEndpoint,
      { body: { cashierId, pin } },
      { token: deviceToken },
    );
    const params = { id: (await organisation.addRegister()).id };
    const { binding } = await api.call(bindRegisterEndpoint, { params }, { token });
    await api.call(logoutEndpoint, {}, { token: deviceToken });
    return { login, deviceToken, token, binding };
  }

  it('has neither a valid device token nor a valid cashier token', async () => {
    const { deviceToken, token } = await signInAndOut();
    const calls = [deviceToken, token].map((oldToken) =>
      backend.api.call(getSessionEndpoint, {}, { token: oldToken }),
    );
    expect(await countStatuses(calls)).toEqual({ 401: 2 });
  });

  it('gets its binding and its cashier tokens back with the next login', async () => {
    const { login, token, binding } = await signInAndOut();
    await sendLogin(login);
    expect((await backend.api.call(getSessionEndpoint, {}, { token })).binding).toEqual(binding);
  });
});

describe('PIN sign-in', () => {
  it("returns the cashier's rights", async () => {
    const { id, pin } = backend.organisation.cashiers.usher;
    expect((await sendPin(id, pin)).cashier.rights).toEqual(['scan']);
  });

  it("leaves the previous cashier's token valid", async () => {
    await sendPin(await createCashier(), '246810');
    await expect(device.call(listRegistersEndpoint, {})).resolves.toHaveProperty('registers');
  });

  it('verifies only 5 of 20 parallel wrong PINs', async () => {
    expect(await sendWrongPins(await createCashier(), 20)).toEqual({ 403: 5, 423: 15 });
  });

  it('returns 423 for the correct PIN during the 5 minutes of the lock', async () => {
    const cashierId = await createCashier();
    await sendWrongPins(cashierId, 5);
    await expect(sendPin(cashierId, '246810')).rejects.toMatchObject({
      status: 423,
      details: { remainingLockMs: expect.closeTo(300_000, -4) },
    });
  });

  it('accepts the PIN after the lock has ended', async () => {
    const cashierId = await createCashier();
    await sendWrongPins(cashierId, 5);
    await backend.context.pool.query(
      `update cashiers set locked_until = locked_until - interval '5 minutes' where id = $1`,
      [cashierId],
    );
    await expect(sendPin(cashierId, '246810')).resolves.toHaveProperty('token');
  });

  it('counts from zero after a correct PIN', async () => {
    const cashierId = await createCashier();
    await sendWrongPins(cashierId, 4);
    await sendPin(cashierId, '246810');
    await expect(sendPin(cashierId, '0000')).rejects.toMatchObject({
      details: { remainingAttemptCount: 4 },
    });
  });

  it('accepts a reset PIN during a lock', async () => {
    const cashierId = await createCashier();
    await sendWrongPins(cashierId, 5);
    await device.call(updateCashierEndpoint, { params: { id: cashierId }, body: { pin: '1357' } });
    await expect(sendPin(cashierId, '1357')).resolves.toHaveProperty('token');
  });
});

it('creates one first manager when two devices ask at once', async () => {
  const login = await createLogin();
  const tokens = [
    await signInOrganiser(backend.api, login),
    await signInOrganiser(backend.api, login),
  ];
  const calls = tokens.map((token, index) =>
    backend.api.call(
      createFirstManagerEndpoint,
      { body: { name: `Manager ${index}`, pin: '1234' } },
      { token },
    ),
  );
  expect(await countStatuses(calls)).toEqual({ 200: 1, 409: 1 });
});
