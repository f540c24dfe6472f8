import {DomainError} from '@tramo/domain';
import {getCompany} from '../../accounts/companies/companyQueries.ts';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {Caller, ServerDependencies} from '../../platform/context.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {findKeyOwner, updateLastUse} from './apiKeyQueries.ts';

/** Distinguishes a key from an access token. */
export const API_KEY_PREFIX = 'tramo_';

/** Reads the key on every request, so that a revocation or its client's deactivation applies at once. */
export async function authenticateApiKey(
  {pool, clock}: ServerDependencies,
  key: string,
): Promise<Caller> {
  const owner = await findKeyOwner(pool, computeSha256(key));
  if (!owner) {
    throw new DomainError('invalid_token', 'The API key is unknown or revoked');
  }
  const {apiKeyId, companyId, clientId} = owner;
  const scope = {db: pool, companyId, now: clock.now()};
  const client = await getClient(scope, clientId);
  if (!client.active) {
    throw new DomainError(
      'account_disabled',
      `The client of API key ${apiKeyId} is inactive`,
    );
  }

  await updateLastUse(scope, apiKeyId);
  return {
    actor: {id: apiKeyId, role: 'apiKey'},
    accessScope: {type: 'client', clientId},
    company: await getCompany(scope, scope.now),
  };
}
