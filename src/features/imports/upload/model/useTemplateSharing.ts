import {importEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFileSharing} from '@/shared/api/fileHooks';

export function useTemplateSharing(): {
  shareTemplate: () => void;
  isSharing: boolean;
} {
  const {t} = useTranslation();
  const {shareFile, isSharing} = useFileSharing(importEndpoints.getTemplate);
  return {
    shareTemplate: () =>
      shareFile({input: {}, fileName: t('import.templateFileName')}),
    isSharing,
  };
}
