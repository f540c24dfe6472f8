import {assertPermission, type ImportBatch} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {saveClient} from '../settings/clients/saveClient.ts';
import {getOpenBatch} from './importQueries.ts';
import {getImportBatch} from './validateImport.ts';

/** Anyone who imports can give a client its first prefix. Changing it is an edit of the settings. */
export async function setCodePrefix(
  context: CommandContext,
  batchId: string,
  codePrefix: string,
): Promise<ImportBatch> {
  const {clientId} = await getOpenBatch(context, batchId);
  const client = await getClient(context, clientId);
  if (client.codePrefix && client.codePrefix !== codePrefix) {
    assertPermission(context.actor.role, 'editSettings');
  }

  await saveClient(context, {...client, codePrefix});
  return getImportBatch(context, batchId);
}
