import {companyEndpoints, type SetupStep} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import {usePermission} from '@/shared/services/storeHooks';

/** Returns which steps are done, or null unless the user can complete an unfinished set-up. */
export function useSetupSteps(): Record<SetupStep, boolean> | null {
  const canEdit = usePermission('editSettings');
  const {data: setup} = useApiQuery(
    companyEndpoints.getSetup,
    {},
    {enabled: canEdit},
  );
  return canEdit && setup && !setup.isComplete ? setup.steps : null;
}
