import type { Address, Organisation } from '@/domain/api/accounts';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/schema';
import { writeAuditEntry } from './audit-log';
import { hashCredential } from './credentials';
import { clearLoginAttempts } from './login-limit';

export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

export interface OrganiserLogin {
  email: string;
  password: string;
}

export interface NewOrganisation extends OrganiserLogin {
  name: string;
  timeZone?: string;
}

function toAddress(
  street: string | null,
  postalCode: string | null,
  city: string | null,
): Address | null {
  return street && postalCode && city ? { street, postalCode, city } : null;
}

export async function getOrganisation(database: Database, id: string): Promise<Organisation> {
  const row = await database
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    id,
    name: row.name,
    timeZone: row.timeZone,
    address: toAddress(row.street, row.postalCode, row.city),
    taxNumber: row.taxNumber,
    vatId: row.vatId,
    venueName: row.venueName,
    venueAddress: toAddress(row.venueStreet, row.venuePostalCode, row.venueCity),
  };
}

export function findOrganisationByEmail(
  database: Database,
  email: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  return database
    .selectFrom('organisations')
    .select(['id', 'passwordHash'])
    .where('loginEmail', '=', email.toLowerCase())
    .executeTakeFirst();
}

/**
 * Runs `change` in a transaction, one at a time per organisation, so that rules over several rows
 * hold: one manager remains, names are unique, number prefixes are consecutive.
 */
export function changeMasterData<Result>(
  database: Database,
  organisationId: string,
  change: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // This lock mode does not block inserts that refer to the organisation.
    await transaction
      .selectFrom('organisations')
      .select('id')
      .where('id', '=', organisationId)
      .forNoKeyUpdate()
      .execute();
    return change(transaction);
  });
}

/** Returns the id of the new organisation. */
export async function createOrganisation(
  { config, database }: ServerContext,
  { name, email, password, timeZone = DEFAULT_TIME_ZONE }: NewOrganisation,
): Promise<string> {
  const passwordHash = await hashCredential(config, password);
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('organisations')
      .values({ name, loginEmail: email.toLowerCase(), passwordHash, timeZone })
      .returning('id')
      .executeTakeFirstOrThrow();
    const actor = { organisationId: id, cashier: null };
    await writeAuditEntry(transaction, actor, 'organisation_created', { name });
    return id;
  });
}

/** Signs out every device. Each keeps its register and its outbox for the next sign-in. */
export async function resetLogin(
  context: ServerContext,
  organisationId: string,
  { email, password }: OrganiserLogin,
): Promise<void> {
  const { config, database } = context;
  const passwordHash = await hashCredential(config, password);
  await changeMasterData(database, organisationId, async (transaction) => {
    await transaction
      .updateTable('organisations')
      .set({ loginEmail: email.toLowerCase(), passwordHash })
      .where('id', '=', organisationId)
      .execute();
    await transaction
      .updateTable('devices')
      .set({ tokenHash: null })
      .where('organisationId', '=', organisationId)
      .execute();
    await writeAuditEntry(transaction, { organisationId, cashier: null }, 'login_reset');
  });
  await clearLoginAttempts(context, email);
}

/** For the provider only: it is not scoped to one organisation. */
export function listOrganisations(
  database: Database,
): Promise<{ id: string; loginEmail: string; name: string }[]> {
  return database
    .selectFrom('organisations')
    .select(['id', 'loginEmail', 'name'])
    .orderBy('name')
    .execute();
}
