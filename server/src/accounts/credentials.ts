import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { ServerConfig } from '../config';
import { deriveKey } from '../secret-cipher';

const TOKEN_BYTES = 32;

/** A token is random, so a fast hash protects it as well as a slow one. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function createToken(): { token: string; tokenHash: Buffer } {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

/** With this key in the hash, a copy of the database does not suffice to enumerate PINs. */
function getHashOptions(config: ServerConfig): { secret: Buffer } {
  return { secret: deriveKey(config.SECRET_KEY, 'credential-hashes') };
}

/** Hashes a password or a PIN with Argon2id. */
export function hashCredential(config: ServerConfig, credential: string): Promise<string> {
  return hash(credential.normalize('NFKC'), getHashOptions(config));
}

export function verifyCredential(
  config: ServerConfig,
  credentialHash: string,
  credential: string,
): Promise<boolean> {
  return verify(credentialHash, credential.normalize('NFKC'), getHashOptions(config));
}
