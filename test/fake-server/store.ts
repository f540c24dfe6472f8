import {randomUUID} from 'node:crypto';
import {
  DEFAULT_FAILURE_REASONS,
  getLocalDate,
  requireRecord,
} from '@tramo/domain';
import {testClock} from '../support/testClock.ts';

/** Returns a map of records by id. */
function createTable(resource) {
  const records = new Map();
  return {
    listRecords: () => [...records.values()],
    findRecord: id => records.get(id),
    getRecord: id => requireRecord(records.get(id), resource, id),

    /** Inserts or replaces a record, and generates its id when it has none. */
    saveRecord(fields) {
      const record = {id: randomUUID(), ...fields};
      records.set(record.id, record);
      return record;
    },
  };
}

const TABLE_NAMES = [
  'users',
  'clients',
  'instructions',
  'zones',
  'failureReasons',
  'shipments',
  'imports',
  'routes',
  'stops',
  'media',
  'proofs',
  'proofRequests',
  'rates',
  'settlements',
];

/** Returns the data of one company. */
export function createCompanyStore(settings) {
  const store = {
    company: {
      id: randomUUID(),
      currency: 'USD',
      unitSystem: 'imperial',
      firstWeekday: 7,
      maxAttempts: 3,
      distanceMode: 'warn',
      distanceLimitM: 200,
      today: getLocalDate(testClock.now(), settings.timeZone),
      ...settings,
    },
    ...Object.fromEntries(TABLE_NAMES.map(name => [name, createTable(name)])),
  };
  DEFAULT_FAILURE_REASONS[settings.locale].forEach(label =>
    store.failureReasons.saveRecord({label, active: true}),
  );
  return store;
}

/** Returns the records whose fields equal the defined values of `filter`, as one page. */
export function createFilteredPage(records, filter = {}) {
  const conditions = Object.entries(filter).filter(
    ([, value]) => value !== undefined,
  );
  return {
    items: records.filter(record =>
      conditions.every(([field, value]) => record[field] === value),
    ),
    nextCursor: null,
  };
}
