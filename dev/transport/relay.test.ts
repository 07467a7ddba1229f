import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocket } from 'ws';
import { type PrinterSimulator, startPrinterSimulator } from '@/dev/simulators/printer';
import type { ConnectTcp } from '@/services/transport/transport';
import { attachRelay } from './relay-server';
import { createRelayTcp } from './relay-tcp';

const server = createServer();
let listedSimulator: PrinterSimulator;
let unlistedSimulator: PrinterSimulator;
let closeRelay: () => void;
let connectTcp: ConnectTcp;

beforeAll(async () => {
  // Node 20 has no global WebSocket.
  Object.assign(globalThis, { WebSocket });
  listedSimulator = await startPrinterSimulator();
  unlistedSimulator = await startPrinterSimulator();
  closeRelay = attachRelay(server, [listedSimulator.port]);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  connectTcp = createRelayTcp(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});

afterAll(async () => {
  closeRelay();
  server.close();
  await Promise.all([listedSimulator.stop(), unlistedSimulator.stop()]);
});

it('carries bytes to a simulator and back', async () => {
  const transport = await connectTcp(listedSimulator);

  await transport.write(Uint8Array.of(0x10, 0x04, 0x01));

  expect(await transport.read(5000)).toEqual(Uint8Array.of(0x12));
});

it('refuses a port that it was not given', async () => {
  await expect(connectTcp(unlistedSimulator)).rejects.toMatchObject({ fault: 'unreachable' });
});
