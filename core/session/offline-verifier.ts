/**
 * Lets a cashier who has signed in on this device before sign in without the server. Verifier and
 * lockout are in secure storage, so restarting the app does not reset the attempts.
 */
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { AppThunk } from '@/core/thunk';
import type { Cashier } from '@/domain/api/accounts';
import { ApiError } from '@/domain/api/errors';
import { addFailedAttempt, MAX_PIN_ATTEMPTS, NO_PIN_LOCKOUT, type PinLockout } from '@/domain/pin';
import { assertPinUnlocked, createWrongPinError, parsePinRefusal } from '@/domain/pin-errors';
import type { SecureStorage } from '@/services/storage/storage';
import { type AccountCashier, verifierDeleted, verifierStored } from './slice';

const SALT_BYTES = 16;
// No count protects a 4-digit PIN from someone who can read the keychain, and Hermes interprets
// the hash function. The keychain and the lockout are the protection.
const ITERATION_COUNT = 1000;

interface Verifier {
  salt: string;
  hash: string;
  lockout: PinLockout;
}

function getVerifierKey({ accountId, cashierId }: AccountCashier): string {
  return `pin-verifier.${accountId}.${cashierId}`;
}

async function readVerifier(
  storage: SecureStorage,
  owner: AccountCashier,
): Promise<Verifier | null> {
  const json = await storage.getItem(getVerifierKey(owner));
  return json === null ? null : (JSON.parse(json) as Verifier);
}

function writeVerifier(
  storage: SecureStorage,
  owner: AccountCashier,
  verifier: Verifier,
): Promise<void> {
  return storage.setItem(getVerifierKey(owner), JSON.stringify(verifier));
}

async function hashPin(pin: string, salt: string): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: ITERATION_COUNT }));
}

export function storeVerifier(
  accountId: string,
  { id: cashierId, pinVersion }: Cashier,
  pin: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage, getRandomBytes }) => {
    const salt = bytesToHex(getRandomBytes(SALT_BYTES));
    const verifier = { salt, hash: await hashPin(pin, salt), lockout: NO_PIN_LOCKOUT };
    await writeVerifier(secureStorage, { accountId, cashierId }, verifier);
    dispatch(verifierStored({ accountId, cashierId, pinVersion }));
  };
}

/** Also locks the register if this cashier is signed in. */
export function deleteVerifier(owner: AccountCashier): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.removeItem(getVerifierKey(owner));
    dispatch(verifierDeleted(owner));
  };
}

/** Rejects as the server would, or with `offline_sign_in_unavailable`. */
export function verifyPinOffline(owner: AccountCashier, pin: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { secureStorage, getDeviceTime }) => {
    const verifier = await readVerifier(secureStorage, owner);
    if (!verifier) {
      throw new ApiError(
        'offline_sign_in_unavailable',
        `Cashier ${owner.cashierId} has no verifier`,
      );
    }
    const nowMs = getDeviceTime();
    assertPinUnlocked(verifier.lockout, nowMs);
    const isCorrect = (await hashPin(pin, verifier.salt)) === verifier.hash;
    const lockout = isCorrect ? NO_PIN_LOCKOUT : addFailedAttempt(verifier.lockout, nowMs);
    await writeVerifier(secureStorage, owner, { ...verifier, lockout });
    if (!isCorrect) throw createWrongPinError(lockout, nowMs);
  };
}

/** Adopts the server's count from a refused PIN, so that going offline gains no attempts. */
export function copyServerLockout(
  owner: AccountCashier,
  refusal: unknown,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { secureStorage, getDeviceTime }) => {
    const pinRefusal = parsePinRefusal(refusal);
    const verifier = await readVerifier(secureStorage, owner);
    if (!pinRefusal || !verifier) return;
    const { remainingAttemptCount, remainingLockMs } = pinRefusal;
    const lockout = {
      failedAttemptCount: MAX_PIN_ATTEMPTS - remainingAttemptCount,
      lockedUntilMs: remainingLockMs > 0 ? getDeviceTime() + remainingLockMs : null,
    };
    await writeVerifier(secureStorage, owner, { ...verifier, lockout });
  };
}
