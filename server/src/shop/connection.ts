import { type Expression, type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { createShopClient, type ShopClient } from './client';
import { ShopError } from './errors';
import { SHOP_SYNC_KINDS } from './tables';
import type { ShopConnection, ShopTransportOptions } from './transport';

type RateLimit = ShopTransportOptions['rateLimit'];

export const shopConnectionSchema = z.object({
  baseUrl: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/(\/api\/v1)?\/*$/, '')),
  organizerSlug: z.string().trim().min(1),
  token: z.string().trim().min(1),
  salesChannel: z.string().trim().min(1),
});

/** Stores or replaces the organisation's connection, and makes every sync due. */
export async function setShopConnection(
  { database, secretCipher }: Pick<ServerContext, 'database' | 'secretCipher'>,
  organisationId: string,
  connection: ShopConnection,
): Promise<void> {
  const { token, ...address } = shopConnectionSchema.parse(connection);
  const values = { ...address, encryptedToken: secretCipher.encrypt(token) };
  await database
    .insertInto('shopConnections')
    .values({ organisationId, ...values })
    .onConflict((conflict) => conflict.column('organisationId').doUpdateSet(values))
    .execute();
  await database
    .insertInto('shopSyncStates')
    .values(SHOP_SYNC_KINDS.map((kind) => ({ organisationId, kind })))
    .onConflict((conflict) =>
      conflict
        .columns(['organisationId', 'kind'])
        .doUpdateSet({ dueAt: new Date(), modifiedSince: null, importCheckpoint: null }),
    )
    .execute();
}

const rateLimitsByContext = new WeakMap<ServerContext, Map<string, RateLimit>>();

function getRateLimit(context: ServerContext, organisationId: string): RateLimit {
  const rateLimits = rateLimitsByContext.get(context) ?? new Map<string, RateLimit>();
  const rateLimit = rateLimits.get(organisationId) ?? { blockedUntilMs: 0 };
  rateLimitsByContext.set(context, rateLimits.set(organisationId, rateLimit));
  return rateLimit;
}

export type StoredShopConnection = Omit<ShopConnection, 'token'> & { encryptedToken: string };
type ClientOptions = Pick<ShopTransportOptions, 'timeoutMs' | 'rateLimitWaitSignal'>;

/** A subquery, so that a sale reads the connection with its order. */
export function selectShopConnection(
  organisationId: Expression<string>,
): RawBuilder<StoredShopConnection | null> {
  return sql`(
    select json_build_object('baseUrl', base_url, 'organizerSlug', organizer_slug,
      'encryptedToken', encrypted_token, 'salesChannel', sales_channel)
    from shop_connections where shop_connections.organisation_id = ${organisationId}
  )`;
}

/** Throws the `ShopError` `unauthorized` if `connection` is null. */
export function createStoredShopClient(
  context: ServerContext,
  organisationId: string,
  connection: StoredShopConnection | null,
  options: ClientOptions,
): ShopClient {
  if (!connection) {
    throw new ShopError('unauthorized', `organisation ${organisationId} has no shop connection`);
  }
  return createShopClient(
    { ...connection, token: context.secretCipher.decrypt(connection.encryptedToken) },
    {
      ...options,
      dispatcher: context.httpDispatcher,
      rateLimit: getRateLimit(context, organisationId),
    },
  );
}

/** Throws the `ShopError` `unauthorized` if the organisation has no connection. */
export async function getShopClient(
  context: ServerContext,
  organisationId: string,
  options: ClientOptions = {},
): Promise<ShopClient> {
  const { connection } = await context.database
    .selectNoFrom(selectShopConnection(sql.val(organisationId)).as('connection'))
    .executeTakeFirstOrThrow();
  return createStoredShopClient(context, organisationId, connection, options);
}
