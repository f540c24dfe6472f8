import {addUnitToLabel, IMPORT_FIELDS} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {FormCard} from '@/shared/ui/FormCard';
import type {RowEditor} from '../model/useRowEditor';
import {CellField} from './CellField';

export function RowFields({editor}: {editor: RowEditor}): ReactElement {
  const {t} = useTranslation();
  const {unitSystem} = useFormatters();
  // Invalid fields come first, and keep that position once they are corrected.
  const [fields] = useState(() => [
    ...IMPORT_FIELDS.filter(field => editor.getError(field)),
    ...IMPORT_FIELDS.filter(field => !editor.getError(field)),
  ]);

  return (
    <FormCard>
      {fields.map(field => (
        <CellField
          key={field}
          field={field}
          label={addUnitToLabel(t(`importField.${field}`), field, unitSystem)}
          value={editor.getValue(field)}
          error={editor.getError(field)}
          onChange={value => editor.setValue(field, value)}
        />
      ))}
    </FormCard>
  );
}
