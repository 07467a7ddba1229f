import { randomUUID } from 'node:crypto';
import type { ApiDevice } from '@/dev/backend/api-device';
import { buildOrder, buildPaidOrder, findCatalogueItem } from '@/dev/seed/orders';
import { seedOrganisation } from '@/dev/seed/organisation';
import { discardOutboxEntryEndpoint, getSessionEndpoint } from '@/domain/api/accounts';
import {
  bindRegisterEndpoint,
  createCashierEndpoint,
  createRegisterEndpoint,
  endBindingEndpoint,
  listAuditEntriesEndpoint,
  listRegistersEndpoint,
  updateCashierEndpoint,
  updateCompanyEndpoint,
} from '@/domain/api/administration';
import { checkFiscalConnectionEndpoint } from '@/domain/api/fiscal';
import { submitOrderEndpoint } from '@/domain/api/orders';
import { countStatuses } from '@/tests/support/count-statuses';
import { startTestBackend, type TestBackend } from '@/tests/support/test-backend';
import { addCashbox } from '../fiscal/cashboxes';
import { writeAuditEntry } from './audit-log';

let backend: TestBackend;
let manager: ApiDevice;

beforeAll(async () => {
  backend = await startTestBackend();
  manager = await backend.organisation.signInDevice();
});
afterAll(() => backend.stop());

async function createCashier(rights, device = manager) {
  const body = { id: randomUUID(), name: randomUUID(), pin: '2468', rights };
  await device.call(createCashierEndpoint, { body });
  return body;
}

function updateCashier(id, body, device = manager) {
  return device.call(updateCashierEndpoint, { params: { id }, body });
}

async function getNewestAuditEntry() {
  return (await manager.call(listAuditEntriesEndpoint, { query: {} })).entries[0];
}

async function seedSeparateOrganisation() {
  const login = { email: `${randomUUID()}@example.org`, password: 'correct password' };
  const organisation = await seedOrganisation(backend, { login });
  return { organisation, device: await organisation.signInDevice() };
}

async function buildSale(device: ApiDevice, organisation = backend.organisation) {
  return buildPaidOrder(device, buildOrder(findCatalogueItem(await organisation.syncCatalogue())));
}

describe('cashiers', () => {
  it('applies a withdrawn right on the next call with the same token', async () => {
    const cashier = await createCashier(['manageUsers']);
    const device = await manager.signInCashier(cashier);
    await updateCashier(cashier.id, { rights: ['sell'] });
    await expect(device.call(listAuditEntriesEndpoint, { query: {} })).rejects.toMatchObject({
      status: 403,
    });
  });

  it("refuses a deactivated cashier's token with 403", async () => {
    const cashier = await createCashier(['sell']);
    const device = await manager.signInCashier(cashier);
    await updateCashier(cashier.id, { isActive: false });
    await expect(device.call(listRegistersEndpoint, {})).rejects.toMatchObject({
      status: 403,
      code: 'cashier_deactivated',
    });
  });

  it.each([{ isActive: false }, { rights: ['sell'] }])(
    'refuses %p for the last manager',
    async (changes) => {
      const result = updateCashier(backend.organisation.cashiers.manager.id, changes);
      await expect(result).rejects.toMatchObject({ code: 'last_manager' });
    },
  );

  it('keeps one manager when two give up the right at once', async () => {
    const { organisation, device } = await seedSeparateOrganisation();
    const secondManager = await createCashier(['manageUsers'], device);
    const secondDevice = await device.signInCashier(secondManager);
    const statusCounts = await countStatuses([
      updateCashier(organisation.cashiers.manager.id, { rights: [] }, device),
      updateCashier(secondManager.id, { rights: [] }, secondDevice),
    ]);
    expect(statusCounts).toEqual({ 200: 1, 409: 1 });
  });

  it('refuses a name that differs from another only in case', async () => {
    const result = updateCashier((await createCashier([])).id, { name: ' mara KELLER ' });
    await expect(result).rejects.toMatchObject({ code: 'name_taken' });
  });

  it('creates one cashier when the request is repeated', async () => {
    const body = await createCashier([]);
    await manager.call(createCashierEndpoint, { body });
    const { cashiers } = await manager.call(getSessionEndpoint, {});
    expect(cashiers.filter(({ name }) => name === body.name)).toHaveLength(1);
  });
});

