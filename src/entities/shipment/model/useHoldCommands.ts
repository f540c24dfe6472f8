import {holdEndpoints} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';

interface HoldCommands {
  releaseHold: () => void;
  holdForClient: () => void;
  isBusy: boolean;
}

/** `onSuccess` gets the text that confirms the command. */
export function useHoldCommands(
  shipmentId: string,
  onSuccess: (confirmation: string) => void,
): HoldCommands {
  const {t} = useTranslation();
  const params = {id: shipmentId};
  const releaseMutation = useApiMutation(holdEndpoints.release, {
    onSuccess: () => onSuccess(t('hold.released')),
  });
  const holdMutation = useApiMutation(holdEndpoints.holdForClient, {
    onSuccess: () => onSuccess(t('hold.for_client.message')),
  });

  return {
    releaseHold: () => releaseMutation.mutate({params}),
    holdForClient: () => holdMutation.mutate({params}),
    isBusy: releaseMutation.isPending || holdMutation.isPending,
  };
}
