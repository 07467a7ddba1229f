import type { FastifyInstance, FastifyReply } from 'fastify';
import { DATEV_APP, type DatevState } from './state';

export interface ClientRoute {
  Params: { clientId: string; jobId: string };
}

export function requireScope(app: FastifyInstance, state: DatevState, scope: string): void {
  app.addHook<ClientRoute>('onRequest', async ({ headers, params }, reply) => {
    const scopes = state.accessTokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
    if (!scopes || headers['x-datev-client-id'] !== DATEV_APP.clientId) {
      return reply.status(401).send({ title: 'Unauthorized' });
    }
    if (!scopes.includes(scope) || !scopes.includes(`datev:iam:client:${params.clientId}`)) {
      return reply.status(403).send({ title: 'Forbidden' });
    }
  });
}

/** Answers a request that has booked, unless its reply is to be lost. */
export function sendBookingReply({ faults }: DatevState, reply: FastifyReply): FastifyReply {
  if (!faults.isNextReplyLost) return reply.send();
  faults.isNextReplyLost = false;
  reply.request.socket.destroy();
  return reply.hijack();
}
