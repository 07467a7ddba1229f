/** ZVT over TCP: class, instruction, length and data, without DLE, STX or CRC. */

export interface Frame {
  /** Class and instruction, such as 0x060f. */
  controlField: number;
  data: Uint8Array;
}

export const CONTROL_FIELD = {
  registration: 0x0600,
  authorisation: 0x0601,
  completion: 0x060f,
  abort: 0x061e,
  repeatReceipt: 0x0620,
  reversal: 0x0630,
  refund: 0x0631,
  endOfDay: 0x0650,
  abortRequest: 0x06b0,
  printLine: 0x06d1,
  printTextBlock: 0x06d3,
  statusInformation: 0x040f,
  intermediateStatus: 0x04ff,
  acknowledgement: 0x8000,
  /** The low byte is the error code; 0 acknowledges. */
  rejection: 0x8400,
} as const;

const EXTENDED_LENGTH_MARKER = 0xff;

export function encodeFrame(controlField: number, data: readonly number[] = []): Uint8Array {
  const lengthBytes =
    data.length < EXTENDED_LENGTH_MARKER
      ? [data.length]
      : [EXTENDED_LENGTH_MARKER, data.length & 0xff, data.length >> 8];
  return Uint8Array.from([controlField >> 8, controlField & 0xff, ...lengthBytes, ...data]);
}

/** The error code of a reply, 0 for an acknowledgement, or null if `frame` is a command. */
export function getReplyCode({ controlField }: Frame): number | null {
  if (controlField === CONTROL_FIELD.acknowledgement) return 0;
  return (controlField & 0xff00) === CONTROL_FIELD.rejection ? controlField & 0xff : null;
}

/** Reassembles frames from reads that split and merge them. */
export interface FrameDecoder {
  push(bytes: Uint8Array): void;
  /** Returns null until a whole frame has arrived. */
  takeFrame(): Frame | null;
}

export function createFrameDecoder(): FrameDecoder {
  let buffer = new Uint8Array();
  return {
    push(bytes) {
      buffer = Uint8Array.from([...buffer, ...bytes]);
    },
    takeFrame() {
      const [classByte = 0, instructionByte = 0, lengthByte = 0, lowByte = 0, highByte = 0] =
        buffer;
      const isExtended = lengthByte === EXTENDED_LENGTH_MARKER;
      const dataStart = isExtended ? 5 : 3;
      const dataEnd = dataStart + (isExtended ? lowByte | (highByte << 8) : lengthByte);
      if (buffer.length < dataEnd) return null;
      const data = buffer.slice(dataStart, dataEnd);
      buffer = buffer.slice(dataEnd);
      return { controlField: (classByte << 8) | instructionByte, data };
    },
  };
}
