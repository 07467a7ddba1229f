/** Lets the preview, which has no TCP sockets, reach the simulators, and nothing else. */
import type { Server } from 'node:http';
import { connect } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import { SIMULATOR_HOST } from './node-tcp';
import { RELAY_CONNECTED_MESSAGE, RELAY_PATH } from './relay-protocol';

function relayToPort(webSocket: WebSocket, port: number): void {
  const socket = connect({ host: SIMULATOR_HOST, port, noDelay: true });
  socket.on('connect', () => webSocket.send(RELAY_CONNECTED_MESSAGE));
  socket.on('data', (bytes) => webSocket.send(bytes));
  socket.on('error', () => socket.destroy());
  socket.on('close', () => webSocket.close());
  webSocket.on('message', (bytes: Buffer) => socket.write(bytes));
  webSocket.on('close', () => socket.end());
}

/** Serves `/relay?host=&port=` on `server`. Returns the function that closes all connections. */
export function attachRelay(server: Server, simulatorPorts: readonly number[]): () => void {
  const webSocketServer = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, socket, head) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    if (pathname !== RELAY_PATH) return;
    const port = Number(searchParams.get('port'));
    const isSimulator =
      searchParams.get('host') === SIMULATOR_HOST && simulatorPorts.includes(port);
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      webSocket.on('error', () => webSocket.terminate());
      if (isSimulator) relayToPort(webSocket, port);
      else webSocket.close();
    });
  });
  return () => webSocketServer.clients.forEach((webSocket) => webSocket.terminate());
}
