import type {ActivityChange, NewActivityEntry} from './activity.ts';

/** Keys and internal columns, which no user sets. Every other column of a tracked table is recorded. */
const UNTRACKED_FIELDS = [
  'id',
  'companyId',
  'creationOrder',
  'createdAt',
  'passwordVersion',
  'lastRouteNumber',
  'trackingSecret',
  'isDepotConfirmed',
  'isRegionConfirmed',
  'fittedTravelModel',
  'formerLabels',
  'keyHash',
  'lastUsedAt',
  'signingSecret',
  'leasedUntil',
];
/** An entry's `recordName` already names the party of a rate or of terms. */
const PARTY_FIELDS = ['partyType', 'partyId', 'clientId', 'driverId'];
const SECRET_FIELD = /hash|secret|token/i;

type Fields = Record<string, unknown>;

export interface RecordState extends Omit<
  NewActivityEntry,
  'action' | 'changes'
> {
  fields: Fields;
}

export function listTrackedFields({fields}: RecordState): string[] {
  return Object.keys(fields).filter(
    field =>
      !UNTRACKED_FIELDS.includes(field) &&
      !('partyId' in fields && PARTY_FIELDS.includes(field)),
  );
}

function listChanges(
  fields: string[],
  oldFields: Fields = {},
  newFields: Fields = {},
): ActivityChange[] {
  return fields
    .map(field => ({
      field,
      oldValue: oldFields[field] ?? null,
      newValue: newFields[field] ?? null,
    }))
    .filter(
      ({oldValue, newValue}) =>
        JSON.stringify(oldValue) !== JSON.stringify(newValue),
    )
    .map(change =>
      SECRET_FIELD.test(change.field)
        ? {...change, oldValue: null, newValue: null}
        : change,
    );
}

function getAction(
  oldState?: RecordState,
  newState?: RecordState,
): NewActivityEntry['action'] {
  if (!oldState) {
    return 'created';
  }
  return newState ? 'changed' : 'deleted';
}

/** Returns one entry for each record that was created, changed or deleted between the two snapshots. */
export function diffRecords(
  oldStates: RecordState[],
  newStates: RecordState[],
): NewActivityEntry[] {
  const oldStatesById = new Map(
    oldStates.map(state => [state.recordId, state]),
  );
  const newStatesById = new Map(
    newStates.map(state => [state.recordId, state]),
  );
  const latestStates = new Map([...oldStatesById, ...newStatesById]).values();

  return [...latestStates]
    .map(state => {
      const {recordType, recordId, recordName, rate} = state;
      const oldState = oldStatesById.get(recordId);
      const newState = newStatesById.get(recordId);
      return {
        recordType,
        recordId,
        recordName,
        rate,
        action: getAction(oldState, newState),
        changes: listChanges(
          listTrackedFields(state),
          oldState?.fields,
          newState?.fields,
        ),
      };
    })
    .filter(entry => entry.changes.length > 0);
}
