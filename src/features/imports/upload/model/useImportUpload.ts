import {importEndpoints} from '@tramo/domain';
import {useState} from 'react';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {RequestInput} from '@/shared/api/createTransport';
import {useAction} from '@/shared/api/mutationHooks';
import {cacheResponse} from '@/shared/api/queryHooks';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';

export interface ImportUpload {
  clientId: string | null;
  chooseClient: (clientId: string) => void;
  chooseFile: () => void;
  fileName: string;
  isUploading: boolean;
  /** From 0 to 1. At 1 the server is reading the file. */
  uploadedFraction: number;
  error: Error | null;
  retryUpload: () => void;
  /** Opens when the file has several sheets of shipments. */
  sheetChoice: Disclosure;
  sheetNames: string[];
  chooseSheet: (sheetName: string) => void;
}

export function useImportUpload(): ImportUpload {
  const navigation = useAppNavigation();
  const {api, device, queryClient} = useServices();
  const [clientId, setClientId] = useState<string | null>(null);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const [sheetNames, setSheetNames] = useState<string[]>([]);
  const sheetChoice = useDisclosure();

  function handleUploadError(uploadError: Error): void {
    if (hasErrorCode(uploadError, 'file_several_sheets')) {
      setSheetNames(uploadError.details.sheetNames as string[]);
      sheetChoice.open();
    } else {
      setError(uploadError);
    }
  }

  const upload = useAction(
    (input: RequestInput<typeof importEndpoints.create>) => {
      setError(null);
      setUploadedFraction(0);
      return api.request(importEndpoints.create, input, {
        onUploadProgress: setUploadedFraction,
      });
    },
    {
      onSuccess(batch) {
        // The next file is usually another client's.
        setClientId(null);
        cacheResponse(
          queryClient,
          importEndpoints.get,
          {params: {id: batch.id}},
          batch,
        );
        if (navigation.isFocused()) {
          navigation.navigate(
            batch.needsColumnCheck ? 'ImportColumns' : 'ImportValidation',
            {batchId: batch.id},
          );
        }
      },
      onError: handleUploadError,
    },
  );
  const lastInput = upload.variables;

  const fileChoice = useAction(async () => {
    const file = await device.documentPicker.pickDocument();
    if (file && clientId) {
      upload.mutate({body: {clientId}, file});
    }
  });

  return {
    clientId,
    chooseClient(nextClientId) {
      setClientId(nextClientId);
      setError(null);
    },
    chooseFile: fileChoice.mutate,
    fileName: lastInput?.file.name ?? '',
    isUploading: upload.isPending,
    uploadedFraction,
    error,
    retryUpload: () => lastInput && upload.mutate(lastInput),
    sheetChoice,
    sheetNames,
    chooseSheet: sheetName =>
      lastInput &&
      upload.mutate({...lastInput, body: {...lastInput.body, sheetName}}),
  };
}
