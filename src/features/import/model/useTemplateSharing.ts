import {importEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {downloadFile} from '@/shared/api/downloadFile';
import {useAction} from '@/shared/api/mutationHooks';
import {useServices} from '@/shared/services/AppServices';

export function useTemplateSharing(): {
  shareTemplate: () => void;
  isSharing: boolean;
} {
  const {t} = useTranslation();
  const services = useServices();
  const {mutate, isPending} = useAction(async () =>
    services.device.sharing.shareFile(
      await downloadFile(
        services,
        importEndpoints.getTemplate,
        {},
        t('import.templateFileName'),
      ),
    ),
  );
  return {shareTemplate: mutate, isSharing: isPending};
}
