import {createHmac, randomUUID} from 'node:crypto';
import {
  assertClientIsActive,
  type CreatedApiKey,
  type NewApiKey,
} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import {computeSha256} from '../../platform/computeSha256.ts';
import type {CommandContext, RequestContext} from '../../platform/context.ts';
import {runCommand} from '../../platform/db/runCommand.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {
  getApiKey,
  insertApiKey,
  updateApiKeyAsRevoked,
} from './apiKeyQueries.ts';
import {API_KEY_PREFIX} from './authenticateApiKey.ts';

/**
 * A command's result is stored for its retries, so the key must stay out of it. It is derived from the request's
 * Idempotency-Key instead, which gives a retry the same key.
 */
export async function createApiKey(
  context: RequestContext,
  fields: NewApiKey,
): Promise<CreatedApiKey> {
  const nonce = context.idempotencyKey?.key ?? randomUUID();

  function deriveKey(apiKeyId: string): string {
    const digest = createHmac('sha256', context.dependencies.tokenSecret)
      .update(`api-key:${apiKeyId}:${nonce}`)
      .digest('hex');
    return `${API_KEY_PREFIX}${digest}`;
  }

  const apiKey = await runCommand(context, async commandContext => {
    assertClientIsActive(await getClient(commandContext, fields.clientId));
    const id = randomUUID();
    const keyHash = computeSha256(deriveKey(id));
    await trackChanges(commandContext, 'apiKey', [id], () =>
      insertApiKey(commandContext, {...fields, id, keyHash}),
    );
    return getApiKey(commandContext, id);
  });
  return {...apiKey, key: deriveKey(apiKey.id)};
}

export async function revokeApiKey(
  context: CommandContext,
  apiKeyId: string,
): Promise<void> {
  await getApiKey(context, apiKeyId);
  await trackChanges(context, 'apiKey', [apiKeyId], () =>
    updateApiKeyAsRevoked(context, apiKeyId),
  );
}
