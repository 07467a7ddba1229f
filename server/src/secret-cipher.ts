import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const MAX_CACHED_SECRET_COUNT = 2000;

/** Encrypts credentials for storage in a text column. */
export interface SecretCipher {
  encrypt(plaintext: string): string;
  decrypt(ciphertext: string): string;
}

/** Derives an independent 32-byte key from `SECRET_KEY` for each `purpose`. */
export function deriveKey(secretKeyHex: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', Buffer.from(secretKeyHex, 'hex'), '', purpose, 32));
}

function decryptSecret(key: Buffer, ciphertext: string): string {
  const bytes = Buffer.from(ciphertext, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  const encrypted = bytes.subarray(NONCE_BYTES + TAG_BYTES);
  return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString('utf8');
}

export function createSecretCipher(secretKeyHex: string): SecretCipher {
  const key = deriveKey(secretKeyHex, 'stored-secrets');
  // Each sale needs the credentials of its shop and its cashbox.
  const plaintexts = new LRUCache<string, string>({
    max: MAX_CACHED_SECRET_COUNT,
    memoMethod: (ciphertext) => decryptSecret(key, ciphertext),
  });
  return {
    encrypt(plaintext) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce);
      const encrypted = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString('base64');
    },
    decrypt: (ciphertext) => plaintexts.memo(ciphertext),
  };
}
