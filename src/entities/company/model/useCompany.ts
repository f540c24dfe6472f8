import {companyEndpoints, type Company} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useSession} from '@/shared/services/SessionContext';

const STALE_TIME_MS = 60_000;

/** Returns the current company, or the session's copy until the server responds. */
export function useCompany(): Company {
  const session = useSession();
  return (
    useApiQuery(companyEndpoints.get, {}, {staleTime: STALE_TIME_MS}).data ??
    session.company
  );
}
