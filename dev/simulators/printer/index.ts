/** A LAN printer: raw ESC/POS on a TCP port. */
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { SIMULATOR_HOST } from '@/dev/transport/node-tcp';
import {
  createVirtualPrinter,
  type PrinterControls,
  type VirtualPrinterOptions,
} from './virtual-printer';

export interface PrinterSimulator extends PrinterControls {
  host: string;
  port: number;
  stop(): Promise<void>;
}

export async function startPrinterSimulator({
  port: requestedPort = 0,
  ...options
}: VirtualPrinterOptions & { port?: number } = {}): Promise<PrinterSimulator> {
  const { receive, ...controls } = createVirtualPrinter(options);
  // Only the oldest connection is served. The others stall until it closes.
  let sockets: Socket[] = [];

  const server = createServer({ noDelay: true, pauseOnConnect: true }, (socket) => {
    sockets.push(socket);
    socket.on('data', (bytes) => receive(bytes, (reply) => socket.write(reply)));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets = sockets.filter((other) => other !== socket);
      sockets[0]?.resume();
    });
    sockets[0]?.resume();
  });

  async function listen(port: number): Promise<void> {
    if (!server.listening) await once(server.listen(port, SIMULATOR_HOST), 'listening');
  }

  async function stop(): Promise<void> {
    if (!server.listening) return;
    sockets.forEach((socket) => socket.destroy());
    await once(server.close(), 'close');
  }

  await listen(requestedPort);
  const { port } = server.address() as AddressInfo;

  return {
    ...controls,
    host: SIMULATOR_HOST,
    port,
    stop,
    async setFault(fault) {
      await controls.setFault(fault);
      await (fault === 'offline' ? stop() : listen(port));
    },
  };
}
