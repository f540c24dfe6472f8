import {
  suggestTrackingCode,
  unmanifestedPackageSchema,
  warehouseEndpoints,
  type UnmanifestedPackage,
} from '@tramo/domain';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {translateError} from '@/shared/i18n/translateError';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';

interface UnmanifestedPackageForm {
  form: UseFormReturn<
    z.input<typeof unmanifestedPackageSchema>,
    unknown,
    UnmanifestedPackage
  >;
  isSaving: boolean;
  savePackage: () => void;
}

export function useUnmanifestedPackage(
  scannedCode: string,
): UnmanifestedPackageForm {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useSchemaForm(unmanifestedPackageSchema, {
    scannedCode,
    trackingCode: suggestTrackingCode(scannedCode),
    addressText: '',
    postalCode: '',
    recipientName: '',
    phone: '',
  });
  const mutation = useApiMutation(
    warehouseEndpoints.receiveUnmanifestedPackage,
    {
      onSuccess: createdPackage =>
        navigation.popTo('Main', {
          screen: 'Receiving',
          params: {createdPackage},
        }),
      onError(error) {
        const message = translateError(t, error);
        if (hasErrorCode(error, 'code_in_use')) {
          form.setError('trackingCode', {message}, {shouldFocus: true});
        } else {
          showToast(message, 'danger');
        }
      },
    },
  );

  return {
    form,
    isSaving: mutation.isPending,
    savePackage: () =>
      void form.handleSubmit(body => mutation.mutate({body}))(),
  };
}
