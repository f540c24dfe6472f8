import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';

export function UnloadBanner({
  loadedBoxCount,
}: {
  loadedBoxCount: number;
}): ReactElement | null {
  const {t} = useTranslation();
  return loadedBoxCount === 0 ? null : (
    <Banner
      tone="warning"
      icon="dolly"
      title={t('routeDetail.unloadBoxes', {count: loadedBoxCount})}
    />
  );
}
