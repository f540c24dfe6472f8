import type {Client} from '../settings/client.ts';
import {appendCodeSuffix, getReservedCodes} from '../shipments/barcodes.ts';
import {
  createCodeIndex,
  listClaimedCodes,
  type CodeClaim,
  type CodeIndex,
} from '../shipments/codeOwners.ts';
import {
  acceptsCodePrefix,
  applyCodePrefix,
  replaceTrackingCodes,
} from '../shipments/originalCodes.ts';
import type {ShipmentWithBoxes} from '../shipments/shipment.ts';
import {getCodeKeys} from '../warehouse/codeCandidates.ts';
import type {ParsedRow} from './parsedRow.ts';
import {describeConflict, listDifferences} from './rowConflicts.ts';
import type {RowProblem} from './rowErrors.ts';

type ImportClient = Pick<Client, 'id' | 'codePrefix'>;

/** What a row's codes mean among the company's shipments and the file's other rows. */
interface CodeCheck {
  /** The codes under which the row is saved. */
  claim: CodeClaim;
  /** The shipment that the row updates, instead of creating one. */
  updatedShipmentId?: string;
  problem?: RowProblem;
}

/** The second shipment sent as `1001` is saved as `1001-R2`, and the third as `1001-R3`. */
function renameClaim(claim: CodeClaim, {listOwners}: CodeIndex): CodeClaim {
  for (let number = 2; ; number++) {
    const trackingCode = appendCodeSuffix(claim.trackingCode, `-R${number}`);
    if (listOwners(trackingCode).length === 0) {
      return replaceTrackingCodes(claim, {
        trackingCode,
        originalCode: claim.originalCode ?? claim.trackingCode,
      });
    }
  }
}

function getRowClaim(
  {shipment, codes: [code = '']}: ParsedRow,
  client: ImportClient,
): CodeClaim {
  return applyCodePrefix(
    {
      clientId: client.id,
      trackingCode: shipment?.trackingCode ?? code,
      boxCount: shipment?.boxCount ?? 1,
      barcodes: shipment?.barcodes,
    },
    client.codePrefix,
  );
}

/** Compares the row with the shipments that its client already sent under its code, and applies the user's answer. */
function checkEarlierShipments(
  row: ParsedRow,
  client: ImportClient,
  codeIndex: CodeIndex,
): CodeCheck {
  const field = 'trackingCode';
  const claim = getRowClaim(row, client);
  const earlierShipments = codeIndex.listEarlierShipments(claim);
  const latestShipment = earlierShipments.at(-1);
  if (!latestShipment) {
    return {claim};
  }

  const isResent = earlierShipments.some(
    shipment => listDifferences(row, shipment).length === 0,
  );
  if (isResent) {
    // A code that the user typed is a collision to correct, not a row that the client sent again.
    const {clientName} = latestShipment;
    return row.edits.trackingCode === undefined
      ? {claim, problem: {field, code: 'already_imported'}}
      : {claim, problem: {field, code: 'code_in_use', clientName}};
  }

  const conflict = describeConflict(row, latestShipment);
  const {resolution} = row.edits;
  const action =
    resolution?.shipmentId === latestShipment.id && resolution.action;
  if (action === 'save_as_new') {
    return {claim: renameClaim(claim, codeIndex)};
  }
  return action === 'update' && conflict.canUpdate
    ? {claim, updatedShipmentId: latestShipment.id}
    : {claim, problem: {field, code: 'shipment_differs', conflict}};
}

/** Returns the field that holds the claim's reserved code at `index`. */
function getCodeField(claim: CodeClaim, index: number): RowProblem['field'] {
  return index > 0 && claim.barcodes ? 'barcodes' : 'trackingCode';
}

/** Records the row's codes in `firstRowsByKey`, and reports one that an earlier row has. */
function reserveRowCodes(
  row: number,
  claim: CodeClaim,
  firstRowsByKey: Map<string, number>,
): RowProblem | undefined {
  let problem: RowProblem | undefined;
  for (const [index, code] of listClaimedCodes(claim).entries()) {
    for (const key of getCodeKeys(code)) {
      const firstRow = firstRowsByKey.get(key) ?? row;
      firstRowsByKey.set(key, firstRow);
      if (firstRow !== row) {
        const field = getCodeField(claim, index);
        problem ??= {field, code: 'duplicate_in_file', firstRow};
      }
    }
  }
  return problem;
}

function findUsedCode(
  {claim, updatedShipmentId}: CodeCheck,
  client: ImportClient,
  {listOwners}: CodeIndex,
): RowProblem | undefined {
  for (const [index, code] of getReservedCodes(claim).entries()) {
    const owner = listOwners(code).find(({id}) => id !== updatedShipmentId);
    if (owner) {
      const field = getCodeField(claim, index);
      return {
        field,
        code: 'code_in_use',
        clientName: owner.clientName,
        needsCodePrefix:
          field === 'trackingCode' &&
          owner.clientId !== client.id &&
          !client.codePrefix &&
          acceptsCodePrefix(claim.trackingCode),
      };
    }
  }
  return undefined;
}

function hasValidCode(row: ParsedRow): boolean {
  return row.codes.length > 0;
}

/** Returns the codes whose owners `checkRowCodes` needs, given the `codeOwners` that are known so far. */
export function listRowCodes(
  rows: ParsedRow[],
  client: ImportClient,
  codeOwners: ShipmentWithBoxes[],
): string[] {
  const codeIndex = createCodeIndex(codeOwners);
  return rows
    .filter(hasValidCode)
    .flatMap(row =>
      listClaimedCodes(checkEarlierShipments(row, client, codeIndex).claim),
    );
}

/** Returns a check, by row number, for each row that has a valid tracking code. */
export function checkRowCodes(
  rows: ParsedRow[],
  client: ImportClient,
  codeOwners: ShipmentWithBoxes[],
): Map<number, CodeCheck> {
  const codeIndex = createCodeIndex(codeOwners);
  const firstRowsByKey = new Map<string, number>();
  const checksByRow = new Map<number, CodeCheck>();
  for (const row of rows.filter(hasValidCode)) {
    const check = checkEarlierShipments(row, client, codeIndex);
    const problem =
      reserveRowCodes(row.row, check.claim, firstRowsByKey) ??
      check.problem ??
      findUsedCode(check, client, codeIndex);
    checksByRow.set(row.row, {...check, problem});
  }
  return checksByRow;
}
