import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import type { Language } from '@/domain/language';
import { type AuditActor, writeAuditEntry } from '../accounts/audit-log';
import type { ServerContext } from '../context';
import type { CashierPrincipal } from '../http/principal';
import { createClientCaller, DatevError } from './datev/http';
import {
  buildAuthorizeUrl,
  type DatevTokens,
  exchangeCode,
  refreshTokens,
  revokeTokens,
} from './datev/oauth';
import { UPLOADERS } from './datev/uploaders';
import { getDatevClientId, requireSettings } from './settings';

const REQUEST_LIFETIME_MS = 10 * 60_000;
const TOKEN_MARGIN_MS = 2 * 60_000;

export interface LinkOutcome {
  result: 'linked' | 'expired' | 'refused' | 'service_missing';
  language: Language;
}

function hashState(state: string): string {
  return createHash('sha256').update(state).digest('hex');
}

async function storeTokens(
  { database, secretCipher }: ServerContext,
  link: { organisationId: string; clientId: string },
  tokens: DatevTokens,
): Promise<void> {
  const row = { ...link, encryptedTokens: secretCipher.encrypt(JSON.stringify(tokens)) };
  await database
    .insertInto('datevLinks')
    .values(row)
    .onConflict((conflict) => conflict.column('organisationId').doUpdateSet(row))
    .execute();
}

export async function startLink(
  { config, database, secretCipher }: ServerContext,
  { organisationId, cashier }: CashierPrincipal,
  language: Language,
): Promise<string> {
  if (!config.DATEV_CLIENT_ID)
    throw new ApiError('datev_unavailable', 'DATEV_CLIENT_ID is not set');
  const settings = await requireSettings(database, organisationId);
  const state = randomBytes(32).toString('base64url');
  const codeVerifier = randomBytes(32).toString('base64url');
  await database
    .deleteFrom('datevLinkRequests')
    .where('organisationId', '=', organisationId)
    .execute();
  await database
    .insertInto('datevLinkRequests')
    .values({
      stateHash: hashState(state),
      organisationId,
      cashierId: cashier.id,
      encryptedCodeVerifier: secretCipher.encrypt(codeVerifier),
      language,
      expiresAt: new Date(Date.now() + REQUEST_LIFETIME_MS),
    })
    .execute();
  return buildAuthorizeUrl(config, {
    ...settings,
    clientId: getDatevClientId(settings),
    state,
    codeVerifier,
  });
}

/** `code` is absent if the user declined at DATEV. A `state` works once. */
export async function completeLink(
  context: ServerContext,
  state: string,
  code?: string,
): Promise<LinkOutcome> {
  const { database, secretCipher, logger } = context;
  const request = await database
    .deleteFrom('datevLinkRequests')
    .using('cashiers')
    .whereRef('cashiers.id', '=', 'cashierId')
    .where('stateHash', '=', hashState(state))
    .returning([
      'cashiers.organisationId',
      'cashierId',
      'name',
      'encryptedCodeVerifier',
      'language',
      'expiresAt',
    ])
    .executeTakeFirst();
  if (!request || request.expiresAt < new Date())
    return { result: 'expired', language: request?.language ?? 'de' };
  const { organisationId, language } = request;
  if (!code) return { result: 'refused', language };

  const settings = await requireSettings(database, organisationId);
  const clientId = getDatevClientId(settings);
  let tokens;
  try {
    tokens = await exchangeCode(context, code, secretCipher.decrypt(request.encryptedCodeVerifier));
    const callClient = createClientCaller(context, clientId, tokens.accessToken);
    if (!(await UPLOADERS[settings.variant].isServiceAvailable(callClient)))
      return { result: 'service_missing', language };
  } catch (error) {
    logger.warn({ err: error, organisationId }, 'Linking DATEV failed');
    return { result: 'refused', language };
  }
  await storeTokens(context, { organisationId, clientId }, tokens);
  const actor = { organisationId, cashier: { id: request.cashierId, name: request.name } };
  await writeAuditEntry(database, actor, 'datev_linked', { name: clientId });
  return { result: 'linked', language };
}

/** The link ends here even if DATEV cannot be told. */
export async function endLink(context: ServerContext, actor: AuditActor): Promise<void> {
  const { database, secretCipher, logger } = context;
  const link = await database
    .deleteFrom('datevLinks')
    .where('organisationId', '=', actor.organisationId)
    .returningAll()
    .executeTakeFirst();
  if (!link) return;
  await writeAuditEntry(database, actor, 'datev_unlinked', { name: link.clientId });
  if (!link.encryptedTokens) return;
  await revokeTokens(context, JSON.parse(secretCipher.decrypt(link.encryptedTokens))).catch(
    (error: unknown) => logger.warn({ err: error }, 'Revoking the DATEV token failed'),
  );
}

/** Null without a working link to `clientId`. The caller holds the organisation's transfer lock. */
export async function getAccessToken(
  context: ServerContext,
  organisationId: string,
  clientId: string,
): Promise<string | null> {
  const { database, secretCipher } = context;
  const link = await database
    .selectFrom('datevLinks')
    .select('encryptedTokens')
    .where('organisationId', '=', organisationId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (!link?.encryptedTokens) return null;
  const storedTokens: DatevTokens = JSON.parse(secretCipher.decrypt(link.encryptedTokens));
  if (storedTokens.expiresAtMs > Date.now() + TOKEN_MARGIN_MS) return storedTokens.accessToken;

  const tokens = await refreshTokens(context, storedTokens.refreshToken).catch((error: unknown) => {
    if (error instanceof DatevError && error.status === 400) return null;
    throw error;
  });
  // Matches nothing if the manager has unlinked or linked again meanwhile.
  await database
    .updateTable('datevLinks')
    .set({ encryptedTokens: tokens && secretCipher.encrypt(JSON.stringify(tokens)) })
    .where('organisationId', '=', organisationId)
    .where('encryptedTokens', '=', link.encryptedTokens)
    .execute();
  return tokens?.accessToken ?? null;
}
