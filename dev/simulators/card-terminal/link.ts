import type { Socket } from 'node:net';
import { createFrameDecoder, type Frame } from '@/services/card-terminal/zvt/frame';

/** Counts the frames of both directions, from 0 for the command that starts a transaction. */
export interface CutPoint {
  frameIndex: number;
  position: 'before' | 'after';
}

export class LinkClosedError extends Error {}

/** The terminal's end of one connection. `send` and `receive` throw `LinkClosedError`. */
export interface Link {
  send(frame: Uint8Array): void;
  receive(): Promise<Frame>;
  /** Resolves when a frame is waiting or the connection has closed. */
  waitForActivity(): Promise<void>;
  /** Starts counting with the frame that was received last. */
  scheduleCut(cutPoint: CutPoint): void;
  close(): void;
}

export function createLink(socket: Socket, isSplittingFrames: () => boolean): Link {
  const decoder = createFrameDecoder();
  const frames: Frame[] = [];
  let isClosed = false;
  let notifyReader = (): void => undefined;
  let cutPoint: CutPoint | null = null;
  let frameIndex = 0;

  function close(): void {
    isClosed = true;
    socket.destroySoon();
    notifyReader();
  }

  function passFrame<Result>(transfer: () => Result): Result {
    const cutPosition = cutPoint?.frameIndex === frameIndex++ ? cutPoint.position : null;
    if (cutPosition === 'before') close();
    if (isClosed) throw new LinkClosedError();
    const result = transfer();
    if (cutPosition === 'after') close();
    return result;
  }

  async function waitForActivity(): Promise<void> {
    while (frames.length === 0 && !isClosed) {
      await new Promise<void>((resolve) => (notifyReader = resolve));
    }
  }

  socket.setNoDelay(true).on('error', close).on('close', close);
  socket.on('data', (bytes) => {
    decoder.push(bytes);
    for (let frame = decoder.takeFrame(); frame; frame = decoder.takeFrame()) frames.push(frame);
    notifyReader();
  });

  return {
    close,
    waitForActivity,
    send(frame) {
      const chunks = isSplittingFrames() ? [frame.subarray(0, 2), frame.subarray(2)] : [frame];
      passFrame(() => chunks.forEach((chunk) => socket.write(chunk)));
    },
    async receive() {
      await waitForActivity();
      return passFrame(() => frames.shift() as Frame);
    },
    scheduleCut(nextCutPoint) {
      cutPoint = nextCutPoint;
      frameIndex = 0;
      passFrame(() => undefined);
    },
  };
}
