import {formatCell, getComparisonKey, type ImportCells} from '@tramo/domain';
import type {FileLine} from './mapColumns.ts';
import {addQuantities} from './parseQuantity.ts';

/** Lines that disagree on one of these are not one shipment. */
const IDENTITY_FIELDS = [
  'addressText',
  'postalCode',
  'recipientName',
  'type',
  'serviceDate',
] as const;
const SUMMED_FIELDS = [
  'weightLb',
  'volumeFt3',
  'boxCount',
  'collectAmount',
] as const;
type SummedField = (typeof SUMMED_FIELDS)[number];

type Order = [FileLine, ...FileLine[]];

function getCellKey(cells: ImportCells, field: keyof ImportCells): string {
  return getComparisonKey(formatCell(cells[field]));
}

function agreesWithOrder({cells}: FileLine, order: Order): boolean {
  const orderCells = (order.find(line => line.cells.addressText) ?? order[0])
    .cells;
  return IDENTITY_FIELDS.every(
    field =>
      !cells[field] ||
      !orderCells[field] ||
      getCellKey(cells, field) === getCellKey(orderCells, field),
  );
}

/**
 * An item belongs to the order above when it has neither a code nor a destination. So does one with
 * nothing but a code, under a package line that lists no item of its own.
 */
function continuesOrder(
  {cells, hasItem}: FileLine,
  [firstLine]: Order,
): boolean {
  if (!hasItem) {
    return false;
  }
  return cells.trackingCode
    ? !firstLine.hasItem && Object.keys(cells).length === 1
    : !cells.addressText && !cells.recipientName;
}

function groupLines(lines: FileLine[]): Order[] {
  const orders: Order[] = [];
  const ordersByCode = new Map<string, Order>();
  for (const line of lines) {
    const code = formatCell(line.cells.trackingCode);
    const namedOrder = ordersByCode.get(code);
    const previousOrder = orders.at(-1);
    if (namedOrder && agreesWithOrder(line, namedOrder)) {
      namedOrder.push(line);
    } else if (previousOrder && continuesOrder(line, previousOrder)) {
      previousOrder.push(line);
    } else {
      const order: Order = [line];
      orders.push(order);
      // A later line can lack the tracking code, and then has the order number in its place.
      [code, line.orderNumber]
        .filter(key => key && !ordersByCode.has(key))
        .forEach(key => ordersByCode.set(key, order));
    }
  }
  return orders;
}

function mergeOrder(order: Order, perItemFields: SummedField[]): FileLine {
  const [firstLine] = order;
  const cells = order.reduce<ImportCells>(
    (merged, line) => ({...line.cells, ...merged}),
    {},
  );
  for (const field of perItemFields.filter(field => field in cells)) {
    cells[field] = addQuantities(order.map(line => line.cells[field] ?? ''));
  }
  // One canceled item does not cancel the others.
  const hasLineToShip = order.some(
    line => line.cells.addressText && line.hasStatus && !line.detectedExclusion,
  );
  return {
    ...firstLine,
    cells,
    sourceColumns: [...new Set(order.flatMap(line => line.sourceColumns))],
    misalignedText:
      order.find(line => line.misalignedText)?.misalignedText ?? null,
    detectedExclusion: hasLineToShip
      ? undefined
      : order.find(line => line.detectedExclusion)?.detectedExclusion,
  };
}

/**
 * Returns one line per order. A quantity is added up when it varies within any order of the file;
 * otherwise it is the order's total, repeated on each line.
 */
export function mergeItemLines(lines: FileLine[]): FileLine[] {
  const orders = groupLines(lines);
  const perItemFields = SUMMED_FIELDS.filter(field =>
    orders.some(
      order => new Set(order.flatMap(line => line.cells[field] ?? [])).size > 1,
    ),
  );
  return orders.map(order => mergeOrder(order, perItemFields));
}
