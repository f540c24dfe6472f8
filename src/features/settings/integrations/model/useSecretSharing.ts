import {useAction} from '@/shared/api/mutationHooks';
import {useServices} from '@/shared/services/AppServices';

/** Shares the secret alone, so that the share sheet's Copy yields a value that can be pasted. */
export function useSecretSharing(secret: string): () => void {
  const {device} = useServices();
  const {mutate} = useAction(() => device.sharing.shareText(secret));
  return () => mutate();
}
