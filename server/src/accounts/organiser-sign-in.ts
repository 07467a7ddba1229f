import type { loginEndpoint } from '@/domain/api/accounts';
import type { EndpointRequest, EndpointResponse } from '@/domain/api/endpoint';
import { ApiError } from '@/domain/api/errors';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { authenticateToken } from './authenticate';
import { createToken, hashCredential, verifyCredential } from './credentials';
import { limitLoginAttempt } from './login-limit';
import { findOrganisationByEmail, type OrganiserLogin } from './organisations';
import { getSession } from './session';

/** Returns the organisation's id. */
async function verifyLogin(
  { config, database }: ServerContext,
  { email, password }: OrganiserLogin,
): Promise<string> {
  const organisation = await findOrganisationByEmail(database, email);
  if (!organisation) {
    // Takes as long as a verification, so that the delay does not reveal which addresses exist.
    await hashCredential(config, password);
  } else if (await verifyCredential(config, organisation.passwordHash, password)) {
    return organisation.id;
  }
  throw new ApiError('wrong_login', 'email or password is wrong');
}

export async function signInDevice(
  context: ServerContext,
  login: EndpointRequest<typeof loginEndpoint>['body'],
  clientIp: string,
): Promise<EndpointResponse<typeof loginEndpoint>> {
  const { email, installationId, deviceName: name } = login;
  const organisationId = await limitLoginAttempt(context, { email, clientIp }, () =>
    verifyLogin(context, login),
  );
  const { token, tokenHash } = createToken();
  await context.database
    .insertInto('devices')
    .values({ organisationId, installationId, name, tokenHash })
    .onConflict((conflict) =>
      conflict.columns(['organisationId', 'installationId']).doUpdateSet({ name, tokenHash }),
    )
    .execute();
  return {
    token,
    session: await getSession(context.database, await authenticateToken(context, token)),
  };
}

export async function signOutDevice(database: Database, deviceId: string): Promise<void> {
  await database
    .updateTable('devices')
    .set({ tokenHash: null })
    .where('id', '=', deviceId)
    .execute();
}
