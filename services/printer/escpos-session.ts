/** The requests and replies of one open connection to an ESC/POS printer. */
import { Mutex } from 'async-mutex';
import type { Transport } from '@/services/transport/transport';
import { PrinterError, type PrinterStatus } from './printer';

const STATUS_TIMEOUT_MS = 1500;
const STATUS_POLL_INTERVAL_MS = 500;

/** DLE EOT 1, 2 and 4: printer, offline cause and paper sensor. They bypass the print buffer. */
const STATUS_REQUEST = Uint8Array.of(0x10, 0x04, 0x01, 0x10, 0x04, 0x02, 0x10, 0x04, 0x04);
const STATUS_BYTE_COUNT = 3;

/** GS ( H, followed by a four-character id that the printer returns once it has printed. */
const CONFIRMATION_REQUEST = [0x1d, 0x28, 0x48, 0x06, 0x00, 0x30, 0x30];
/** The reply is 37 22, the id, and NUL. */
const CONFIRMATION_HEADER = 0x37;
const CONFIRMATION_ID_OFFSET = 2;

export interface EscPosSession extends Pick<Transport, 'isOpen' | 'close'> {
  /** Concurrent writes never interleave. */
  write(bytes: Uint8Array): Promise<void>;
  /** Null if the printer stays silent. Rejects if it reports that it cannot print. */
  queryStatus(): Promise<PrinterStatus | null>;
  /** Resolves to whether the printer confirmed `bytes`. Rejects if it stops printing. */
  writeAndConfirm(bytes: Uint8Array, timeoutMs: number): Promise<boolean>;
}

function isStatusByte(byte: number): boolean {
  return (byte & 0x93) === 0x12;
}

function parseStatus([printer = 0, offlineCause = 0, paper = 0]: number[]): PrinterStatus {
  const message = `The printer reports status bytes ${printer}, ${offlineCause}, ${paper}`;
  if (offlineCause & 0x04) throw new PrinterError('cover_open', message);
  if (offlineCause & 0x20 || paper & 0x60) throw new PrinterError('paper_out', message);
  if (offlineCause & 0x40 || printer & 0x08) throw new PrinterError('device_error', message);
  return { isPaperLow: (paper & 0x0c) !== 0 };
}

export function createEscPosSession(transport: Transport): EscPosSession {
  const writeMutex = new Mutex();
  let statusBytes: number[] = [];
  let confirmationBytes: number[] = [];
  let lastConfirmedId = '';
  let documentCount = 0;

  function receiveByte(byte: number): void {
    if (confirmationBytes.length > 0 && byte === 0) {
      lastConfirmedId = String.fromCharCode(...confirmationBytes.slice(CONFIRMATION_ID_OFFSET));
      confirmationBytes = [];
    } else if (confirmationBytes.length > 0 || byte === CONFIRMATION_HEADER) {
      confirmationBytes.push(byte);
    } else if (isStatusByte(byte)) {
      statusBytes.push(byte);
    }
  }

  async function readUntil(isComplete: () => boolean, timeoutMs: number): Promise<boolean> {
    const deadline = performance.now() + timeoutMs;
    while (!isComplete() && performance.now() < deadline) {
      const bytes = await transport.read(deadline - performance.now());
      bytes?.forEach(receiveByte);
    }
    return isComplete();
  }

  function write(bytes: Uint8Array): Promise<void> {
    return writeMutex.runExclusive(() => transport.write(bytes));
  }

  async function queryStatus(): Promise<PrinterStatus | null> {
    statusBytes = [];
    await write(STATUS_REQUEST);
    const hasReplied = await readUntil(
      () => statusBytes.length >= STATUS_BYTE_COUNT,
      STATUS_TIMEOUT_MS,
    );
    return hasReplied ? parseStatus(statusBytes) : null;
  }

  async function writeAndConfirm(bytes: Uint8Array, timeoutMs: number): Promise<boolean> {
    const id = String(++documentCount % 10_000).padStart(4, '0');
    const idBytes = Array.from(id, (digit) => digit.charCodeAt(0));
    await write(Uint8Array.from([...bytes, ...CONFIRMATION_REQUEST, ...idBytes]));
    const isConfirmed = (): boolean => lastConfirmedId === id;
    const deadline = performance.now() + timeoutMs;
    while (performance.now() < deadline) {
      if (await readUntil(isConfirmed, STATUS_POLL_INTERVAL_MS)) return true;
      // A printer that runs out of paper just stops. Only a status query tells why.
      await queryStatus().catch((error: unknown) => {
        if (!isConfirmed()) throw error;
      });
    }
    return isConfirmed();
  }

  return { write, queryStatus, writeAndConfirm, isOpen: transport.isOpen, close: transport.close };
}
