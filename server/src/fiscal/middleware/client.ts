/** The HTTP client of the fiscal middleware. */
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { stringify } from 'lossless-json';
import { type Dispatcher, request } from 'undici';
import { TAR_JOURNAL_TYPE, toTicks } from './protocol';
import type { CashboxIdentity } from './requests';
import { parseSignResponse, type SignOutcome } from './responses';

/** After any other status the request may have been executed. */
const REFUSAL_STATUSES = [400, 401, 403, 409, 500];
const ECHO_TIMEOUT_MS = 10_000;
const JOURNAL_TIMEOUT_MS = 15 * 60_000;
const MAX_REASON_LENGTH = 300;

export interface CashboxCredentials extends CashboxIdentity {
  baseUrl: string;
  accessToken: string;
}

export interface SignOperation {
  operationId: string;
  requestBody: string;
  timeoutMs: number;
}

export interface MiddlewareClient {
  /** Rejects unless the middleware accepts the credentials. It does not contact the TSE. */
  echo(): Promise<void>;
  /** Never rejects. */
  sign(operation: SignOperation): Promise<SignOutcome>;
  /** The TSE logs that closings stored from `from` to `to`, inclusive, as a TAR. May be empty. */
  streamTarJournal(range: { from: Date; to: Date }): Promise<Readable>;
}

function describeErrorResponse(statusCode: number, text: string): string {
  const [, detail = ''] = /"detail"\s*:\s*"((?:[^"\\]|\\.)*)"/.exec(text) ?? [];
  return `HTTP ${statusCode} ${detail}`.trim().slice(0, MAX_REASON_LENGTH);
}

export function createMiddlewareClient(
  credentials: CashboxCredentials,
  dispatcher: Dispatcher,
  signal?: AbortSignal,
): MiddlewareClient {
  function post(path: string, operation: SignOperation): Promise<Dispatcher.ResponseData> {
    return request(credentials.baseUrl.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-cashbox-id': credentials.middlewareCashboxId,
        'x-cashbox-accesstoken': credentials.accessToken,
        'x-possystem-id': credentials.posSystemId,
        'x-operation-id': operation.operationId,
      },
      body: operation.requestBody,
      headersTimeout: operation.timeoutMs,
      bodyTimeout: operation.timeoutMs,
      dispatcher,
      signal,
    });
  }

  async function query(
    path: string,
    content: object,
    timeoutMs: number,
  ): Promise<Dispatcher.ResponseData['body']> {
    const operation = { operationId: randomUUID(), requestBody: stringify(content) as string };
    const { statusCode, body } = await post(path, { ...operation, timeoutMs });
    if (statusCode < 300) return body;
    const reason = describeErrorResponse(statusCode, await body.text());
    throw new Error(`The fiscal middleware refused POST ${path}: ${reason}`);
  }

  return {
    async echo() {
      await (await query('/echo', { Message: 'Foyer' }, ECHO_TIMEOUT_MS)).dump();
    },

    async sign(operation) {
      try {
        const { statusCode, body } = await post('/sign', operation);
        const text = await body.text();
        if (statusCode < 300) return parseSignResponse(text);
        const kind = REFUSAL_STATUSES.includes(statusCode) ? 'refused' : 'unanswered';
        return { kind, reason: describeErrorResponse(statusCode, text) };
      } catch (error) {
        const { message, code = 'no reply' } = error as NodeJS.ErrnoException;
        return { kind: 'unanswered', reason: (message || code).slice(0, MAX_REASON_LENGTH) };
      }
    },

    streamTarJournal({ from, to }) {
      const journal = { ftJournalType: TAR_JOURNAL_TYPE, From: toTicks(from), To: toTicks(to) };
      return query('/journal', journal, JOURNAL_TIMEOUT_MS);
    },
  };
}
