import {
  assertSettlementCanClose,
  formatSettlementNumber,
  getElement,
  type Settlement,
  type SharedUnit,
  type SharedUnitChanges,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryRow,
  queryFilteredRows,
} from '../../platform/db/query.ts';
import {computeDrafts} from './computeDrafts.ts';
import {buildDraftWorkCondition} from './draftSql.ts';
import {getSettlement} from './readSettlements.ts';
import {getSettlementRow} from './settlementQueries.ts';

const COPIED_WORK_COLUMNS = `
  company_id, proof_id, party_id, date, route_id, shipment_id, reversed_number,
  tracking_code, recipient_name, address_text, postal_code, box_count, weight_lb, volume_ft3`;

async function takeNextNumber({
  db,
  companyId,
  company,
}: CommandContext): Promise<string> {
  const year = company.today.slice(0, 4);
  const {lastNumber} = await queryRow<{lastNumber: number}>(
    db,
    `INSERT INTO settlement_counters (company_id, year, last_number) VALUES ($1, $2, 1)
     ON CONFLICT (company_id, year) DO UPDATE SET last_number = settlement_counters.last_number + 1
     RETURNING last_number`,
    [companyId, year],
  );
  return formatSettlementNumber(year, lastNumber);
}

function storeClosedSettlement(
  {db, companyId}: CompanyScope,
  settlement: Settlement,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE settlements
     SET state = 'closed', number = $3, lines = $4, total = $5, currency = $6, party_name = $7,
         company_name = $8, closed_on = $9
     WHERE company_id = $1 AND id = $2`,
    [
      companyId,
      settlement.id,
      settlement.number,
      JSON.stringify(settlement.lines),
      settlement.total,
      settlement.currency,
      settlement.partyName,
      settlement.companyName,
      settlement.closedOn,
    ],
  );
}

async function recordSettledWork(
  {db, companyId}: CompanyScope,
  {id, partyId, periodFrom, periodTo}: Settlement,
): Promise<void> {
  await queryFilteredRows(
    db,
    `WITH work AS (
       DELETE FROM unsettled_work WHERE ${buildDraftWorkCondition('$2', '$3', '$4')} RETURNING ${COPIED_WORK_COLUMNS}
     )
     INSERT INTO settled_work (settlement_id, ${COPIED_WORK_COLUMNS}) SELECT $5, * FROM work`,
    [companyId, partyId, periodFrom, periodTo, id],
  );
}

function getUnitColumns(units: SharedUnit[]): string[][] {
  return [units.map(unit => unit.work.date), units.map(unit => unit.key)];
}

async function recordSettledUnits(
  {db, companyId}: CompanyScope,
  {id, partyId}: Settlement,
  {addedUnits, reversedUnits}: SharedUnitChanges,
): Promise<void> {
  await queryFilteredRows(
    db,
    `DELETE FROM settled_units
     WHERE company_id = $1 AND party_id = $2 AND (date, key) IN (SELECT * FROM unnest($3::date[], $4::text[]))`,
    [companyId, partyId, ...getUnitColumns(reversedUnits)],
  );
  await queryFilteredRows(
    db,
    `INSERT INTO settled_units (company_id, settlement_id, party_id, date, key)
     SELECT $1, $2, $3, * FROM unnest($4::date[], $5::text[])`,
    [companyId, id, partyId, ...getUnitColumns(addedUnits)],
  );
}

export async function closeSettlement(
  context: CommandContext,
  settlementId: string,
  expectedTotal: string,
): Promise<Settlement> {
  const row = await getSettlementRow(context, settlementId);
  const {preview, unitChanges} = getElement(
    await computeDrafts(context, [row]),
    0,
  );
  const draft = {...row, ...preview};
  assertSettlementCanClose(draft, expectedTotal);

  await storeClosedSettlement(context, {
    ...draft,
    number: await takeNextNumber(context),
    closedOn: context.company.today,
  });
  await recordSettledWork(context, draft);
  await recordSettledUnits(context, draft, unitChanges);
  context.publishChange({type: 'settlements_changed'});
  return getSettlement(context, settlementId);
}
