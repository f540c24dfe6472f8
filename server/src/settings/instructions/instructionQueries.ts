import type {Instruction, Page, PageQuery, Shipment} from '@tramo/domain';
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

const INSTRUCTION_COLUMNS =
  'id, label, require_photo, require_signature, require_scan, active';

export function getInstruction(
  scope: CompanyScope,
  instructionId: string,
): Promise<Instruction> {
  return queryRecord(
    scope,
    'instruction',
    instructionId,
    `SELECT ${INSTRUCTION_COLUMNS} FROM instructions WHERE company_id = $1 AND id = $2`,
  );
}

export async function listInstructions(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<Instruction>> {
  const rows = await queryRows<Instruction>(
    db,
    `SELECT ${INSTRUCTION_COLUMNS}
     FROM instructions
     WHERE company_id = $1
       AND ($2::uuid IS NULL OR (label, id) > (SELECT label, id FROM instructions WHERE company_id = $1 AND id = $2))
     ORDER BY label, id
     LIMIT $3 + 1`,
    [companyId, cursor, limit],
  );
  return createPage(rows, limit);
}

/** The shipment's instruction applies, or else its client's default. */
export async function findInstructionLabel(
  {db, companyId}: CompanyScope,
  {instructionId, clientId}: Shipment,
): Promise<string | null> {
  const instruction = await queryOptionalRow<{label: string}>(
    db,
    `SELECT label FROM instructions
     WHERE company_id = $1
       AND id = coalesce($2, (SELECT default_instruction_id FROM clients WHERE company_id = $1 AND id = $3))`,
    [companyId, instructionId, clientId],
  );
  return instruction?.label ?? null;
}

export function upsertInstruction(
  {db, companyId}: CompanyScope,
  {id, label, requirePhoto, requireSignature, requireScan, active}: Instruction,
): Promise<Instruction> {
  return queryRow(
    db,
    `INSERT INTO instructions (company_id, id, label, require_photo, require_signature, require_scan, active)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (company_id, id) DO UPDATE
     SET label = $3, require_photo = $4, require_signature = $5, require_scan = $6, active = $7
     RETURNING ${INSTRUCTION_COLUMNS}`,
    [companyId, id, label, requirePhoto, requireSignature, requireScan, active],
  );
}

export function deleteInstruction(
  scope: CompanyScope,
  id: string,
): Promise<boolean> {
  return deleteIfUnreferenced(scope, 'instructions', id);
}
