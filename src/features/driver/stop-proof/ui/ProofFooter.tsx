import {getSuccessKind} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import {countBoxesToDeliver} from '../model/draftRules';
import type {StopProof} from '../model/useStopProof';

export function ProofFooter({proof}: {proof: StopProof}): ReactElement {
  const {t} = useTranslation();
  const {visit} = proof;
  const {type} = visit.firstStop.shipment;
  const isFailure = proof.draft.kind === 'failed';
  const isBusy = proof.status !== 'editing';
  const boxCount = countBoxesToDeliver(proof.draft, visit.stops);

  if (!isFailure && boxCount > 0 && boxCount < visit.boxCount) {
    return (
      <Button
        icon="check"
        label={t('partialDelivery.save', {
          count: boxCount,
          total: visit.boxCount,
        })}
        isBusy={isBusy}
        onPress={proof.saveProof}
      />
    );
  }
  return (
    <Row align="stretch">
      <Button
        fill
        variant="outline"
        icon={`package-variant-closed-${isFailure ? 'check' : 'remove'}`}
        label={t(`visit.${isFailure ? 'success' : 'failure'}.${type}`)}
        disabled={isBusy}
        onPress={() =>
          proof.updateDraft({kind: isFailure ? getSuccessKind(type) : 'failed'})
        }
      />
      <Button
        fill
        icon="check"
        label={t('common.save')}
        isBusy={isBusy}
        onPress={proof.saveProof}
      />
    </Row>
  );
}
