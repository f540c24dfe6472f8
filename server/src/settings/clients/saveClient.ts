import type {Client} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {getInstruction} from '../instructions/instructionQueries.ts';
import {assertNameIsUnique} from '../recordNameQueries.ts';
import {upsertClient} from './clientQueries.ts';

export async function saveClient(
  context: CommandContext,
  client: Omit<Client, 'companyId'>,
): Promise<Client> {
  if (client.defaultInstructionId) {
    await getInstruction(context, client.defaultInstructionId);
  }
  await assertNameIsUnique(context, 'clients', client.id, client.name);

  context.publishChange({type: 'settings_changed'});
  return upsertClient(context, client);
}
