import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryOptionalRow} from '../platform/db/query.ts';
import type {SavedChoices} from './mapping/savedChoices.ts';

export function findSavedChoices(
  {db, companyId}: CompanyScope,
  clientId: string,
): Promise<SavedChoices | undefined> {
  return queryOptionalRow(
    db,
    'SELECT saved_mapping, saved_layouts FROM import_column_mappings WHERE company_id = $1 AND client_id = $2',
    [companyId, clientId],
  );
}

/** Keeps the client's choices for other headers and layouts, except for the layout of `replacedLayoutKey`. */
export function upsertSavedChoices(
  {db, companyId}: CompanyScope,
  clientId: string,
  {savedMapping, savedLayouts}: SavedChoices,
  replacedLayoutKey: string,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO import_column_mappings AS stored (company_id, client_id, saved_mapping, saved_layouts)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (company_id, client_id)
     DO UPDATE SET saved_mapping = stored.saved_mapping || excluded.saved_mapping,
                   saved_layouts = (stored.saved_layouts - $5::text) || excluded.saved_layouts`,
    [companyId, clientId, savedMapping, savedLayouts, replacedLayoutKey],
  );
}
