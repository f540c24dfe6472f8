import {isAppliedSuccess, type ReviewItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {VoidProofSheet} from '@/entities/proof/ui/VoidProofSheet';
import {CancelShipmentSheet} from '@/entities/shipment/ui/CancelShipmentSheet';
import type {ReviewActionName} from '../model/useReviewActions';
import {PickupCorrectionSheet} from './PickupCorrectionSheet';
import {ProofDecisionSheet} from './ProofDecisionSheet';

const DECISIONS = ['accept', 'reject'] as const;
const CANCELLATIONS = [
  {name: 'cancel', reason: 'withdrawn'},
  {name: 'reportLost', reason: 'lost'},
  {name: 'returnToClient', reason: 'returned_to_client'},
] as const;

interface ReviewSheetsProps {
  item: ReviewItem;
  sheetName: ReviewActionName | null;
  onClose: () => void;
  onResolved: () => void;
}

export function ReviewSheets({
  item,
  sheetName,
  onClose,
  onResolved,
}: ReviewSheetsProps): ReactElement {
  const appliedProof = item.proofs.find(isAppliedSuccess);
  return (
    <>
      {DECISIONS.map(decision => (
        <ProofDecisionSheet
          key={decision}
          item={item}
          decision={decision}
          isOpen={sheetName === decision}
          onClose={onClose}
          onDecided={onResolved}
        />
      ))}
      {CANCELLATIONS.map(({name, reason}) => (
        <CancelShipmentSheet
          key={name}
          shipment={item.shipment}
          initialReason={reason}
          isOpen={sheetName === name}
          onClose={onClose}
          onCanceled={onResolved}
        />
      ))}
      <PickupCorrectionSheet
        shipment={item.shipment}
        isOpen={sheetName === 'correctPickup'}
        onClose={onClose}
        onCorrected={onResolved}
      />
      {appliedProof && (
        <VoidProofSheet
          proof={appliedProof}
          isOpen={sheetName === 'voidProof'}
          onClose={onClose}
          onVoided={onResolved}
        />
      )}
    </>
  );
}
