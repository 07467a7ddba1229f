/** Sets up an organisation the way its provider and its manager would. */
import { randomUUID } from 'node:crypto';
import { type ApiDevice, signInApiDevice, signInOrganiser } from '@/dev/backend/api-device';
import type { Backend } from '@/dev/backend/backend';
import { createFirstManagerEndpoint } from '@/domain/api/accounts';
import {
  createCashierEndpoint,
  createRegisterEndpoint,
  updateCompanyEndpoint,
} from '@/domain/api/administration';
import { type Availability, availabilityEndpoint } from '@/domain/api/catalogue';
import { createOrganisation } from '@/server/src/accounts/organisations';
import { syncCatalogue } from '@/server/src/catalogue/sync-catalogue';
import { addCashbox } from '@/server/src/fiscal/cashboxes';
import { setShopConnection } from '@/server/src/shop/connection';
import type { TcpAddress } from '@/services/transport/transport';
import {
  ORGANISER_LOGIN,
  type OrganiserLogin,
  TEST_CASHIERS,
  type TestCashier,
  type TestRole,
} from './logins';
import { seedPrinter } from './printers';

const ADDRESS = { street: 'Theaterplatz 1', postalCode: '04177', city: 'Leipzig' };

export const COMPANY = {
  name: 'Stadttheater Lindenau',
  address: ADDRESS,
  taxNumber: '232/118/04567',
  vatId: 'DE123456788',
  venueName: 'Stadttheater Lindenau',
  venueAddress: ADDRESS,
};

export interface SeededRegister {
  id: string;
  name: string;
  /** Identifies the register's cashbox in the fiscal simulator. */
  middlewareCashboxId: string;
}

export interface SeededOrganisation {
  id: string;
  login: OrganiserLogin;
  cashiers: Record<TestRole, TestCashier & { id: string }>;
  /** "Register 1", not bound to a device. */
  register: SeededRegister;
  /** Adds a free register with a new cashbox. The default `printer` is the backend's simulator. */
  addRegister(options?: { printer?: TcpAddress | null }): Promise<SeededRegister>;
  /** Signs a new device in. The defaults are the manager and a new register. */
  signInDevice(options?: { role?: TestRole; registerId?: string }): Promise<ApiDevice>;
  /** Reads the shop now and returns the whole catalogue. */
  syncCatalogue(): Promise<Availability>;
}

/** A second organisation needs another `login`, and another `shop` if it is to sell. */
export async function seedOrganisation(
  backend: Backend,
  { login = ORGANISER_LOGIN, shop = backend.shop, hasPrinter = true } = {},
): Promise<SeededOrganisation> {
  const { api, context } = backend;
  const organisationId = await createOrganisation(context, { name: COMPANY.name, ...login });
  await setShopConnection(context, organisationId, shop.connection);

  const deviceToken = await signInOrganiser(api, login);
  const { token, cashier: manager } = await api.call(
    createFirstManagerEndpoint,
    { body: TEST_CASHIERS.manager },
    { token: deviceToken },
  );
  await api.call(updateCompanyEndpoint, { body: COMPANY }, { token });

  async function addCashier(cashier: TestCashier): Promise<TestCashier & { id: string }> {
    const body = { ...cashier, id: randomUUID() };
    await api.call(createCashierEndpoint, { body }, { token });
    return body;
  }

  let registerCount = 0;
  const addRegister: SeededOrganisation['addRegister'] = async ({
    printer = backend.printer,
  } = {}) => {
    const body = { id: randomUUID(), name: `Register ${++registerCount}` };
    const cashbox = backend.fiscal.createCashbox();
    await addCashbox(context, organisationId, cashbox);
    await api.call(createRegisterEndpoint, { body }, { token });
    if (printer) await seedPrinter(backend, { organisationId, registerId: body.id }, printer);
    return { ...body, middlewareCashboxId: cashbox.middlewareCashboxId };
  };

  const cashiers = {
    manager: { ...TEST_CASHIERS.manager, id: manager.id },
    cashier: await addCashier(TEST_CASHIERS.cashier),
    supervisor: await addCashier(TEST_CASHIERS.supervisor),
    usher: await addCashier(TEST_CASHIERS.usher),
  };
  await syncCatalogue(context, organisationId);

  return {
    id: organisationId,
    login,
    cashiers,
    register: await addRegister(hasPrinter ? {} : { printer: null }),
    addRegister,
    async signInDevice({ role = 'manager', registerId } = {}) {
      registerId ??= (await addRegister()).id;
      return signInApiDevice(api, { login, cashier: cashiers[role], registerId });
    },
    async syncCatalogue() {
      await syncCatalogue(context, organisationId);
      return api.call(availabilityEndpoint, { query: {} }, { token });
    },
  };
}
