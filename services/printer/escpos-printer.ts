import type { PrinterConnection } from '@/domain/api/printers';
import type { Bluetooth } from '@/services/transport/bluetooth';
import type { ConnectTcp } from '@/services/transport/transport';
import { renderEscPos } from './escpos-renderer';
import type { EscPosSession } from './escpos-session';
import {
  type GetPrinter,
  type Printer,
  PrinterError,
  type PrinterProfile,
  type PrinterStatus,
} from './printer';
import { createPrinterChannel, type PrinterChannel } from './printer-channel';

const CONFIRMATION_TIMEOUT_MS = 30_000;
const TEST_PAGE_CONFIRMATION_TIMEOUT_MS = 5000;

/** Long enough for the last write to leave the device. Reconnecting over Bluetooth takes seconds. */
const IDLE_TIMEOUTS_MS = { lan: 300, bluetooth: 30_000 };

/** DLE DC4 1: bypasses the print buffer, and works without paper or with the cover open. */
const REAL_TIME_DRAWER_PULSE = Uint8Array.of(0x10, 0x14, 0x01, 0x00, 0x01);
/** ESC p: for printers that do not answer real-time commands. */
const BUFFERED_DRAWER_PULSE = Uint8Array.of(0x1b, 0x70, 0x00, 0x32, 0xfa);

/** A silent connection may be half-open, so the next attempt needs a new one. */
function closeUnresponsiveSession(session: EscPosSession, message: string): never {
  session.close();
  throw new PrinterError('no_response', message);
}

function createEscPosPrinter(
  channel: PrinterChannel,
  { columnCount, feedback }: PrinterProfile,
): Printer {
  async function requireReady(session: EscPosSession): Promise<PrinterStatus> {
    if (feedback === 'none') return { isPaperLow: false };
    return (
      (await session.queryStatus()) ??
      closeUnresponsiveSession(session, 'No reply to a status query')
    );
  }

  async function writeDocument(session: EscPosSession, bytes: Uint8Array): Promise<void> {
    if (feedback !== 'confirmation') return session.write(bytes);
    if (!(await session.writeAndConfirm(bytes, CONFIRMATION_TIMEOUT_MS))) {
      closeUnresponsiveSession(session, `No confirmation within ${CONFIRMATION_TIMEOUT_MS} ms`);
    }
  }

  return {
    checkStatus: () => channel.enqueue(requireReady),
    print: (document, beforeWrite) =>
      channel.enqueue(async (session) => {
        const status = await requireReady(session);
        if (await beforeWrite()) await writeDocument(session, renderEscPos(document, columnCount));
        return status;
      }),
    printTestPage: (document) =>
      channel.enqueue(async (session) => {
        const bytes = renderEscPos(document, columnCount);
        if (!(await session.queryStatus())) {
          await session.write(bytes);
          return 'none';
        }
        const isConfirmed = await session.writeAndConfirm(bytes, TEST_PAGE_CONFIRMATION_TIMEOUT_MS);
        return isConfirmed ? 'confirmation' : 'status';
      }),
    openDrawer: () =>
      channel.runImmediately((session) =>
        session.write(feedback === 'none' ? BUFFERED_DRAWER_PULSE : REAL_TIME_DRAWER_PULSE),
      ),
  };
}

export function createEscPosPrinters(connectTcp: ConnectTcp, bluetooth: Bluetooth): GetPrinter {
  const channelsByAddress = new Map<string, PrinterChannel>();

  function getChannel(connection: PrinterConnection): PrinterChannel {
    const isLan = connection.type === 'lan';
    const address = isLan ? `${connection.host}:${connection.port}` : connection.deviceId;
    const channel =
      channelsByAddress.get(address) ??
      createPrinterChannel(
        () => (isLan ? connectTcp(connection) : bluetooth.connect(connection.deviceId)),
        IDLE_TIMEOUTS_MS[connection.type],
      );
    channelsByAddress.set(address, channel);
    return channel;
  }

  return (profile) => createEscPosPrinter(getChannel(profile.connection), profile);
}
