import {
  canWriteOffBox,
  type ReviewItem,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProofCard} from '@/entities/proof/ui/ProofCard';
import {ProofMap} from '@/entities/proof/ui/ProofMap';
import {WriteOffButton} from '@/entities/shipment/ui/WriteOffButton';
import {usePermission} from '@/shared/services/storeHooks';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {findConflictingProof, findItemProof} from '../model/reviewItems';
import {CounterPaymentCard} from './CounterPaymentCard';
import {ProofComparison} from './ProofComparison';

function AwaitedBoxes({
  shipment,
}: {
  shipment: ShipmentWithBoxes;
}): ReactElement | null {
  const {t} = useTranslation();
  const canResolve = usePermission('resolveReview');
  const {boxes} = shipment;
  const awaitedBoxes = boxes.filter(
    ({state}) => state === 'missing' || state === 'on_vehicle',
  );
  if (awaitedBoxes.length === 0) {
    return null;
  }
  return (
    <Section title={t('review.awaitedBoxes')}>
      <RowCard>
        {awaitedBoxes.map(({id, number, barcode, boundCode}) => (
          <ListRow
            key={id}
            leading={<Icon name="package-variant-closed" />}
            title={boundCode ?? barcode}
            trailing={t('shipment.boxOfTotal', {number, total: boxes.length})}
          />
        ))}
      </RowCard>
      {boxes.map(
        box =>
          canResolve &&
          canWriteOffBox(box, shipment) && (
            <WriteOffButton key={box.id} box={box} />
          ),
      )}
    </Section>
  );
}

export function ReviewEvidence({item}: {item: ReviewItem}): ReactElement {
  if (item.type === 'counter_payment_flagged') {
    return <CounterPaymentCard shipment={item.shipment} />;
  }
  const itemProof = findItemProof(item);
  const conflictingProof = findConflictingProof(item);
  if (itemProof && conflictingProof) {
    return (
      <ProofComparison
        pendingProof={itemProof}
        appliedProof={conflictingProof}
      />
    );
  }
  if (itemProof) {
    return (
      <ProofCard proof={itemProof}>
        {item.type !== 'box_count_mismatch' && (
          <ProofMap proof={itemProof} shipment={item.shipment} />
        )}
      </ProofCard>
    );
  }
  return (
    <>
      <AwaitedBoxes shipment={item.shipment} />
      {[...item.proofs].reverse().map(proof => (
        <ProofCard key={proof.id} proof={proof} />
      ))}
    </>
  );
}
