import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/shared/ui/Badge';

export function MissingCountBadge({count}: {count: number}): ReactElement {
  const {t} = useTranslation();
  return count > 0 ? (
    <Badge tone="warning" label={t('scan.missing', {count})} />
  ) : (
    <Badge tone="success" label={t('scan.complete')} />
  );
}
