import { createFakePrinter } from '@/dev/fakes/printer';
import { createReceiveBuffer } from '@/services/transport/receive-buffer';
import { createEscPosSession, type EscPosSession } from './escpos-session';

/** Answers every write with `reply`, one byte for each read. */
function createScriptedSession(reply: number[]): EscPosSession {
  const { push, read, isOpen, end } = createReceiveBuffer();
  const write = async () => reply.forEach((byte) => push(Uint8Array.of(byte)));
  return createEscPosSession({ write, read, isOpen, close: end });
}

describe('createEscPosSession', () => {
  it('does not read the digits of a late confirmation as status bytes', async () => {
    const lateConfirmation = [0x37, 0x22, 0x32, 0x36, 0x32, 0x36, 0x00];
    const session = createScriptedSession([...lateConfirmation, 0x12, 0x12, 0x12]);

    await expect(session.queryStatus()).resolves.toEqual({ isPaperLow: false });
  });

  it('reports the error bit as device_error', async () => {
    const session = createScriptedSession([0x1a, 0x52, 0x12]);

    await expect(session.queryStatus()).rejects.toMatchObject({ fault: 'device_error' });
  });

  it('resolves to false when a printer answers status queries but confirms nothing', async () => {
    const session = createEscPosSession(await createFakePrinter({ feedback: 'status' }).connect());

    await expect(session.writeAndConfirm(Uint8Array.of(0x0a), 100)).resolves.toBe(false);
  });
});
