import {DomainError, type Client} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getInstruction} from '../instructions/instructionQueries.ts';
import {assertNameIsUnique} from '../recordNameQueries.ts';
import {findClientByCodePrefix, upsertClient} from './clientQueries.ts';

async function assertCodePrefixIsUnique(
  context: CommandContext,
  clientId: string,
  codePrefix: string,
): Promise<void> {
  const owner = await findClientByCodePrefix(context, codePrefix);
  if (owner && owner.id !== clientId) {
    throw new DomainError(
      'code_prefix_in_use',
      `Client ${owner.id} has codePrefix=${codePrefix}`,
      {fields: ['codePrefix'], name: owner.name},
    );
  }
}

export async function saveClient(
  context: CommandContext,
  client: Omit<Client, 'companyId'>,
): Promise<Client> {
  if (client.defaultInstructionId) {
    await getInstruction(context, client.defaultInstructionId);
  }
  await assertNameIsUnique(context, 'clients', client.id, client.name);
  if (client.codePrefix) {
    await assertCodePrefixIsUnique(context, client.id, client.codePrefix);
  }

  context.publishChange({type: 'settings_changed'});
  return trackChanges(context, 'client', [client.id], () =>
    upsertClient(context, client),
  );
}
