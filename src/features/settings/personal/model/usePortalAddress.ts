import {publicPageEndpoints} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';

/** Returns null when the server has no PUBLIC_URL, and undefined until it responds. */
export function usePortalAddress(): string | null | undefined {
  return useApiQuery(publicPageEndpoints.getAddresses, {}).data?.portalUrl;
}
