import { toHex } from './bytes';

export interface TlvElement {
  /** In hex, such as "1F07". */
  tag: string;
  value: Uint8Array;
}

export interface ValueRange {
  start: number;
  end: number;
}

/** Reads the TLV length at `offset` (00 to 7F, 81 n, or 82 high low) and locates its value. */
export function readTlvRange(bytes: Uint8Array, offset: number): ValueRange {
  const [firstByte = 0, secondByte = 0, thirdByte = 0] = bytes.subarray(offset, offset + 3);
  if (firstByte === 0x81) return { start: offset + 2, end: offset + 2 + secondByte };
  if (firstByte === 0x82) {
    return { start: offset + 3, end: offset + 3 + ((secondByte << 8) | thirdByte) };
  }
  return { start: offset + 1, end: offset + 1 + firstByte };
}

function findTagEnd(bytes: Uint8Array, offset: number): number {
  if (((bytes[offset] ?? 0) & 0x1f) !== 0x1f) return offset + 1;
  let lastIndex = offset + 1;
  while ((bytes[lastIndex] ?? 0) & 0x80) lastIndex += 1;
  return lastIndex + 1;
}

/** Decodes one level, up to the first truncated element. A constructed value is decoded again. */
export function decodeTlv(bytes: Uint8Array = new Uint8Array()): TlvElement[] {
  const elements: TlvElement[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const tagEnd = findTagEnd(bytes, offset);
    const { start, end } = readTlvRange(bytes, tagEnd);
    if (end > bytes.length) break;
    elements.push({
      tag: toHex(bytes.subarray(offset, tagEnd)),
      value: bytes.subarray(start, end),
    });
    offset = end;
  }
  return elements;
}

export function findTlvValue(elements: TlvElement[], tag: string): Uint8Array | undefined {
  return elements.find((element) => element.tag === tag)?.value;
}
