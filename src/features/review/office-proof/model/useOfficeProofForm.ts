import {
  officeProofSchema,
  proofEndpoints,
  type OfficeProof,
  type Shipment,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';

export function useOfficeProofForm({
  id,
  recipientName,
}: Shipment): ApiForm<OfficeProof> {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();

  return useApiForm({
    schema: officeProofSchema,
    defaultValues: {receiverName: recipientName, reason: ''},
    endpoint: proofEndpoints.createOfficeProof,
    buildRequest: body => ({params: {id}, body}),
    onSuccess: () => exitScreen(t('officeProof.done')),
  });
}
