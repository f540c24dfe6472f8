import {
  canReceiveUnexpectedBox,
  countEndpoints,
  findReceivingQuestion,
  warehouseEndpoints,
  type Box,
  type CountDifference,
  type Shipment,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {ScanAnswers} from '@/entities/scan/model/useScanQueue';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';
import type {SheetAction} from '@/shared/ui/ActionSheet';

type ActionList = (SheetAction | false)[];

/** Returns the consequence that Receiving would ask about, since this action confirms it. */
function describeReceipt(
  t: TFunction,
  box: Box,
  shipment: Shipment,
): string | undefined {
  const question = findReceivingQuestion(
    {box, shipment: {...shipment, boxes: [box]}},
    box.barcode,
  );
  return question && question !== 'box_number'
    ? t(`receiving.questions.${question}`)
    : undefined;
}

/** Returns a function that lists what the user can do about a difference. `countCode` counts a box without a scan. */
export function useDifferenceActions(
  countCode: (code: string, answers: ScanAnswers) => void,
): (difference: CountDifference) => ActionList {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const reportMutation = useApiMutation(countEndpoints.reportMissingBox, {
    onSuccess: ({barcode}) =>
      showToast(t('inventoryCount.reported', {barcode})),
  });
  const receiveMutation = useApiMutation(warehouseEndpoints.receiveBox, {
    onSuccess: ({box}) =>
      showToast(`${box.barcode}: ${t(`boxState.${box.state}`)}`),
  });
  const deleteMutation = useApiMutation(countEndpoints.deleteScan);

  function listMissingActions({
    id,
    code,
    shipment,
  }: CountDifference): ActionList {
    return [
      {
        icon: 'check',
        label: t('inventoryCount.actions.count'),
        description: t('inventoryCount.actions.countHint'),
        onPress: () => countCode(code, {shipmentId: shipment?.id}),
      },
      {
        icon: 'package-variant-closed-remove',
        label: t('inventoryCount.actions.report'),
        description: t('inventoryCount.actions.reportHint'),
        isDestructive: true,
        onPress: () => reportMutation.mutate({params: {id}}),
      },
    ];
  }

  function listUnexpectedActions({
    id,
    code,
    box,
    shipment,
  }: CountDifference): ActionList {
    return [
      box && shipment
        ? canReceiveUnexpectedBox(box, shipment) && {
            icon: 'package-down',
            label: t('inventoryCount.actions.receive'),
            description: describeReceipt(t, box, shipment),
            onPress: () =>
              receiveMutation.mutate({
                body: {
                  code: box.barcode,
                  shipmentId: shipment.id,
                  confirmed: true,
                },
              }),
          }
        : {
            icon: 'package-variant-closed-plus',
            label: t('unmanifested.create'),
            onPress: () =>
              navigation.navigate('UnmanifestedPackage', {scannedCode: code}),
          },
      {
        icon: 'close',
        label: t('inventoryCount.actions.remove'),
        onPress: () => deleteMutation.mutate({params: {id}}),
      },
    ];
  }

  return difference => {
    const {type, shipment} = difference;
    return [
      ...(type === 'missing'
        ? listMissingActions(difference)
        : listUnexpectedActions(difference)),
      shipment !== null && {
        icon: 'open-in-new',
        label: t('inventoryCount.actions.open'),
        onPress: () =>
          navigation.navigate('ShipmentDetail', {shipmentId: shipment.id}),
      },
    ];
  };
}
