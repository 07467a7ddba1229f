import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { DATEV_APP, type DatevState } from './state';

type Fields = Record<string, string | undefined>;

const MIN_STATE_LENGTH = 20;

/** The sign-in page grants every valid request at once. */
export function registerOauthRoutes(app: FastifyInstance, state: DatevState): void {
  const requestsByCode = new Map<string, Fields>();

  app.get<{ Querystring: Fields }>('/login.datev.de/openid/authorize', ({ query }, reply) => {
    const isValid =
      query.client_id === DATEV_APP.clientId &&
      query.code_challenge_method === 'S256' &&
      [query.state, query.nonce].every((value) => (value?.length ?? 0) >= MIN_STATE_LENGTH);
    if (!isValid) return reply.status(400).send({ error: 'invalid_request' });
    const code = randomUUID();
    requestsByCode.set(code, query);
    return reply.redirect(
      `${query.redirect_uri}?${new URLSearchParams({ code, state: query.state ?? '' })}`,
    );
  });

  /** A code and a refresh token each work once. */
  function consumeGrant({
    code = '',
    code_verifier: verifier = '',
    refresh_token: refreshToken = '',
    ...form
  }: Fields): string[] | undefined {
    const request = requestsByCode.get(code);
    const refreshedScopes = state.refreshTokens.get(refreshToken);
    requestsByCode.delete(code);
    state.refreshTokens.delete(refreshToken);
    if (form.grant_type === 'refresh_token') return refreshedScopes;
    const isProven =
      request?.code_challenge === createHash('sha256').update(verifier).digest('base64url') &&
      request.redirect_uri === form.redirect_uri;
    return isProven ? request.scope?.split(' ') : undefined;
  }

  app.post<{ Body: Fields }>('/api.datev.de/token', ({ body, headers }, reply) => {
    if (
      headers.authorization !== `Basic ${btoa(`${DATEV_APP.clientId}:${DATEV_APP.clientSecret}`)}`
    ) {
      return reply.status(401).send({ error: 'invalid_client' });
    }
    const scopes = consumeGrant(body);
    if (!scopes) return reply.status(400).send({ error: 'invalid_grant' });
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    state.accessTokens.set(accessToken, scopes);
    state.refreshTokens.set(refreshToken, scopes);
    return {
      token_type: 'Bearer',
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: state.faults.accessTokenLifetimeSeconds,
    };
  });

  app.post<{ Body: Fields }>('/api.datev.de/revoke', ({ body }) => {
    state.refreshTokens.delete(body.token ?? '');
    return {};
  });
}