describe('registers', () => {
  it('creates no register without a free cashbox', async () => {
    const body = { id: randomUUID(), name: 'Garden' };
    await expect(manager.call(createRegisterEndpoint, { body })).rejects.toMatchObject({
      code: 'no_free_cashbox',
    });
    const { registers } = await manager.call(listRegistersEndpoint, {});
    expect(registers.map(({ name }) => name)).not.toContain('Garden');
  });

  it('puts the cashbox into operation once when the request is repeated', async () => {
    const body = { id: randomUUID(), name: 'Balcony' };
    await addCashbox(backend.context, backend.organisation.id, backend.fiscal.createCashbox());
    await Promise.all([1, 2].map(() => manager.call(createRegisterEndpoint, { body })));
    const records = await backend.database
      .selectFrom('fiscalRecords')
      .select('type')
      .where('registerId', '=', body.id)
      .execute();
    expect(records).toEqual([{ type: 'initial_operation' }]);
  });

  it("gives the device its register's serial number, for receipts without a signature", async () => {
    const { notification } = await manager.call(checkFiscalConnectionEndpoint, {});
    const { register } = await manager.call(getSessionEndpoint, {});
    expect(register).toMatchObject({
      serialNumber: notification.commissioning!.registerSerialNumber,
    });
  });

  it('binds only one of two devices that ask at once', async () => {
    const { id: registerId } = await backend.organisation.addRegister();
    const signIns = [1, 2].map(() => backend.organisation.signInDevice({ registerId }));
    expect(await countStatuses(signIns)).toEqual({ 200: 1, 409: 1 });
  });

  it('refuses a second register for one device', async () => {
    const params = { id: backend.organisation.register.id };
    await expect(manager.call(bindRegisterEndpoint, { params })).rejects.toMatchObject({
      code: 'device_already_bound',
    });
  });

  it("revokes a replaced device's tokens", async () => {
    const lostDevice = await backend.organisation.signInDevice();
    await manager.call(endBindingEndpoint, { params: { id: lostDevice.binding.id } });
    const calls = [lostDevice.token, lostDevice.deviceToken].map((token) =>
      backend.api.call(getSessionEndpoint, {}, { token }),
    );
    expect(await countStatuses(calls)).toEqual({ 401: 2 });
  });

  it('gives the replacement a new number prefix', async () => {
    const { organisation, device } = await seedSeparateOrganisation();
    await device.call(endBindingEndpoint, { params: { id: device.binding.id } });
    const replacement = await organisation.signInDevice({ registerId: device.registerId });
    expect([device.binding.numberPrefix, replacement.binding.numberPrefix]).toEqual(['R1', 'R2']);
  });
});

describe("another device's record", () => {
  it('is refused from a cashier without manageUsers', async () => {
    const cashier = await backend.organisation.signInDevice({ role: 'cashier' });
    const result = cashier.call(submitOrderEndpoint, { body: await buildSale(manager) });
    await expect(result).rejects.toMatchObject({ status: 403, code: 'foreign_origin' });
  });

  it('is booked and audited for a manager', async () => {
    const cashier = await backend.organisation.signInDevice({ role: 'cashier' });
    await manager.call(submitOrderEndpoint, { body: await buildSale(cashier) });
    expect(await getNewestAuditEntry()).toMatchObject({
      action: 'record_booked',
      cashierName: 'Mara Keller',
      details: { name: `${cashier.binding.numberPrefix}-000001`, cashierName: 'Jonas Brandt' },
    });
  });

  it('is audited once when its discard is repeated', async () => {
    const cashier = await backend.organisation.signInDevice({ role: 'cashier' });
    const body = {
      id: randomUUID(),
      kind: 'orderPayment',
      origin: cashier.createOrigin(),
      receiptNumber: 'R9-000001',
      amountCents: 2500,
      createdAt: '2027-01-16T18:12:00.000Z',
      rejectionCode: 'forbidden',
      reason: 'Training sale',
    };
    await Promise.all([1, 2].map(() => manager.call(discardOutboxEntryEndpoint, { body })));
    const { entries } = await manager.call(listAuditEntriesEndpoint, { query: {} });
    expect(entries.filter(({ details }) => details.reason === 'Training sale')).toHaveLength(1);
  });
});

describe('company data', () => {
  const address = { street: 'Markt 2', postalCode: '04109', city: 'Leipzig' };
  const body = {
    name: 'Kammerspiele',
    address,
    taxNumber: null,
    vatId: 'de 123 456 788',
    venueName: 'Studio',
    venueAddress: address,
  };

  it('stores the VAT ID in its standard form', async () => {
    const { device } = await seedSeparateOrganisation();
    await device.call(updateCompanyEndpoint, { body });
    expect((await device.call(getSessionEndpoint, {})).organisation.vatId).toBe('DE123456788');
  });

  it('cannot change while a business day is open', async () => {
    const { organisation, device } = await seedSeparateOrganisation();
    await device.call(submitOrderEndpoint, { body: await buildSale(device, organisation) });
    await expect(device.call(updateCompanyEndpoint, { body })).rejects.toMatchObject({
      code: 'closing_required',
    });
  });
});

describe('audit log', () => {
  it('names the author and the changed rights', async () => {
    const { id, name } = await createCashier(['sell', 'scan']);
    await updateCashier(id, { rights: ['cancel', 'sell'] });
    expect(await getNewestAuditEntry()).toMatchObject({
      action: 'rights_changed',
      cashierName: 'Mara Keller',
      details: { name, addedRights: ['cancel'], removedRights: ['scan'] },
    });
  });

  it('logs a PIN reset without the PIN', async () => {
    const { id, name } = await createCashier([]);
    await updateCashier(id, { pin: '975310' });
    expect((await getNewestAuditEntry()).details).toEqual({ id, name });
  });

  it('continues on the next page without a gap', async () => {
    const actor = { organisationId: backend.organisation.id, cashier: null };
    for (let index = 0; index <= 50; index++) {
      await writeAuditEntry(backend.database, actor, 'printer_saved', { index });
    }
    const { nextBeforeId } = await manager.call(listAuditEntriesEndpoint, { query: {} });
    const { entries } = await manager.call(listAuditEntriesEndpoint, {
      query: { beforeId: nextBeforeId },
    });
    expect(entries[0].details).toEqual({ index: 0 });
  });

  it('cannot be deleted', async () => {
    await expect(backend.database.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
  });
});
