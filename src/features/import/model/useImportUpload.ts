import {importEndpoints} from '@tramo/domain';
import {useState} from 'react';
import {useAction, useApiMutation} from '@/shared/api/mutationHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useDevice} from '@/shared/services/AppServices';

interface ImportUpload {
  clientId: string | null;
  setClientId: (clientId: string) => void;
  chooseFile: () => void;
  isUploading: boolean;
}

export function useImportUpload(): ImportUpload {
  const navigation = useAppNavigation();
  const {documentPicker} = useDevice();
  const [clientId, setClientId] = useState<string | null>(null);
  const upload = useApiMutation(importEndpoints.create, {
    onSuccess: batch =>
      navigation.navigate('ImportReview', {batchId: batch.id}),
  });

  const fileChoice = useAction(async () => {
    const file = await documentPicker.pickDocument();
    if (file && clientId) {
      upload.mutate({body: {clientId}, file});
    }
  });

  return {
    clientId,
    setClientId,
    chooseFile: fileChoice.mutate,
    isUploading: upload.isPending,
  };
}
