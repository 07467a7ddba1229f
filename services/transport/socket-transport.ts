import { createReceiveBuffer } from './receive-buffer';
import { CONNECT_TIMEOUT_MS, type Transport, TransportError } from './transport';

/** What the sockets of react-native-tcp-socket and of Node have in common. */
export interface Socket {
  on(event: 'connect' | 'close', listener: () => void): unknown;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, callback: (error?: Error | null) => void): unknown;
  setNoDelay(isEnabled: boolean): unknown;
  destroy(): unknown;
}

/** Resolves when `socket`, which is connecting, has connected. */
export function openSocketTransport(socket: Socket): Promise<Transport> {
  const received = createReceiveBuffer();
  const pendingWrites = new Set<(error: Error) => void>();

  function close(): void {
    if (!received.isOpen()) return;
    received.end();
    socket.destroy();
    // react-native-tcp-socket never calls back a write that a close has interrupted.
    pendingWrites.forEach((settle) => settle(new Error('The socket closed during a write')));
  }

  function write(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      const settle = (error?: Error | null): void => {
        pendingWrites.delete(settle);
        if (error) reject(new TransportError('connection_lost', error.message));
        else resolve();
      };
      pendingWrites.add(settle);
      // Android throws on a write to a closed socket.
      if (!received.isOpen()) settle(new Error('The socket is closed'));
      else socket.write(bytes, undefined, settle);
    });
  }

  return new Promise((resolve, reject) => {
    const fail = (message: string): void => {
      clearTimeout(timer);
      reject(new TransportError('unreachable', message));
      close();
    };
    const timer = setTimeout(
      () => fail(`No connection within ${CONNECT_TIMEOUT_MS} ms`),
      CONNECT_TIMEOUT_MS,
    );
    socket.on('error', (error) => fail(error.message));
    socket.on('close', () => fail('The socket closed before it connected'));
    // `data` is a string only after `setEncoding`, which is never called.
    socket.on('data', (data) => received.push(data as Uint8Array));
    socket.on('connect', () => {
      clearTimeout(timer);
      socket.setNoDelay(true);
      resolve({ write, read: received.read, isOpen: received.isOpen, close });
    });
  });
}
