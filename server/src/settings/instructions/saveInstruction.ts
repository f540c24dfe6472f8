import type {Instruction} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {assertNameIsUnique} from '../recordNameQueries.ts';
import {upsertInstruction} from './instructionQueries.ts';

export async function saveInstruction(
  context: CommandContext,
  instruction: Instruction,
): Promise<Instruction> {
  const {id, label} = instruction;
  await assertNameIsUnique(context, 'instructions', id, label);

  context.publishChange({type: 'settings_changed'});
  return trackChanges(context, 'instruction', [id], () =>
    upsertInstruction(context, instruction),
  );
}
