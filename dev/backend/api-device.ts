/** A register's device reduced to its API calls, for seeds, server tests and benchmarks. */
import { randomUUID } from 'node:crypto';
import type { OrganiserLogin } from '@/dev/seed/logins';
import { type Binding, loginEndpoint, pinSignInEndpoint } from '@/domain/api/accounts';
import { bindRegisterEndpoint } from '@/domain/api/administration';
import type { Endpoint, EndpointInput, EndpointResponse } from '@/domain/api/endpoint';
import type { RecordOrigin } from '@/domain/api/fields';
import type { Api } from '@/services/api/api';

export interface DeviceIdentity {
  login: OrganiserLogin;
  cashier: { id: string; pin: string };
  /** A free register, which the device binds. */
  registerId: string;
}

export interface ApiDevice {
  registerId: string;
  binding: Binding;
  deviceToken: string;
  /** The cashier's token. */
  token: string;
  call<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointResponse<E>>;
  /** Takes the binding's next record number. */
  createOrigin(): RecordOrigin;
  /** Returns the same device with another cashier's token. */
  signInCashier(cashier: DeviceIdentity['cashier']): Promise<ApiDevice>;
}

export async function signInOrganiser(api: Api, login: OrganiserLogin): Promise<string> {
  const body = { ...login, installationId: randomUUID(), deviceName: 'iPad' };
  return (await api.call(loginEndpoint, { body })).token;
}

export async function signInApiDevice(api: Api, identity: DeviceIdentity): Promise<ApiDevice> {
  const { registerId } = identity;
  const deviceToken = await signInOrganiser(api, identity.login);
  let lastRecordNumber = 0;

  async function signInCashier({ id, pin }: DeviceIdentity['cashier']): Promise<ApiDevice> {
    const pinInput = { body: { cashierId: id, pin } };
    const { token } = await api.call(pinSignInEndpoint, pinInput, { token: deviceToken });
    const call: ApiDevice['call'] = (endpoint, input) => api.call(endpoint, input, { token });
    const binding = (await call(bindRegisterEndpoint, { params: { id: registerId } }))
      .binding as Binding;
    const createOrigin = (): RecordOrigin => ({
      bindingId: binding.id,
      cashierId: id,
      recordNumber: ++lastRecordNumber,
    });
    return { registerId, binding, deviceToken, token, call, createOrigin, signInCashier };
  }

  return signInCashier(identity.cashier);
}
