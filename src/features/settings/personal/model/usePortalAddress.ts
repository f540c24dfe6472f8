import {publicPageEndpoints} from '@tramo/domain';
import {useAction} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useDevice} from '@/shared/services/AppServices';

interface PortalAddress {
  /** Null when the server has no PUBLIC_URL, and undefined until it has answered. */
  portalUrl: string | null | undefined;
  shareUrl: (url: string) => void;
}

export function usePortalAddress(): PortalAddress {
  const {sharing} = useDevice();
  const query = useApiQuery(publicPageEndpoints.getAddresses, {});
  const shareAction = useAction((url: string) => sharing.shareText(url));
  return {portalUrl: query.data?.portalUrl, shareUrl: shareAction.mutate};
}
