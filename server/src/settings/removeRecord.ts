import type {ActivityRecordType, DeletionResult} from '@tramo/domain';
import {trackChanges} from '../accounts/activity/trackChanges.ts';
import type {CommandContext, CompanyScope} from '../platform/context.ts';

/** Deletes `record`, or deactivates it through `saveRecord` when other rows refer to it. */
export async function removeRecord<Item extends {id: string; active: boolean}>(
  context: CommandContext,
  recordType: ActivityRecordType,
  deleteRecord: (scope: CompanyScope, id: string) => Promise<boolean>,
  record: Item,
  saveRecord: (context: CommandContext, record: Item) => Promise<Item>,
): Promise<DeletionResult<Item>> {
  const inactiveRecord = {...record, active: false};
  const isDeleted = await trackChanges(context, recordType, [record.id], () =>
    deleteRecord(context, record.id),
  );
  if (isDeleted) {
    context.publishChange({type: 'settings_changed'});
    return {...inactiveRecord, deleted: true};
  }
  return {...(await saveRecord(context, inactiveRecord)), deleted: false};
}
