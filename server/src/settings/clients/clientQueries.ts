import type {Client, Page, PageQuery} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  createPage,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../platform/db/query.ts';
import {
  deleteIfUnreferenced,
  queryRecord,
} from '../../platform/db/queryRecord.ts';

const CLIENT_COLUMNS =
  'id, company_id, name, default_instruction_id, code_prefix, active';

export function getClient(
  scope: CompanyScope,
  clientId: string,
): Promise<Client> {
  return queryRecord(
    scope,
    'client',
    clientId,
    `SELECT ${CLIENT_COLUMNS} FROM clients WHERE company_id = $1 AND id = $2`,
  );
}

export function findClientByCodePrefix(
  {db, companyId}: CompanyScope,
  codePrefix: string,
): Promise<Client | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${CLIENT_COLUMNS} FROM clients WHERE company_id = $1 AND upper(code_prefix) = upper($2)`,
    [companyId, codePrefix],
  );
}

export async function listClients(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<Client>> {
  const rows = await queryRows<Client>(
    db,
    `SELECT ${CLIENT_COLUMNS}
     FROM clients
     WHERE company_id = $1
       AND ($2::uuid IS NULL OR (name, id) > (SELECT name, id FROM clients WHERE company_id = $1 AND id = $2))
     ORDER BY name, id
     LIMIT $3 + 1`,
    [companyId, cursor, limit],
  );
  return createPage(rows, limit);
}

export function upsertClient(
  {db, companyId}: CompanyScope,
  {
    id,
    name,
    defaultInstructionId,
    active,
    codePrefix,
  }: Omit<Client, 'companyId'>,
): Promise<Client> {
  return queryRow(
    db,
    `INSERT INTO clients (company_id, id, name, default_instruction_id, active, code_prefix)
     VALUES ($1, $2, $3, $4, $5, nullif($6, ''))
     ON CONFLICT (company_id, id)
     DO UPDATE SET name = $3, default_instruction_id = $4, active = $5, code_prefix = excluded.code_prefix
     RETURNING ${CLIENT_COLUMNS}`,
    [companyId, id, name, defaultInstructionId, active, codePrefix],
  );
}

export function deleteClient(
  scope: CompanyScope,
  id: string,
): Promise<boolean> {
  return deleteIfUnreferenced(scope, 'clients', id);
}
