import {COLUMN_FIELDS, type ColumnField} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';
import {OptionSheet} from '@/shared/ui/OptionSheet';

interface ColumnRowProps {
  header: string;
  sample: string;
  field: ColumnField | null;
  onChange: (field: ColumnField | null) => void;
}

export function ColumnRow({
  header,
  sample,
  field,
  onChange,
}: ColumnRowProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  function getFieldLabel(value: ColumnField | null): string {
    return value ? t(`importField.${value}`) : t('importColumns.ignored');
  }

  return (
    <>
      <ListRow
        title={header}
        subtitle={sample}
        trailing={
          <Badge
            tone={field ? 'brand' : 'neutral'}
            label={getFieldLabel(field)}
          />
        }
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={header}
        message={sample}
        options={[null, ...COLUMN_FIELDS].map(value => ({
          value,
          label: getFieldLabel(value),
        }))}
        value={field}
        onChange={onChange}
      />
    </>
  );
}
