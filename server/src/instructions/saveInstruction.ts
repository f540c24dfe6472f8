import type {Instruction} from '@tramo/domain';
import type {CommandContext} from '../context.ts';
import {assertNameIsUnique} from '../settings/assertNameIsUnique.ts';
import {upsertInstruction} from './instructionQueries.ts';

export async function saveInstruction(
  context: CommandContext,
  instruction: Instruction,
): Promise<Instruction> {
  const {id, label} = instruction;
  await assertNameIsUnique(context, 'instructions', id, label);

  context.publishChange({type: 'settings_changed'});
  return upsertInstruction(context, instruction);
}
