import {act, renderHook} from '@testing-library/react-native';
import {cancellationSchema, editableShipmentSchema} from '@tramo/domain';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {getFormatters} from '../i18n/formatters';
import {FormattersContext} from '../i18n/useFormatters';
import {useSchemaForm} from './useSchemaForm';

const REGION = {country: 'MX', unitSystem: 'metric'};
const i18n = createI18n('en', () => REGION);

function Providers({children}) {
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={getFormatters('en', REGION)}>
        {children}
      </FormattersContext>
    </I18nextProvider>
  );
}

async function getFieldError(schema, values, fieldName) {
  const {result} = renderHook(() => useSchemaForm(schema, values), {
    wrapper: Providers,
  });
  await act(() => result.current.trigger());
  return result.current.getFieldState(fieldName).error.message;
}

test("replaces a schema's own message", async () => {
  const message = await getFieldError(
    cancellationSchema,
    {reason: 'returned_to_client'},
    'receiverName',
  );

  expect(message).toBe('This is required.');
});

test("states a weight limit in the company's unit", async () => {
  const message = await getFieldError(
    editableShipmentSchema,
    {weightLb: 200_000},
    'weightLb',
  );

  expect(message).toBe('Must be 45,359 or less.');
});
