import { ApiError } from '@/domain/api/errors';
import type { ServerContext } from '../context';
import type { Principal, PrincipalCashier } from '../http/principal';
import { hashToken } from './credentials';

interface PrincipalRow extends Omit<Principal, 'cashier'> {
  cashier: (PrincipalCashier & { isActive: boolean }) | null;
}

// Every request runs this query, so it is a named statement that skips the query builder.
const PRINCIPAL_QUERY = {
  name: 'select-principal',
  text: `
    select
      d.organisation_id as "organisationId",
      o.time_zone as "timeZone",
      d.id as "deviceId",
      (select json_build_object('id', b.id, 'registerId', b.register_id,
          'bindingIndex', b.binding_index, 'numberPrefix', b.number_prefix)
        from register_bindings b where b.device_id = d.id and b.ended_at is null) as binding,
      (select json_build_object('id', c.id, 'name', c.name, 'rights', c.rights,
          'isActive', c.is_active)
        from cashiers c where c.id = token.cashier_id) as cashier
    from (
      select device_id, cashier_id from cashier_sessions where token_hash = $1
      union all
      select id, null from devices where token_hash = $1
    ) token
    join devices d on d.id = token.device_id and d.token_hash is not null
    join organisations o on o.id = d.organisation_id`,
};

/** Resolves a device or cashier token. Rights are read anew, so a change applies at once. */
export async function authenticateToken(context: ServerContext, token: string): Promise<Principal> {
  const { rows } = await context.pool.query<PrincipalRow>({
    ...PRINCIPAL_QUERY,
    values: [hashToken(token)],
  });
  const [principal] = rows;
  if (!principal) throw new ApiError('unauthenticated', 'Token is unknown or revoked');
  if (principal.cashier?.isActive === false) {
    throw new ApiError('cashier_deactivated', `Cashier ${principal.cashier.id} is deactivated`);
  }
  return principal;
}
