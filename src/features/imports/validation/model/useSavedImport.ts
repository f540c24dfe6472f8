import {savedImportEndpoints, type ImportedCounts} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useToast} from '@/shared/services/storeHooks';

export interface SavedImport {
  /** Undefined until the server responds. */
  counts: ImportedCounts | undefined;
  undoSheet: Disclosure;
  undoImport: () => void;
  isUndoing: boolean;
  moveSheet: Disclosure;
  moveImport: (clientId: string) => void;
  isMoving: boolean;
}

export function useSavedImport(batchId: string): SavedImport {
  const {t} = useTranslation();
  const showToast = useToast();
  const undoSheet = useDisclosure();
  const moveSheet = useDisclosure();
  const params = {id: batchId};

  const undoMutation = useApiMutation(savedImportEndpoints.undo, {
    onSuccess: undoSheet.close,
  });
  const moveMutation = useApiMutation(savedImportEndpoints.move, {
    onSuccess({movedCount, clientName}) {
      moveSheet.close();
      showToast(t('savedImport.moved', {count: movedCount, clientName}));
    },
  });

  return {
    counts: useApiQuery(savedImportEndpoints.countShipments, {params}).data,
    undoSheet,
    undoImport: () => undoMutation.mutate({params}),
    isUndoing: undoMutation.isPending,
    moveSheet,
    moveImport: clientId => moveMutation.mutate({params, body: {clientId}}),
    isMoving: moveMutation.isPending,
  };
}
