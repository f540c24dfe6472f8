import type {Box, ReviewItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProofCard} from '@/entities/proof/ui/ProofCard';
import {ProofMap} from '@/entities/proof/ui/ProofMap';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {findConflictingProof, findItemProof} from '../model/reviewItems';
import {ProofComparison} from './ProofComparison';

function AwaitedBoxes({boxes}: {boxes: Box[]}): ReactElement | null {
  const {t} = useTranslation();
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
    </Section>
  );
}

export function ReviewEvidence({item}: {item: ReviewItem}): ReactElement {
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
      <AwaitedBoxes boxes={item.shipment.boxes} />
      {[...item.proofs].reverse().map(proof => (
        <ProofCard key={proof.id} proof={proof} />
      ))}
    </>
  );
}
