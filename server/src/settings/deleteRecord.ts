import type {DeletionResult} from '@tramo/domain';
import pg from 'pg';
import type {CommandContext} from '../platform/context.ts';
import {executeStatement} from '../platform/db/query.ts';

const FOREIGN_KEY_VIOLATION = '23503';

type SettingsTable =
  'users' | 'clients' | 'zones' | 'instructions' | 'failure_reasons';

/** The foreign keys decide what is referenced, so a new table needs no change here. */
async function deleteIfUnreferenced(
  {db, companyId}: CommandContext,
  table: SettingsTable,
  id: string,
): Promise<boolean> {
  await executeStatement(db, 'SAVEPOINT before_delete', []);
  try {
    await executeStatement(
      db,
      `DELETE FROM ${table} WHERE company_id = $1 AND id = $2`,
      [companyId, id],
    );
    return true;
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === FOREIGN_KEY_VIOLATION
    ) {
      await executeStatement(db, 'ROLLBACK TO SAVEPOINT before_delete', []);
      return false;
    }
    throw error;
  }
}

/** Deletes `record`, or deactivates it through `saveRecord` when other rows refer to it. */
export async function deleteRecord<Item extends {id: string; active: boolean}>(
  context: CommandContext,
  table: SettingsTable,
  record: Item,
  saveRecord: (context: CommandContext, record: Item) => Promise<Item>,
): Promise<DeletionResult<Item>> {
  const inactiveRecord = {...record, active: false};
  if (await deleteIfUnreferenced(context, table, record.id)) {
    context.publishChange({type: 'settings_changed'});
    return {...inactiveRecord, deleted: true};
  }
  return {...(await saveRecord(context, inactiveRecord)), deleted: false};
}
