/** The authorisation code flow with PKCE. */
import { createHash, randomBytes } from 'node:crypto';
import type { Response } from 'undici';
import { z } from 'zod';
import type { AccountingVariant } from '@/domain/accounting';
import type { ServerConfig } from '../../config';
import type { ServerContext } from '../../context';
import { createPublicUrl } from '../../public-url';
import { getDatevUrl, sendRequest } from './http';

export const CALLBACK_PATH = '/accounting/callback';

const SCOPES: Record<AccountingVariant, string> = {
  connect: 'datev:accounting:extf-files-import datev:accounting:clients',
  online_company: 'accounting:dxso-jobs accounting:clients:read',
};

export interface DatevTokens {
  accessToken: string;
  expiresAtMs: number;
  /** Works once. */
  refreshToken: string;
}

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});

export function buildAuthorizeUrl(
  config: ServerConfig,
  request: { variant: AccountingVariant; clientId: string; state: string; codeVerifier: string },
): string {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: config.DATEV_CLIENT_ID ?? '',
    redirect_uri: createPublicUrl(config, CALLBACK_PATH),
    // The last two make the refresh token last 2 years instead of 11 hours.
    scope: `openid ${SCOPES[request.variant]} offline_access datev:iam:client:${request.clientId}`,
    state: request.state,
    nonce: randomBytes(24).toString('base64url'),
    code_challenge: createHash('sha256').update(request.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  return `${getDatevUrl(config, 'authorize')}?${query}`;
}

function postForm(
  context: ServerContext,
  service: 'token' | 'revoke',
  fields: Record<string, string>,
): Promise<Response> {
  const { DATEV_CLIENT_ID, DATEV_CLIENT_SECRET } = context.config;
  return sendRequest(context, getDatevUrl(context.config, service), {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${DATEV_CLIENT_ID}:${DATEV_CLIENT_SECRET}`)}` },
    body: new URLSearchParams(fields),
  });
}

async function requestTokens(
  context: ServerContext,
  fields: Record<string, string>,
): Promise<DatevTokens> {
  const body = tokenResponseSchema.parse(await (await postForm(context, 'token', fields)).json());
  const expiresAtMs = Date.now() + 1000 * body.expires_in;
  return { accessToken: body.access_token, refreshToken: body.refresh_token, expiresAtMs };
}

export function exchangeCode(
  context: ServerContext,
  code: string,
  codeVerifier: string,
): Promise<DatevTokens> {
  return requestTokens(context, {
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: createPublicUrl(context.config, CALLBACK_PATH),
  });
}

export function refreshTokens(context: ServerContext, refreshToken: string): Promise<DatevTokens> {
  return requestTokens(context, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

export async function revokeTokens(
  context: ServerContext,
  { refreshToken }: DatevTokens,
): Promise<void> {
  await (
    await postForm(context, 'revoke', { token: refreshToken, token_type_hint: 'refresh_token' })
  ).text();
}
