import {createRecord, type LedgerEntry} from '@tramo/domain';

/** The entries of one day. A day can have none, after its work moved to another client. */
export interface EncodedEntries {
  entryCount: number;
  /** An object with one array per field, except `driverId`. */
  columnsJson: string;
  driverIdsByRouteId: Record<string, string | null> | null;
}

export function decodeEntries<Entry extends LedgerEntry>({
  entryCount,
  columnsJson,
  driverIdsByRouteId,
}: EncodedEntries): Entry[] {
  const columns = JSON.parse(columnsJson) as Record<string, unknown[]>;
  // As in `queryRows`, a copy of a complete object is faster than one that gains its keys.
  const emptyRow = createRecord(
    [...Object.keys(columns), 'driverId'],
    () => null,
  );
  const rows = Array.from(
    {length: entryCount},
    (): Record<string, unknown> => ({...emptyRow}),
  );
  for (const [name, values] of Object.entries(columns)) {
    rows.forEach((row, index) => (row[name] = values[index]));
  }
  const entries = rows as Entry[];
  for (const entry of entries) {
    entry.driverId =
      entry.routeId && (driverIdsByRouteId?.[entry.routeId] ?? null);
  }
  return entries;
}
