/** A request is matched as "METHOD /path?query". */
const ANY_WRITE = /^(POST|PATCH|DELETE) /;
const ORDER_CREATION = /^POST .*\/orders\/$/;
const MAX_LOGGED_REQUESTS = 5000;

export interface Reply {
  status: number;
  body?: string;
  retryAfterSeconds?: number;
}

interface NextFault {
  pattern: RegExp;
  /** Null: the request is executed and its reply is lost. */
  reply: Reply | null;
}

export interface FaultState {
  isDown: boolean;
  delayMs: number;
  rateLimitedUntilMs: number;
  nextFaults: NextFault[];
  requests: string[];
}

export interface FaultControls {
  /** While down, each connection is closed without a reply and nothing is executed. */
  setDown(isDown: boolean): void;
  isDown(): boolean;
  /** Each request waits this long before it is executed. */
  setDelay(delayMs: number): void;
  /** Executes the next matching request, by default any write, and closes the connection. */
  loseNextReply(pattern?: RegExp): void;
  /** Answers 429 to every request for this long. 0 ends the limit. */
  limitRate(retryAfterSeconds: number): void;
  /** Answers the next matching request with the 409 of a lock timeout. */
  timeOutNextLock(pattern?: RegExp): void;
  /** Answers the next order creation with 400, by default for an inactive item. */
  refuseNextOrder(body?: unknown): void;
  /** Answers the next matching request with `status` and `body`, without executing it. */
  refuseNextRequest(pattern: RegExp, status: number, body: unknown): void;
  clearFaults(): void;
  /** The latest requests as "METHOD /path?query", oldest first. */
  listRequests(): string[];
  clearRequests(): void;
}

export function createFaultState(): FaultState {
  return { isDown: false, delayMs: 0, rateLimitedUntilMs: 0, nextFaults: [], requests: [] };
}

export function createBusyReply(status: number, detail: string, retryAfterSeconds: number): Reply {
  return { status, body: JSON.stringify({ detail }), retryAfterSeconds };
}

export function logRequest({ requests }: FaultState, requestLine: string): void {
  if (requests.push(requestLine) > 2 * MAX_LOGGED_REQUESTS) requests.splice(0, MAX_LOGGED_REQUESTS);
}

export function takeNextFault(faults: FaultState, requestLine: string): NextFault | undefined {
  const index = faults.nextFaults.findIndex(({ pattern }) => pattern.test(requestLine));
  return index === -1 ? undefined : faults.nextFaults.splice(index, 1)[0];
}

export function createFaultControls(faults: FaultState): FaultControls {
  return {
    setDown(isDown) {
      faults.isDown = isDown;
    },
    isDown: () => faults.isDown,
    setDelay(delayMs) {
      faults.delayMs = delayMs;
    },
    loseNextReply(pattern = ANY_WRITE) {
      faults.nextFaults.push({ pattern, reply: null });
    },
    limitRate(retryAfterSeconds) {
      faults.rateLimitedUntilMs = Date.now() + retryAfterSeconds * 1000;
    },
    timeOutNextLock(pattern = ANY_WRITE) {
      const detail = 'The server was too busy to process your request. Please try again.';
      faults.nextFaults.push({ pattern, reply: createBusyReply(409, detail, 5) });
    },
    refuseNextOrder(body = { positions: [{ item: ['The specified item is not active.'] }] }) {
      const reply = { status: 400, body: JSON.stringify(body) };
      faults.nextFaults.push({ pattern: ORDER_CREATION, reply });
    },
    refuseNextRequest(pattern, status, body) {
      faults.nextFaults.push({ pattern, reply: { status, body: JSON.stringify(body) } });
    },
    clearFaults() {
      Object.assign(faults, createFaultState(), { requests: faults.requests });
    },
    listRequests: () => [...faults.requests],
    clearRequests() {
      faults.requests = [];
    },
  };
}
