import {isAppliedSuccess, type ReviewItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {PaymentCorrectionSheet} from '@/entities/proof/ui/PaymentCorrectionSheet';
import {VoidProofSheet} from '@/entities/proof/ui/VoidProofSheet';
import {CancelShipmentSheet} from '@/entities/shipment/ui/CancelShipmentSheet';
import type {SheetGroup} from '@/shared/lib/useSheetGroup';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {findItemProof} from '../model/reviewItems';
import type {ReviewActionName} from '../model/useReviewActions';
import {PickupCorrectionSheet} from './PickupCorrectionSheet';
import {ProofDecisionSheet} from './ProofDecisionSheet';
import {ProofWaiverSheet} from './ProofWaiverSheet';

const DECISIONS = ['accept', 'reject'] as const;
const CANCELLATIONS = [
  {name: 'cancel', reason: 'withdrawn'},
  {name: 'reportLost', reason: 'lost'},
  {name: 'returnToClient', reason: 'returned_to_client'},
] as const;

interface ReviewSheetsProps {
  item: ReviewItem;
  sheets: SheetGroup<ReviewActionName>;
}

export function ReviewSheets({
  item,
  sheets: {getSheetProps},
}: ReviewSheetsProps): ReactElement {
  const exitScreen = useScreenExit();
  const itemProof = findItemProof(item);
  const appliedProof =
    item.type === 'undo_requested'
      ? itemProof
      : item.proofs.find(isAppliedSuccess);
  return (
    <>
      {DECISIONS.map(decision => (
        <ProofDecisionSheet
          key={decision}
          item={item}
          decision={decision}
          {...getSheetProps(decision)}
          onDecided={exitScreen}
        />
      ))}
      {CANCELLATIONS.map(({name, reason}) => (
        <CancelShipmentSheet
          key={name}
          shipment={item.shipment}
          initialReason={reason}
          {...getSheetProps(name)}
          onCanceled={exitScreen}
        />
      ))}
      <PickupCorrectionSheet
        shipment={item.shipment}
        {...getSheetProps('correctPickup')}
        onCorrected={exitScreen}
      />
      <ProofWaiverSheet
        shipmentId={item.shipmentId}
        {...getSheetProps('waiveProof')}
        onWaived={exitScreen}
      />
      {itemProof && (
        <PaymentCorrectionSheet
          proof={itemProof}
          {...getSheetProps('correctPayment')}
          onCorrected={exitScreen}
        />
      )}
      {appliedProof && (
        <VoidProofSheet
          proof={appliedProof}
          {...getSheetProps('voidProof')}
          onVoided={exitScreen}
        />
      )}
    </>
  );
}
