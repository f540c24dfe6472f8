import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';
import {Field} from '@/shared/ui/Field';

export function ReadOnlyField({
  label,
  value,
}: {
  label: string;
  value: string | undefined;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Field label={label}>
      <AppText selectable color={value ? 'text' : 'muted'}>
        {value || t('records.notSet')}
      </AppText>
    </Field>
  );
}
