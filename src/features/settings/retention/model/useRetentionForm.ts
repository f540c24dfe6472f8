import type {UseQueryResult} from '@tanstack/react-query';
import {
  retentionEndpoints,
  type RetentionPolicy,
  type RetentionPreview,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useScreenExit} from '@/shared/navigation/useScreenExit';

interface RetentionForm {
  policy: RetentionPolicy;
  changePolicy: (changes: Partial<RetentionPolicy>) => void;
  preview: UseQueryResult<RetentionPreview>;
  confirmSheet: Disclosure;
  isDirty: boolean;
  canSave: boolean;
  isSaving: boolean;
  /** Opens `confirmSheet` when saving would erase something. */
  requestSave: () => void;
  savePolicy: () => void;
}

export function useRetentionPolicy(): UseQueryResult<RetentionPolicy> {
  return useApiQuery(retentionEndpoints.get, {});
}

export function useRetentionForm(savedPolicy: RetentionPolicy): RetentionForm {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const confirmSheet = useDisclosure();
  const [changes, setChanges] = useState<Partial<RetentionPolicy>>({});
  const policy = {...savedPolicy, ...changes};
  const {mediaRetentionMonths, recipientRetentionMonths} = policy;
  const preview = useApiQuery(retentionEndpoints.preview, {
    query: {
      mediaRetentionMonths: mediaRetentionMonths ?? undefined,
      recipientRetentionMonths: recipientRetentionMonths ?? undefined,
    },
  });
  const mutation = useApiMutation(retentionEndpoints.update, {
    onSuccess() {
      confirmSheet.close();
      exitScreen(t('common.saved'));
    },
  });

  const isDirty =
    mediaRetentionMonths !== savedPolicy.mediaRetentionMonths ||
    recipientRetentionMonths !== savedPolicy.recipientRetentionMonths;
  const hasExpiredData = [preview.data?.media, preview.data?.recipients].some(
    part => part && part.expiredCount > 0,
  );

  function savePolicy(): void {
    mutation.mutate({body: policy});
  }

  return {
    policy,
    changePolicy: newChanges => setChanges({...changes, ...newChanges}),
    preview,
    confirmSheet,
    isDirty,
    canSave: isDirty && preview.isSuccess,
    isSaving: mutation.isPending,
    requestSave: hasExpiredData ? confirmSheet.open : savePolicy,
    savePolicy,
  };
}
