import {
  createFirstManagerEndpoint,
  discardOutboxEntryEndpoint,
  getSessionEndpoint,
  loginEndpoint,
  logoutEndpoint,
  pinSignInEndpoint,
} from '@/domain/api/accounts';
import {
  bindRegisterEndpoint,
  createCashierEndpoint,
  createRegisterEndpoint,
  endBindingEndpoint,
  listAuditEntriesEndpoint,
  listRegistersEndpoint,
  renameRegisterEndpoint,
  updateCashierEndpoint,
  updateCompanyEndpoint,
} from '@/domain/api/administration';
import { defineRoute } from '../http/route';
import { listAuditEntries } from './audit-log';
import { bindRegister, endBinding } from './bindings';
import { createFirstManager, signInWithPin } from './cashier-sign-in';
import { createCashier, updateCashier } from './cashiers';
import { updateCompany } from './company';
import { signInDevice, signOutDevice } from './organiser-sign-in';
import { discardOutboxEntry } from './outbox-discards';
import { createRegister, listRegisters, renameRegister } from './registers';
import { getSession } from './session';

export const signInRoutes = [
  defineRoute(loginEndpoint, ({ context, body, clientIp }) =>
    signInDevice(context, body, clientIp),
  ),
  defineRoute(logoutEndpoint, async ({ context, principal }) => {
    await signOutDevice(context.database, principal.deviceId);
    return {};
  }),
  defineRoute(pinSignInEndpoint, ({ context, principal, body }) =>
    signInWithPin(context, principal, body),
  ),
  defineRoute(createFirstManagerEndpoint, ({ context, principal, body }) =>
    createFirstManager(context, principal, body),
  ),
  defineRoute(getSessionEndpoint, ({ context, principal }) =>
    getSession(context.database, principal),
  ),
];

export const administrationRoutes = [
  defineRoute(updateCompanyEndpoint, ({ context, principal, body }) =>
    updateCompany(context.database, principal, body),
  ),
  defineRoute(createCashierEndpoint, ({ context, principal, body }) =>
    createCashier(context, principal, body),
  ),
  defineRoute(updateCashierEndpoint, ({ context, principal, params, body }) =>
    updateCashier(context, principal, params.id, body),
  ),
  defineRoute(listRegistersEndpoint, async ({ context, principal }) => ({
    registers: await listRegisters(context.database, principal.organisationId),
  })),
  defineRoute(createRegisterEndpoint, ({ context, principal, body }) =>
    createRegister(context, principal, body),
  ),
  defineRoute(renameRegisterEndpoint, ({ context, principal, params, body }) =>
    renameRegister(context.database, principal, { id: params.id, name: body.name }),
  ),
  defineRoute(bindRegisterEndpoint, async ({ context, principal, params }) => {
    const binding = await bindRegister(context.database, principal, params.id);
    return getSession(context.database, { ...principal, binding });
  }),
  defineRoute(endBindingEndpoint, async ({ context, principal, params }) => {
    await endBinding(context.database, principal, params.id);
    return {};
  }),
  defineRoute(discardOutboxEntryEndpoint, async ({ context, principal, body }) => {
    await discardOutboxEntry(context.database, principal, body);
    return {};
  }),
  defineRoute(listAuditEntriesEndpoint, ({ context, principal, query }) =>
    listAuditEntries(context.database, principal.organisationId, query.beforeId),
  ),
];
