/** Simulates the subset of the fiskaltrust POS System API v2 that the server uses. */
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { CashboxCredentials } from '@/server/src/fiscal/middleware/client';
import { type BookedReceipt, Cashbox } from './cashbox';
import { createCertifiedKey } from './certificates';
import {
  createJsonReply,
  createProblemReply,
  readJournal,
  type Reply,
  signReceipt,
} from './replies';

export type { BookedReceipt };

export interface FiscalFaults {
  /** Drops each connection before reading its request. */
  isUnreachable: boolean;
  isTseDown: boolean;
  /** Delays each reply, after the request was executed. */
  delayMs: number;
  /** Answers each new request with the error state and this reason. */
  refusal: string | null;
}

const NO_FISCAL_FAULTS: FiscalFaults = {
  isUnreachable: false,
  isTseDown: false,
  delayMs: 0,
  refusal: null,
};

/** Methods without `middlewareCashboxId` apply to all cashboxes. */
export interface FiscalSimulator {
  url: string;
  /** Sets up a cashbox with its own TSE, as the provider does in the portal. */
  createCashbox(): CashboxCredentials;
  /** In booking order per cashbox. `reference` is the fiscal record's id. */
  listReceipts(middlewareCashboxId?: string): BookedReceipt[];
  getFaults(): FiscalFaults;
  setFaults(faults: Partial<FiscalFaults>, middlewareCashboxId?: string): void;
  /** Executes the next request, then drops its connection. */
  loseNextReply(): void;
  stop(): Promise<void>;
}

interface CashboxAccount {
  credentials: CashboxCredentials;
  cashbox: Cashbox;
  faults: FiscalFaults;
  operations: Map<string, { body: string; reply: Reply }>;
}

function executeRequest(account: CashboxAccount, request: IncomingMessage, body: string): Reply {
  const { cashbox, credentials, faults, operations } = account;
  const { 'x-operation-id': operationId, ...headers } = request.headers;
  if (headers['x-cashbox-accesstoken'] !== credentials.accessToken) {
    return createProblemReply(401, 'The access token is invalid.');
  }
  if (typeof operationId !== 'string' || !headers['x-possystem-id']) {
    return createProblemReply(400, 'x-operation-id and x-possystem-id are required.');
  }
  if (request.url === '/v2/echo') return createJsonReply(body);
  if (request.url === '/v2/journal') return readJournal(cashbox, body);
  if (request.url !== '/v2/sign') return createProblemReply(404, 'Unknown endpoint.');

  const operation = operations.get(operationId) ?? {
    body,
    reply: signReceipt(cashbox, body, faults),
  };
  operations.set(operationId, operation);
  return operation.body === body
    ? operation.reply
    : createProblemReply(409, 'The operation id was used with another body.');
}

function sendReply(response: ServerResponse, { statusCode, contentType, body }: Reply): void {
  response.writeHead(statusCode, { 'content-type': contentType });
  if (typeof body === 'string') response.end(body);
  else body.pipe(response);
}

export async function startFiscalSimulator({ port = 0 } = {}): Promise<FiscalSimulator> {
  const authority = createCertifiedKey('Simulated TSE CA');
  const accounts = new Map<string, CashboxAccount>();
  const defaultFaults = { ...NO_FISCAL_FAULTS };
  let isNextReplyLost = false;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const account = accounts.get(String(request.headers['x-cashbox-id']));
    const { isUnreachable, delayMs } = account?.faults ?? defaultFaults;
    if (isUnreachable) return void response.destroy();
    if (!account) return sendReply(response, createProblemReply(401, 'The cashbox is unknown.'));

    const reply = executeRequest(account, request, await readText(request));
    if (isNextReplyLost) {
      isNextReplyLost = false;
      return void response.destroy();
    }
    if (delayMs > 0) await delay(delayMs, undefined, { ref: false });
    sendReply(response, reply);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) =>
      sendReply(response, createProblemReply(400, error.message)),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v2`;

  function selectAccounts(middlewareCashboxId: string | undefined): CashboxAccount[] {
    return [...accounts.values()].filter(
      ({ cashbox }) => !middlewareCashboxId || cashbox.id === middlewareCashboxId,
    );
  }

  return {
    url,
    createCashbox() {
      const cashbox = new Cashbox(randomUUID(), authority);
      const credentials = {
        baseUrl: url,
        middlewareCashboxId: cashbox.id,
        accessToken: randomBytes(32).toString('base64'),
        posSystemId: randomUUID(),
      };
      const faults = { ...defaultFaults };
      accounts.set(cashbox.id, { credentials, cashbox, faults, operations: new Map() });
      return credentials;
    },
    listReceipts: (middlewareCashboxId) =>
      selectAccounts(middlewareCashboxId).flatMap(({ cashbox }) => cashbox.receipts),
    getFaults: () => ({ ...defaultFaults }),
    setFaults(faults, middlewareCashboxId) {
      if (!middlewareCashboxId) Object.assign(defaultFaults, faults);
      for (const account of selectAccounts(middlewareCashboxId)) {
        Object.assign(account.faults, faults);
      }
    },
    loseNextReply() {
      isNextReplyLost = true;
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
