import {randomUUID} from 'node:crypto';
import {utils, write} from '@e965/xlsx';
import {checkImportRows} from '@tramo/domain';
import {parseManifest} from '@tramo/server/imports/parseManifest.ts';
import {SAMPLE_DEPOT} from '../../dev/sample/streetGrid.ts';
import {ADDRESS, buildCsv} from './builders.ts';

/** A cell is a value or a SheetJS cell object. `sheetProperties` apply to every sheet. */
export function buildWorkbook(rowsBySheetName, sheetProperties = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(
      workbook,
      {...utils.aoa_to_sheet(rows), ...sheetProperties},
      name,
    );
  }
  return {
    name: 'orders.xlsx',
    bytes: write(workbook, {type: 'buffer', bookSST: true}),
  };
}

/** Parses `file` for a company without shipments. Each error is `[row, field, code]`. */
export async function parseFile(
  file,
  {country = 'US', unitSystem = 'imperial', namedRecords = [], ...choices} = {},
) {
  const clientId = randomUUID();
  const manifest = await parseManifest({
    file,
    clientId,
    namedRecords,
    choices,
    company: {
      country,
      currency: 'USD',
      unitSystem,
      timeZone: 'America/Puerto_Rico',
      today: '2027-01-07',
      homeDepot: SAMPLE_DEPOT,
    },
  });
  const rows = checkImportRows(
    manifest.rows,
    {clientId, defaultType: 'delivery', serviceDate: '2027-01-07'},
    {codeOwners: [], namedRecords},
  );
  return {
    ...manifest.layout,
    shipments: rows.flatMap(row => row.shipment ?? []),
    trackingCodes: rows.map(row => row.shipment?.trackingCode),
    exclusionReasons: rows.map(row => row.exclusionReason),
    errors: rows.flatMap(({errors}) =>
      errors.map(({row, field, code}) => [row, field, code]),
    ),
  };
}

/** Parses otherwise valid rows. `headers` and each of `rows` are separated by semicolons. */
export function parseColumns(headers, ...rows) {
  return parseFile(
    buildCsv(
      `Tracking;Address;${headers}`,
      ...rows.map((row, index) => `A${index};${ADDRESS};${row}`),
    ),
  );
}
