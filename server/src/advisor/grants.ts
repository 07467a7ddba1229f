import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { getGrantState, MAX_GRANT_DAY_COUNT } from '@/domain/advisor';
import type { AdvisorGrant, GrantRequest } from '@/domain/api/advisor';
import { ApiError } from '@/domain/api/errors';
import { type AuditActor, writeAuditEntry } from '../accounts/audit-log';
import { createToken } from '../accounts/credentials';
import type { ServerContext } from '../context';
import { enqueueTask } from '../jobs/task';
import { createGrantUrl } from './links';
import { sendGrantMailTask } from './send-task';

/** Newest first. `id` narrows the list to one grant. */
export async function listGrants(
  context: ServerContext,
  organisationId: string,
  id?: string,
): Promise<AdvisorGrant[]> {
  const query = context.database
    .selectFrom('advisorGrants')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('advisorAccesses')
        .select('accessedAt')
        .whereRef('grantId', '=', 'advisorGrants.id')
        .where('outcome', '=', 'served')
        .orderBy('advisorAccesses.id', 'desc')
        .limit(1)
        .as('lastAccessAt'),
    )
    .where('organisationId', '=', organisationId)
    .orderBy('createdAt', 'desc');
  const rows = await (id ? query.where('id', '=', id) : query).execute();
  return rows.map((row) => {
    const state = getGrantState(row, new Date());
    return {
      id: row.id,
      email: row.email,
      state,
      mailState: row.mailState,
      createdAt: row.createdAt.toISOString(),
      expiresAt: row.expiresAt.toISOString(),
      revokedAt: row.revokedAt?.toISOString() ?? null,
      lastAccessAt: row.lastAccessAt?.toISOString() ?? null,
      url: state === 'active' ? createGrantUrl(context, row) : null,
    };
  });
}

/** Throws `not_found`. */
export async function getGrant(
  context: ServerContext,
  organisationId: string,
  id: string,
): Promise<AdvisorGrant> {
  const [grant] = await listGrants(context, organisationId, id);
  if (!grant) throw new ApiError('not_found', `Advisor grant ${id} does not exist`);
  return grant;
}

function checkExpiry(expiresAt: string): void {
  const dayCount = (Date.parse(expiresAt) - Date.now()) / millisecondsInDay;
  if (dayCount > 0 && dayCount <= MAX_GRANT_DAY_COUNT) return;
  throw new ApiError(
    'grant_expiry_invalid',
    `expiresAt ${expiresAt} is not within the next ${MAX_GRANT_DAY_COUNT} days`,
    { maxDayCount: MAX_GRANT_DAY_COUNT },
  );
}

export async function createGrant(
  context: ServerContext,
  actor: AuditActor,
  { id = randomUUID(), ...request }: GrantRequest,
): Promise<AdvisorGrant> {
  checkExpiry(request.expiresAt);
  const { organisationId } = actor;
  const { token, tokenHash } = createToken();
  const encryptedToken = context.secretCipher.encrypt(token);
  await context.database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('advisorGrants')
      .values({ ...request, id, organisationId, tokenHash, encryptedToken })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return;
    await enqueueTask(transaction, sendGrantMailTask, insertedRow);
    await writeAuditEntry(transaction, actor, 'advisor_grant_created', {
      id,
      name: request.email,
      expiresAt: request.expiresAt,
    });
  });
  return getGrant(context, organisationId, id);
}

/** Leaves a revoked grant as it is. */
export async function revokeGrant(
  context: ServerContext,
  actor: AuditActor,
  id: string,
): Promise<AdvisorGrant> {
  await context.database.transaction().execute(async (transaction) => {
    const revokedRow = await transaction
      .updateTable('advisorGrants')
      .set({ revokedAt: new Date() })
      .where('organisationId', '=', actor.organisationId)
      .where('id', '=', id)
      .where('revokedAt', 'is', null)
      .returning(['id', 'email as name'])
      .executeTakeFirst();
    if (revokedRow) await writeAuditEntry(transaction, actor, 'advisor_grant_revoked', revokedRow);
  });
  return getGrant(context, actor.organisationId, id);
}
