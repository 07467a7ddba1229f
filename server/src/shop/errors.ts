import { z } from 'zod';

/**
 * `unreachable`: no reply, a 5xx status or an unreadable reply; a write may have been executed.
 * `busy`: 409 or 429; nothing was executed. `rejected`: any other refusal of the request's content.
 */
export type ShopErrorKind =
  | 'unreachable'
  | 'busy'
  | 'unauthorized'
  | 'not_found'
  | 'seat_taken'
  | 'quota_exceeded'
  | 'duplicate_code'
  | 'duplicate_secret'
  | 'rejected';

interface ShopErrorDetails {
  positionIndexes?: number[];
  retryAfterMs?: number;
  isReplyInvalid?: boolean;
  isRouteMissing?: boolean;
}

export class ShopError extends Error {
  readonly kind: ShopErrorKind;
  /** For a refused order: the indexes of the positions that `kind` applies to. */
  readonly positionIndexes: number[];
  /** From `Retry-After`; 0 if the shop named no delay. */
  readonly retryAfterMs: number;
  /** The shop answered with success, but not in the expected format. */
  readonly isReplyInvalid: boolean;
  /** A 404 without JSON: from a reverse proxy whose shop is down, or a version without the route. */
  readonly isRouteMissing: boolean;

  constructor(kind: ShopErrorKind, message: string, details: ShopErrorDetails = {}) {
    super(message);
    this.name = 'ShopError';
    this.kind = kind;
    this.positionIndexes = details.positionIndexes ?? [];
    this.retryAfterMs = details.retryAfterMs ?? 0;
    this.isReplyInvalid = details.isReplyInvalid ?? false;
    this.isRouteMissing = details.isRouteMissing ?? false;
  }

  /** Whether the request says nothing about its content and should be repeated later. */
  get isTransient(): boolean {
    return this.kind === 'unreachable' || this.kind === 'busy' || this.kind === 'unauthorized';
  }
}

export function isShopError(error: unknown, ...kinds: ShopErrorKind[]): error is ShopError {
  return error instanceof ShopError && (kinds.length === 0 || kinds.includes(error.kind));
}

const MAX_MESSAGE_LENGTH = 500;
const positionErrorsSchema = z.object({ positions: z.array(z.unknown()) });

/** The shop has no error codes. The field decides first, then the English message. */
function classifyErrors(errors: unknown): ShopErrorKind {
  const fieldNames = Object.keys(errors ?? {});
  const text = JSON.stringify(errors ?? null);
  if (fieldNames.includes('code') && text.includes('already in use')) return 'duplicate_code';
  if (fieldNames.includes('secret')) return 'duplicate_secret';
  if (fieldNames.includes('seat') && text.includes('is not available')) return 'seat_taken';
  if (/The seat .* is no longer available/.test(text)) return 'seat_taken';
  if (/not enough quota|no longer available/.test(text)) return 'quota_exceeded';
  return 'rejected';
}

const POSITION_ERROR_PRIORITY = ['seat_taken', 'quota_exceeded', 'duplicate_secret'] as const;

/** Converts the body of a 400 reply. `operation` names the request in the message. */
export function createRefusalError(operation: string, body: unknown): ShopError {
  const message = `${operation} was refused: ${JSON.stringify(body)}`.slice(0, MAX_MESSAGE_LENGTH);
  const positionKinds = positionErrorsSchema.safeParse(body).data?.positions.map(classifyErrors);
  if (!positionKinds) return new ShopError(classifyErrors(body), message);
  const kind = POSITION_ERROR_PRIORITY.find((candidate) => positionKinds.includes(candidate));
  const positionIndexes = positionKinds.flatMap((other, index) => (other === kind ? [index] : []));
  return new ShopError(kind ?? 'rejected', message, { positionIndexes });
}
