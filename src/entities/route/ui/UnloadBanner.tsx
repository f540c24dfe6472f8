import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';

export function UnloadBanner({
  boxCount,
  message,
}: {
  boxCount: number;
  message?: string;
}): ReactElement | null {
  const {t} = useTranslation();
  return boxCount === 0 ? null : (
    <Banner
      tone="warning"
      icon="dolly"
      title={t('routeDetail.unloadBoxes', {count: boxCount})}
      message={message}
    />
  );
}
