export type GetRandomBytes = (byteCount: number) => Uint8Array;

// The shop's own alphabet for ticket secrets: no characters that are easily confused.
const TICKET_CODE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TICKET_CODE_LENGTH = 32;

/** Returns `length` uniformly distributed characters of `alphabet`. */
export function createRandomCode(
  getRandomBytes: GetRandomBytes,
  alphabet: string,
  length: number,
): string {
  // Bytes from this limit on would favour the first characters of the alphabet.
  const byteLimit = 256 - (256 % alphabet.length);
  let code = '';
  while (code.length < length) {
    for (const byte of getRandomBytes(length)) {
      if (byte < byteLimit) code += alphabet[byte % alphabet.length];
    }
  }
  return code.slice(0, length);
}

export function createTicketCode(getRandomBytes: GetRandomBytes): string {
  return createRandomCode(getRandomBytes, TICKET_CODE_ALPHABET, TICKET_CODE_LENGTH);
}
