import { type Transport, TransportError } from './transport';

/** Turns a connection's data and close events into `Transport.read`. */
export interface ReceiveBuffer extends Pick<Transport, 'read' | 'isOpen'> {
  push(bytes: Uint8Array): void;
  end(): void;
}

export function createReceiveBuffer(): ReceiveBuffer {
  const chunks: Uint8Array[] = [];
  let isEnded = false;
  let notifyReader: (() => void) | undefined;

  function waitForEvent(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, timeoutMs);
      notifyReader = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  return {
    push(bytes) {
      chunks.push(bytes);
      notifyReader?.();
    },
    end() {
      isEnded = true;
      notifyReader?.();
    },
    isOpen: () => !isEnded,
    async read(timeoutMs) {
      if (chunks.length === 0 && !isEnded) await waitForEvent(timeoutMs);
      const chunk = chunks.shift();
      if (chunk) return chunk;
      if (isEnded) throw new TransportError('connection_lost', 'The connection is closed');
      return null;
    },
  };
}
