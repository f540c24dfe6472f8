import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UploadBanner} from '@/entities/assigned-route/ui/UploadBanner';
import {ProofCard} from '@/entities/proof/ui/ProofCard';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useFinishedStop} from '../model/useFinishedStop';

export function FinishedStopScreen({
  route: {params},
}: ScreenProps<'FinishedStop'>): ReactElement {
  const {t} = useTranslation();
  const {provenStops, ...undo} = useFinishedStop(params.stopIds);

  return (
    <Screen
      title={t('route.stopNumber', {seq: params.seq})}
      banner={<UploadBanner />}>
      {provenStops.length === 0 ? (
        <EmptyState
          icon="file-question-outline"
          title={t('proofUndo.noProofTitle')}
          message={t('proofUndo.noProofMessage')}
        />
      ) : (
        <ScrollBody>
          {provenStops.map(({proof}) => (
            <ProofCard
              key={proof.id}
              proof={proof}
              title={joinDetails(
                proof.snapshot.trackingCode,
                t(`shipmentState.${proof.kind}`),
              )}>
              {proof.undoStatus === null && (
                <Button
                  variant="outline"
                  icon="undo"
                  label={t('proofUndo.action')}
                  onPress={() => undo.startUndo(proof)}
                />
              )}
            </ProofCard>
          ))}
        </ScrollBody>
      )}
      <ConfirmSheet
        isOpen={undo.isConfirming}
        onClose={undo.cancelUndo}
        title={t('proofUndo.title')}
        message={t(undo.isPaid ? 'payment.undoMessage' : 'proofUndo.message')}
        confirmButton={{
          variant: 'danger',
          label: t(undo.isPaid ? 'payment.undoAction' : 'proofUndo.confirm'),
          isBusy: undo.isUndoing,
          onPress: undo.undoProof,
        }}>
        {undo.captureSize > 1 && (
          <Button
            variant="soft"
            icon="undo"
            label={t('proofUndo.confirmAll', {count: undo.captureSize})}
            disabled={undo.isUndoing}
            onPress={undo.undoCapture}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
