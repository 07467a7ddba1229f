import { fetch, type RequestInit, type Response } from 'undici';
import type { ServerConfig } from '../../config';
import type { ServerContext } from '../../context';

const TIMEOUT_MS = 30_000;
const MAX_DETAIL_LENGTH = 500;

const ADDRESSES = {
  authorize: ['login.datev.de/openid/authorize', 'login.datev.de/openidsandbox/authorize'],
  token: ['api.datev.de/token', 'sandbox-api.datev.de/token'],
  revoke: ['api.datev.de/revoke', 'sandbox-api.datev.de/revoke'],
  clients: [
    'accounting-clients.api.datev.de/platform/v2',
    'accounting-clients.api.datev.de/platform-sandbox/v2',
  ],
  extf: [
    'accounting-extf-files.api.datev.de/platform/v3',
    'accounting-extf-files.api.datev.de/platform-sandbox/v3',
  ],
  dxso: [
    'accounting-dxso-jobs.api.datev.de/platform/v2',
    'accounting-dxso-jobs.api.datev.de/platform-sandbox/v2',
  ],
} as const;

export type DatevService = keyof typeof ADDRESSES;

export function getDatevUrl(
  { DATEV_ENVIRONMENT, DATEV_PROXY_URL }: ServerConfig,
  service: DatevService,
): string {
  const [productionAddress, sandboxAddress] = ADDRESSES[service];
  const address = DATEV_ENVIRONMENT === 'sandbox' ? sandboxAddress : productionAddress;
  return DATEV_PROXY_URL
    ? `${DATEV_PROXY_URL.replace(/\/$/, '')}/${address}`
    : `https://${address}`;
}

/** DATEV answered with an error status. Without an answer, `fetch` throws its own error. */
export class DatevError extends Error {
  readonly status: number;

  constructor(status: number, body: string) {
    super(`HTTP ${status} ${body}`.slice(0, MAX_DETAIL_LENGTH));
    this.status = status;
  }
}

export async function sendRequest(
  context: ServerContext,
  url: string,
  init: RequestInit,
): Promise<Response> {
  const response = await fetch(url, {
    ...init,
    dispatcher: context.httpDispatcher,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new DatevError(response.status, await response.text());
  return response;
}

/** Calls a path below `/clients/{clientId}` of one service. */
export type CallClient = (
  service: 'clients' | 'extf' | 'dxso',
  path: string,
  init?: Pick<RequestInit, 'method' | 'body'> & { headers?: Record<string, string> },
) => Promise<Response>;

export function createClientCaller(
  context: ServerContext,
  clientId: string,
  accessToken: string,
): CallClient {
  return (service, path, init) =>
    sendRequest(context, `${getDatevUrl(context.config, service)}/clients/${clientId}${path}`, {
      ...init,
      headers: {
        ...init?.headers,
        authorization: `Bearer ${accessToken}`,
        'x-datev-client-id': context.config.DATEV_CLIENT_ID ?? '',
      },
    });
}
