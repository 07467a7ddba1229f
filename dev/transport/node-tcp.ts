import { connect } from 'node:net';
import { openSocketTransport } from '@/services/transport/socket-transport';
import { type ConnectTcp, TransportError } from '@/services/transport/transport';

export const SIMULATOR_HOST = '127.0.0.1';

/** Connects over Node's sockets, to loopback only: tests and benchmarks never reach a LAN. */
export const connectNodeTcp: ConnectTcp = async ({ host, port }) => {
  if (host !== SIMULATOR_HOST) {
    throw new TransportError('unreachable', `host ${host} is not ${SIMULATOR_HOST}`);
  }
  return openSocketTransport(connect({ host, port }));
};
