import {
  suggestTrackingCode,
  unmanifestedPackageSchema,
  warehouseEndpoints,
  type UnmanifestedPackage,
} from '@tramo/domain';
import type {z} from 'zod';
import {useApiForm, type ApiForm} from '@/shared/api/useApiForm';
import {useAppNavigation} from '@/shared/navigation/screens';

export function useUnmanifestedPackage(
  scannedCode: string,
): ApiForm<z.input<typeof unmanifestedPackageSchema>, UnmanifestedPackage> {
  const navigation = useAppNavigation();

  return useApiForm({
    schema: unmanifestedPackageSchema,
    defaultValues: {
      scannedCode,
      trackingCode: suggestTrackingCode(scannedCode),
      addressText: '',
      postalCode: '',
      recipientName: '',
      phone: '',
    },
    endpoint: warehouseEndpoints.receiveUnmanifestedPackage,
    buildRequest: body => ({body}),
    onSuccess: createdPackage =>
      navigation.popTo('Main', {screen: 'Receiving', params: {createdPackage}}),
  });
}
