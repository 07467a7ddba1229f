/** Splits an ESC/POS byte stream into commands. It knows those that the app's encoder can emit. */

export interface Command {
  /** Such as "ESC t", or "character" for a printable byte. */
  name: string;
  parameters: number[];
  byteCount: number;
}

const PREFIX_NAMES: Record<number, string> = { 0x10: 'DLE', 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };
const DLE_FUNCTION_NAMES: Record<number, string> = { 0x04: 'EOT', 0x14: 'DC4' };

const PARAMETER_COUNTS: Record<string, number> = {
  'DLE EOT': 1,
  'DLE DC4': 3,
  'ESC E': 1,
  'ESC M': 1,
  'ESC a': 1,
  'ESC p': 3,
  'ESC t': 1,
  'GS !': 1,
  'GS B': 1,
  'GS V': 1,
};

/** "GS ( x pL pH": two bytes give the number of parameters that follow them. */
const EXTENDED_HEADER_BYTE_COUNT = 5;

/** Returns the command at `offset`, or null until all of it has arrived. */
export function readCommand(bytes: number[], offset: number): Command | null {
  const [first, second, third = 0, lengthLow = 0, lengthHigh = 0] = bytes.slice(offset, offset + 5);
  const take = (name: string, start: number, parameterCount: number): Command | null => {
    const byteCount = start + parameterCount;
    if (offset + byteCount > bytes.length) return null;
    return { name, parameters: bytes.slice(offset + start, offset + byteCount), byteCount };
  };
  if (first === undefined) return null;
  if (first >= 0x20) return take('character', 0, 1);
  const prefix = PREFIX_NAMES[first];
  if (!prefix) return take(first === 0x0a ? 'LF' : 'ignored', 1, 0);
  if (second === undefined) return null;
  const name = `${prefix} ${DLE_FUNCTION_NAMES[second] ?? String.fromCharCode(second)}`;
  if (name !== 'GS (') return take(name, 2, PARAMETER_COUNTS[name] ?? 0);
  const extendedName = `${name} ${String.fromCharCode(third)}`;
  return take(extendedName, EXTENDED_HEADER_BYTE_COUNT, lengthLow + 256 * lengthHigh);
}
