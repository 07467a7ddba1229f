import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@/domain/api/errors';
import type { Api } from '@/services/api/api';
import type { Random } from './random';
import type { Tally } from './tally';

export const NETWORK_FAULTS = ['dropped request', 'dropped reply', 'late request'] as const;

const FAULT_PROBABILITY = 0.04;
const MAX_LATENESS_MS = 500;

export interface FaultyNetwork {
  api: Api;
  state: 'reliable' | 'lossy' | 'disconnected';
}

/** One register's link to the server. A late request arrives after its caller has given up. */
export function createFaultyNetwork(server: Api, random: Random, tally: Tally): FaultyNetwork {
  const call: Api['call'] = async (endpoint, input, options) => {
    if (network.state === 'disconnected') throw new ApiError('network_error', 'Disconnected');
    if (network.state === 'reliable' || !random.isChosen(FAULT_PROBABILITY)) {
      return server.call(endpoint, input, options);
    }
    const deliverRequest = (): Promise<unknown> =>
      Promise.allSettled([server.call(endpoint, input, { token: options?.token })]);
    const fault = random.pickItem(NETWORK_FAULTS);
    tally.add(fault);
    if (fault === 'dropped reply') await deliverRequest();
    if (fault === 'late request') {
      void sleep(random.getInteger(0, MAX_LATENESS_MS)).then(deliverRequest);
    }
    throw new ApiError('timeout', `${endpoint.method} ${endpoint.path}: ${fault}`);
  };
  const network: FaultyNetwork = { api: { call }, state: 'reliable' };
  return network;
}
