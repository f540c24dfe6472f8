import {DomainError, foldText} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {queryRows} from '../platform/db/query.ts';

const NAME_COLUMNS = {
  clients: 'name',
  zones: 'name',
  instructions: 'label',
  failure_reasons: 'label',
} as const;

/** Pickers and import files identify a record by name, without regard to letter case or accents. */
export async function assertNameIsUnique(
  {db, companyId}: CommandContext,
  table: keyof typeof NAME_COLUMNS,
  id: string,
  name: string,
): Promise<void> {
  const column = NAME_COLUMNS[table];
  const otherRecords = await queryRows<{name: string}>(
    db,
    `SELECT ${column} AS name FROM ${table} WHERE company_id = $1 AND id <> $2`,
    [companyId, id],
  );
  const duplicate = otherRecords.find(
    record => foldText(record.name) === foldText(name),
  );
  if (duplicate) {
    throw new DomainError(
      'name_in_use',
      `Another record in ${table} has ${column}=${duplicate.name}`,
      {fields: [column], name: duplicate.name},
    );
  }
}
