/** An open byte stream to a printer or a card terminal. Failures reject with a `TransportError`. */
export interface Transport {
  /** Resolves when the system has taken `bytes`, which does not prove that they arrived. */
  write(bytes: Uint8Array): Promise<void>;
  /**
   * Resolves with the next bytes received, split or merged in any way, or with null after
   * `timeoutMs`. Rejects once the stream is closed and drained. One read may be pending at a time.
   */
  read(timeoutMs: number): Promise<Uint8Array | null>;
  /** False once either side has closed the connection. */
  isOpen(): boolean;
  /** Idempotent. Android discards bytes that it has not sent yet. */
  close(): void;
}

export interface TcpAddress {
  host: string;
  port: number;
}

/** Opens a new connection on each call. */
export type ConnectTcp = (address: TcpAddress) => Promise<Transport>;

export const CONNECT_TIMEOUT_MS = 3000;

export type TransportFault =
  | 'unreachable'
  | 'connection_lost'
  | 'network_permission_denied'
  | 'bluetooth_permission_denied'
  | 'bluetooth_off'
  | 'bluetooth_unsupported'
  /** The Bluetooth device offers no known ESC/POS service. */
  | 'incompatible_device';

export class TransportError extends Error {
  readonly fault: TransportFault;

  constructor(fault: TransportFault, message: string) {
    super(message);
    this.name = 'TransportError';
    this.fault = fault;
  }
}
