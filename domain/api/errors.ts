import { z } from 'zod';
import { accountingErrorStatuses } from './accounting';
import { accountErrorStatuses } from './accounts';
import { advisorErrorStatuses } from './advisor';
import { cardTerminalErrorStatuses } from './card-terminal';
import { cashBookErrorStatuses } from './cash-book';
import { exportErrorStatuses } from './exports';
import { fiscalErrorStatuses } from './fiscal';
import { orderSearchErrorStatuses } from './order-search';
import { orderErrorStatuses } from './orders';
import { seatErrorStatuses } from './seats';

/** The HTTP status of each error code. The app translates the code, never the message. */
const ERROR_STATUSES = {
  // Status 0: the app received no usable reply, so the request may or may not have been executed.
  network_error: 0,
  timeout: 0,
  invalid_response: 0,
  // The app raises these two itself, from what it has stored.
  holder_name_unavailable: 409,
  ticket_not_synced: 409,
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  ...accountErrorStatuses,
  ...accountingErrorStatuses,
  ...advisorErrorStatuses,
  ...cardTerminalErrorStatuses,
  ...cashBookErrorStatuses,
  ...exportErrorStatuses,
  ...fiscalErrorStatuses,
  ...orderSearchErrorStatuses,
  ...orderErrorStatuses,
  ...seatErrorStatuses,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

/** An `ApiError` as plain data, for Redux actions and device storage. */
export interface ApiFailure {
  code: ErrorCode;
  status: number;
  message: string;
  /** Values that the app shows or acts on; also the interpolation values of the translation. */
  details?: Record<string, unknown>;
}

export class ApiError extends Error implements ApiFailure {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details?: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

/** Converts anything thrown to plain data. An error of another class becomes `internal_error`. */
export function toApiFailure(error: unknown): ApiFailure {
  const { code, status, message, details } =
    error instanceof ApiError ? error : new ApiError('internal_error', String(error));
  return { code, status, message, details };
}

/** Whether the same request can succeed later without any change. */
export function isTransientFailure({ status }: ApiFailure): boolean {
  return status === 0 || status === 429 || status >= 500;
}
