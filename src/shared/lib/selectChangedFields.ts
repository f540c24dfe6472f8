import type {FieldValues} from 'react-hook-form';

/** An update sends only these, so that it keeps what another user changed while the form was open. */
export function selectChangedFields<Values>(
  record: FieldValues,
  values: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values as FieldValues).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  ) as Partial<Values>;
}
