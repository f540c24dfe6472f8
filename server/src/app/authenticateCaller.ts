import {getAccessScope} from '@tramo/domain';
import {authenticateUser} from '../accounts/sessions/authenticateUser.ts';
import {
  API_KEY_PREFIX,
  authenticateApiKey,
} from '../clients/api-keys/authenticateApiKey.ts';
import type {Caller, ServerDependencies} from '../platform/context.ts';

export async function authenticateCaller(
  dependencies: ServerDependencies,
  bearerToken: string,
): Promise<Caller> {
  if (bearerToken.startsWith(API_KEY_PREFIX)) {
    return authenticateApiKey(dependencies, bearerToken);
  }
  const {user, company} = await authenticateUser(dependencies, bearerToken);
  return {
    actor: {id: user.id, role: user.role},
    accessScope: getAccessScope(user),
    company,
  };
}
