/** Stands between the preview and the server, in place of the venue's network. */
import cors from '@fastify/cors';
import replyFrom from '@fastify/reply-from';
import fastify from 'fastify';
import { attachRelay } from '@/dev/transport/relay-server';

/** `refused` closes each connection at once; `silent` never answers, like a network that drops packets. */
export type NetworkState = 'connected' | 'refused' | 'silent';

export interface Gateway {
  url: string;
  /** The server's address for the app. */
  apiUrl: string;
  getNetworkState(): NetworkState;
  setNetworkState(state: NetworkState): void;
  stop(): Promise<void>;
}

export interface GatewayOptions {
  serverUrl: string;
  /** The simulators' TCP ports, which the preview reaches over a WebSocket. */
  relayedPorts: number[];
}

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export async function startGateway({ serverUrl, relayedPorts }: GatewayOptions): Promise<Gateway> {
  let networkState: NetworkState = 'connected';
  const app = fastify({ forceCloseConnections: true });
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  await app.register(replyFrom, { base: serverUrl, retryMethods: [], destroyAgent: true });

  await app.register(async (proxy) => {
    proxy.removeAllContentTypeParsers();
    proxy.addContentTypeParser('*', (_request, bodyStream, done) => done(null, bodyStream));
    proxy.all('/api/*', (request, reply) => {
      if (networkState === 'connected') return reply.from(request.url.slice('/api'.length));
      if (networkState === 'refused') request.socket.destroy();
      return reply.hijack();
    });
  });
  const closeRelay = attachRelay(app.server, relayedPorts);

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    apiUrl: `${url}/api`,
    getNetworkState: () => networkState,
    setNetworkState: (state) => void (networkState = state),
    async stop() {
      closeRelay();
      await app.close();
    },
  };
}
