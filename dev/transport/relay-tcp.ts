import { createReceiveBuffer } from '@/services/transport/receive-buffer';
import { type ConnectTcp, type Transport, TransportError } from '@/services/transport/transport';
import { RELAY_CONNECTED_MESSAGE, RELAY_PATH } from './relay-protocol';

function openRelayTransport(url: string): Promise<Transport> {
  const received = createReceiveBuffer();
  const webSocket = new WebSocket(url);
  webSocket.binaryType = 'arraybuffer';
  const transport: Transport = {
    read: received.read,
    isOpen: received.isOpen,
    async write(bytes) {
      if (!received.isOpen()) throw new TransportError('connection_lost', 'The relay is closed');
      webSocket.send(Uint8Array.from(bytes));
    },
    close() {
      received.end();
      webSocket.close();
    },
  };
  return new Promise((resolve, reject) => {
    webSocket.onmessage = ({ data }) => {
      if (data === RELAY_CONNECTED_MESSAGE) resolve(transport);
      else received.push(new Uint8Array(data as ArrayBuffer));
    };
    webSocket.onclose = webSocket.onerror = () => {
      received.end();
      reject(new TransportError('unreachable', `No simulator answers at ${url}`));
    };
  });
}

/** Connects through the relay of the development gateway at `gatewayUrl` ("http://host:port"). */
export function createRelayTcp(gatewayUrl: string): ConnectTcp {
  const relayUrl = gatewayUrl.replace(/^http/, 'ws') + RELAY_PATH;
  return ({ host, port }) =>
    openRelayTransport(`${relayUrl}?host=${encodeURIComponent(host)}&port=${port}`);
}
