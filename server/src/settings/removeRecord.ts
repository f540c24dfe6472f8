import type {DeletionResult} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../platform/context.ts';

/** Deletes `record`, or deactivates it through `saveRecord` when other rows refer to it. */
export async function removeRecord<Item extends {id: string; active: boolean}>(
  context: CommandContext,
  deleteRecord: (scope: CompanyScope, id: string) => Promise<boolean>,
  record: Item,
  saveRecord: (context: CommandContext, record: Item) => Promise<Item>,
): Promise<DeletionResult<Item>> {
  const inactiveRecord = {...record, active: false};
  if (await deleteRecord(context, record.id)) {
    context.publishChange({type: 'settings_changed'});
    return {...inactiveRecord, deleted: true};
  }
  return {...(await saveRecord(context, inactiveRecord)), deleted: false};
}
