import {
  diffRecords,
  idSchema,
  type ActivityRecordType,
  type NewActivityEntry,
  type RecordState,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  findRecordNames,
  insertActivityEntries,
  listRecordStates,
  type ActivityScope,
} from './activityQueries.ts';

/** Names stay readable after a record is renamed or deleted. */
async function replaceIdsWithNames(
  scope: CompanyScope,
  entries: NewActivityEntry[],
): Promise<NewActivityEntry[]> {
  const ids = entries
    .flatMap(entry => entry.changes)
    .flatMap(({oldValue, newValue}) => [oldValue, newValue].flat())
    .flatMap(value => idSchema.safeParse(value).data ?? []);
  const names = await findRecordNames(scope, ids);

  function replaceIds(value: unknown): unknown {
    return Array.isArray(value)
      ? value.map(replaceIds)
      : (names.get(value) ?? value);
  }

  return entries.map(entry => ({
    ...entry,
    changes: entry.changes.map(({field, oldValue, newValue}) => ({
      field,
      oldValue: replaceIds(oldValue),
      newValue: replaceIds(newValue),
    })),
  }));
}

/** Records in Activity how the records of `keys` differ from `oldStates`. Without those, it records their creation. */
export async function recordActivity(
  scope: ActivityScope,
  recordType: ActivityRecordType,
  keys: string[],
  oldStates: RecordState[] = [],
): Promise<void> {
  const entries = diffRecords(
    oldStates,
    await listRecordStates(scope, recordType, keys),
  );
  await insertActivityEntries(scope, await replaceIdsWithNames(scope, entries));
}

/** Records in Activity what `write` does to some records. `keys` are their ids or, for rates and terms, those of their parties. */
export async function trackChanges<Result>(
  scope: ActivityScope,
  recordType: ActivityRecordType,
  keys: string[],
  write: () => Promise<Result>,
): Promise<Result> {
  const oldStates = await listRecordStates(scope, recordType, keys);
  const result = await write();
  await recordActivity(scope, recordType, keys, oldStates);
  return result;
}
