import {
  canTransitionShipment,
  isBlockedByErasure,
  isHandedOver,
  reviewEndpoints,
  type ReviewItem,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useHoldCommands} from '@/entities/shipment/model/useHoldCommands';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useSheetGroup, type SheetGroup} from '@/shared/lib/useSheetGroup';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {usePermission} from '@/shared/services/storeHooks';
import type {SheetAction} from '@/shared/ui/ActionSheet';
import type {IconName} from '@/shared/ui/Icon';
import {findItemProof} from './reviewItems';

const ACTION_ICONS = {
  accept: 'check',
  reject: 'close',
  clearFlags: 'check',
  clearPaymentFlag: 'check',
  declineUndo: 'check',
  waiveProof: 'cash-off',
  grantAttempt: 'repeat',
  returnToClient: 'keyboard-return',
  cancel: 'cancel',
  reportLost: 'help-circle-outline',
  correctPickup: 'pencil-outline',
  correctPayment: 'cash-edit',
  officeProof: 'office-building-outline',
  voidProof: 'file-cancel-outline',
  receive: 'barcode-scan',
} satisfies Record<string, IconName>;
export type ReviewActionName = keyof typeof ACTION_ICONS;

/** The usual action comes first. A held shipment has its own, in `HoldActions`. */
const ACTIONS_BY_TYPE: Record<ReviewItem['type'], ReviewActionName[]> = {
  proof_pending_review: ['accept', 'reject'],
  undo_requested: ['voidProof', 'declineUndo'],
  box_count_mismatch: ['correctPickup', 'voidProof'],
  proof_flagged: ['clearFlags', 'voidProof'],
  payment_flagged: ['clearFlags', 'correctPayment', 'voidProof'],
  counter_payment_flagged: ['clearPaymentFlag'],
  pickup_without_proof: ['officeProof', 'waiveProof'],
  box_left_behind: ['receive', 'reportLost'],
  held: [],
  max_attempts: ['grantAttempt', 'returnToClient', 'officeProof', 'cancel'],
  return_not_scanned: [
    'receive',
    'officeProof',
    'returnToClient',
    'reportLost',
  ],
  pickup_not_scanned: ['receive', 'correctPickup', 'voidProof', 'reportLost'],
};

function isActionApplicable(name: ReviewActionName, item: ReviewItem): boolean {
  const proof = findItemProof(item);
  switch (name) {
    case 'voidProof':
      return (
        !item.shipment.recipientErasedAt &&
        (proof?.kind !== 'failed' || item.type === 'undo_requested')
      );
    case 'accept':
      if (proof && isBlockedByErasure(proof, item.shipment)) {
        return false;
      }
      return (
        proof?.kind !== 'delivered' || !isHandedOver(item.shipment, item.proofs)
      );
    case 'reportLost':
      return canTransitionShipment(item.shipment, 'canceled');
    case 'returnToClient':
      return item.shipment.type === 'delivery';
    default:
      return true;
  }
}

interface ReviewActions {
  /** The actions that the user's role allows. */
  actions: SheetAction[];
  canResolve: boolean;
  isBusy: boolean;
  sheets: SheetGroup<ReviewActionName>;
}

export function useReviewActions(item: ReviewItem): ReviewActions {
  const {id, type, shipmentId} = item;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const exitScreen = useScreenExit();
  const canResolve = usePermission('resolveReview');
  const sheets = useSheetGroup<ReviewActionName>();
  const holdCommands = useHoldCommands(shipmentId, exitScreen);
  const grantMutation = useApiMutation(reviewEndpoints.grantAttempt, {
    onSuccess: () => exitScreen(t('review.attemptGranted')),
  });
  const clearMutation = useApiMutation(reviewEndpoints.clearFlags, {
    onSuccess: () => exitScreen(t('review.flagsCleared')),
  });
  const paymentMutation = useApiMutation(reviewEndpoints.clearPaymentFlag, {
    onSuccess: () => exitScreen(t('review.paymentChecked')),
  });
  const declineMutation = useApiMutation(reviewEndpoints.declineUndo, {
    onSuccess: () => exitScreen(t('proofUndo.status.declined')),
  });

  function startAction(name: ReviewActionName): void {
    switch (name) {
      case 'receive':
        return navigation.popTo('Main', {screen: 'Receiving'});
      case 'officeProof':
        return navigation.navigate('OfficeProof', {shipmentId});
      case 'grantAttempt':
        return grantMutation.mutate({params: {id: shipmentId}});
      case 'returnToClient':
        // Boxes in the warehouse leave by a handover. The sheet is for those that never came back.
        return type === 'max_attempts'
          ? holdCommands.holdForClient()
          : sheets.openSheet(name);
      case 'clearFlags':
        return clearMutation.mutate({params: {id}});
      case 'clearPaymentFlag':
        return paymentMutation.mutate({params: {id: shipmentId}});
      case 'declineUndo':
        return declineMutation.mutate({params: {id}});
      default:
        return sheets.openSheet(name);
    }
  }

  return {
    actions: ACTIONS_BY_TYPE[type]
      .filter(name => canResolve || name === 'receive')
      .filter(name => isActionApplicable(name, item))
      .map(name => ({
        label: t(`review.action.${name}`),
        icon: ACTION_ICONS[name],
        onPress: () => startAction(name),
      })),
    canResolve,
    isBusy:
      clearMutation.isPending ||
      paymentMutation.isPending ||
      declineMutation.isPending ||
      grantMutation.isPending ||
      holdCommands.isBusy,
    sheets,
  };
}
