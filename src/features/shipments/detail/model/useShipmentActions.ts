import {
  canCreateDelivery,
  canEraseRecipient,
  canHoldForClient,
  canRecordOfficeProof,
  canRescheduleShipment,
  canTransitionShipment,
  getCancellationPermission,
  type ShipmentDetail,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useLabelPrinter} from '@/entities/label/model/useLabelPrinter';
import {useHoldCommands} from '@/entities/shipment/model/useHoldCommands';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useLocale} from '@/shared/i18n/useLocale';
import {useSheetGroup, type SheetGroup} from '@/shared/lib/useSheetGroup';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {usePermission, useToast} from '@/shared/services/storeHooks';
import {useTextSharing} from '@/shared/services/useTextSharing';
import type {SheetAction} from '@/shared/ui/ActionSheet';
import {buildStatusText} from './buildStatusText';

type SheetName = 'cancel' | 'reschedule' | 'replaceLink';

interface ShipmentActions {
  /** The actions that the shipment's state and the user's role allow. */
  actions: (SheetAction | false)[];
  sheets: SheetGroup<SheetName>;
}

export function useShipmentActions(shipment: ShipmentDetail): ShipmentActions {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const formatters = useFormatters();
  const shareText = useTextSharing();
  const {printLabels} = useLabelPrinter();
  const sheets = useSheetGroup<SheetName>();
  const canResolveReview = usePermission('resolveReview');
  const canEditBilling = usePermission('editBilling');
  const canEditSettings = usePermission('editSettings');
  const canCancel = usePermission(
    getCancellationPermission(shipment, useCompany().maxAttempts),
  );
  const holdCommands = useHoldCommands(shipment.id, useToast());
  const {id: shipmentId, importId} = shipment;

  return {
    sheets,
    actions: [
      {
        icon: 'share-variant',
        label: t('shipmentDetail.shareStatus'),
        onPress: () =>
          shareText(buildStatusText(t, locale, formatters, shipment)),
      },
      {
        icon: 'pencil-outline',
        label: t('shipmentForm.editTitle'),
        onPress: () => navigation.navigate('EditShipment', {shipmentId}),
      },
      canRescheduleShipment(shipment) && {
        icon: 'calendar-arrow-right',
        label: t('reschedule.action'),
        onPress: () => sheets.openSheet('reschedule'),
      },
      {
        icon: 'printer-outline',
        label: t('shipmentDetail.printLabels'),
        onPress: () => printLabels(shipment.boxes),
      },
      importId !== null && {
        icon: 'file-table-outline',
        label: t('shipmentDetail.openImport'),
        onPress: () =>
          navigation.navigate('ImportValidation', {batchId: importId}),
      },
      shipment.hold !== null && {
        icon: 'repeat',
        label: t('nextStep.retry.name'),
        onPress: holdCommands.releaseHold,
      },
      canHoldForClient(shipment) && {
        icon: 'keyboard-return',
        label: t('review.action.returnToClient'),
        onPress: holdCommands.holdForClient,
      },
      canCreateDelivery(shipment) && {
        icon: 'package-variant-closed-plus',
        label: t('createDelivery.title'),
        onPress: () => navigation.navigate('CreateDelivery', {shipmentId}),
      },
      canResolveReview &&
        canRecordOfficeProof(shipment) && {
          icon: 'clipboard-check-outline',
          label: t('officeProof.title'),
          onPress: () => navigation.navigate('OfficeProof', {shipmentId}),
        },
      shipment.trackingUrl !== null && {
        icon: 'link-variant-off',
        label: t('trackingLink.replace'),
        onPress: () => sheets.openSheet('replaceLink'),
      },
      canEditBilling && {
        icon: 'cash-plus',
        label: t('shipmentCharge.add'),
        onPress: () => navigation.navigate('ChargeForm', {shipment}),
      },
      canCancel &&
        canTransitionShipment(shipment, 'canceled') && {
          icon: 'cancel',
          label: t('cancellation.confirm'),
          isDestructive: true,
          onPress: () => sheets.openSheet('cancel'),
        },
      canEditSettings &&
        canEraseRecipient(shipment) && {
          icon: 'account-remove-outline',
          label: t('erasure.title'),
          isDestructive: true,
          onPress: () => navigation.navigate('EraseRecipient', {shipment}),
        },
    ],
  };
}
