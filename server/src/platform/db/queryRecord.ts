import {requireRecord} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {queryOptionalRow} from './query.ts';

/** Runs a statement that takes the company as $1 and `id` as $2. Throws `not_found` when it returns no row. */
export async function queryRecord<Row>(
  {db, companyId}: CompanyScope,
  resource: string,
  id: string,
  text: string,
): Promise<Row> {
  return requireRecord(
    await queryOptionalRow<Row>(db, text, [companyId, id]),
    resource,
    id,
  );
}
