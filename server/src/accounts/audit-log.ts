import type { AuditPage } from '@/domain/api/administration';
import type { Database } from '../database/schema';

const PAGE_SIZE = 50;

/** A `Principal` fits. `cashier` is null for the provider's CLI. */
export interface AuditActor {
  organisationId: string;
  cashier: { id: string; name: string } | null;
}

/**
 * Call it in the transaction of the change. `action` is snake_case, such as `cashier_renamed`. The
 * app shows `details.name` and `details.reason`. `details` must hold no secret and no buyer data.
 */
export async function writeAuditEntry(
  database: Database,
  { organisationId, cashier }: AuditActor,
  action: string,
  details: Record<string, unknown> = {},
): Promise<void> {
  await database
    .insertInto('auditLog')
    .values({
      organisationId,
      cashierId: cashier?.id,
      cashierName: cashier?.name,
      action,
      details: JSON.stringify(details),
    })
    .execute();
}

/** Newest first. */
export async function listAuditEntries(
  database: Database,
  organisationId: string,
  beforeId = Number.MAX_SAFE_INTEGER,
): Promise<AuditPage> {
  const rows = await database
    .selectFrom('auditLog')
    .select(['id', 'createdAt', 'action', 'cashierName', 'details'])
    .where('organisationId', '=', organisationId)
    .where('id', '<', beforeId)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const entries = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { entries, nextBeforeId: rows.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
}
