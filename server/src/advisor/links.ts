import { hashToken } from '../accounts/credentials';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { createPublicUrl } from '../public-url';
import type { GrantRow } from './tables';

export function createGrantUrl({ config, secretCipher }: ServerContext, grant: GrantRow): string {
  return createPublicUrl(config, `/advisor/${secretCipher.decrypt(grant.encryptedToken)}`);
}

/** Also finds an expired or revoked grant. */
export function findGrantByToken(database: Database, token: string): Promise<GrantRow | undefined> {
  return database
    .selectFrom('advisorGrants')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
}
