import type { Insertable } from 'kysely';
import type { AdvisorAccessPage } from '@/domain/api/advisor';
import type { Database } from '../database/schema';
import type { AdvisorTables } from './tables';

const PAGE_SIZE = 50;

export async function logAccess(
  database: Database,
  access: Insertable<AdvisorTables['advisorAccesses']>,
): Promise<void> {
  await database.insertInto('advisorAccesses').values(access).execute();
}

/** Newest first. The caller checks that the grant is its organisation's. */
export async function listAccesses(
  database: Database,
  grantId: string,
  beforeId = Number.MAX_SAFE_INTEGER,
): Promise<AdvisorAccessPage> {
  const rows = await database
    .selectFrom('advisorAccesses')
    .select(['id', 'resource', 'subject', 'outcome', 'clientIp', 'accessedAt'])
    .where('grantId', '=', grantId)
    .where('id', '<', beforeId)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return {
    accesses: rows.map((row) => ({ ...row, accessedAt: row.accessedAt.toISOString() })),
    nextBeforeId: rows[PAGE_SIZE - 1]?.id ?? null,
  };
}
