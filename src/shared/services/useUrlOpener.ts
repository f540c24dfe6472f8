import {useTranslation} from 'react-i18next';
import {useDevice} from './AppServices';
import {useToast} from './storeHooks';

/** Returns a function that opens `url` in another app, or reports that the phone has none for it. */
export function useUrlOpener(): (url: string) => void {
  const {t} = useTranslation();
  const {links} = useDevice();
  const showToast = useToast();

  return url => {
    links.openUrl(url).catch(() => showToast(t('common.noApp'), 'danger'));
  };
}
