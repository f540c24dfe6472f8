import type {FieldValues} from 'react-hook-form';

/** An update sends only these, so that it keeps what another user changed while the form was open. */
export function selectChangedFields(
  record: FieldValues,
  values: FieldValues,
): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );
}
