import {
  requireRecord,
  type Client,
  type NewClient,
  type Page,
  type PageQuery,
} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {
  createPage,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../db/query.ts';

const CLIENT_COLUMNS = 'id, company_id, name, default_instruction_id, active';

export async function getClient(
  {db, companyId}: CompanyScope,
  clientId: string,
): Promise<Client> {
  const client = await queryOptionalRow<Client>(
    db,
    `SELECT ${CLIENT_COLUMNS} FROM clients WHERE company_id = $1 AND id = $2`,
    [companyId, clientId],
  );
  return requireRecord(client, 'client', clientId);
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

export function insertClient(
  {db, companyId}: CompanyScope,
  {name, defaultInstructionId}: NewClient,
): Promise<Client> {
  return queryRow(
    db,
    `INSERT INTO clients (company_id, name, default_instruction_id)
     VALUES ($1, $2, $3)
     RETURNING ${CLIENT_COLUMNS}`,
    [companyId, name, defaultInstructionId],
  );
}
