/** Upper-case hex. For BCD fields these are the decimal digits. */
export function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase();
}

export function fromHex(hex: string): number[] {
  return (hex.match(/\w\w/g) ?? []).map((digits) => parseInt(digits, 16));
}

export function encodeBcd(value: number | string, byteCount: number): number[] {
  return fromHex(String(value).padStart(2 * byteCount, '0'));
}
