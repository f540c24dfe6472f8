import type {Stop} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FieldError} from '@/shared/ui/Field';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {useStopProof} from '../model/useStopProof';
import {PhotoCard} from './PhotoCard';
import {PositionBanner} from './PositionBanner';
import {ReceiverPicker} from './ReceiverPicker';
import {SignatureCard} from './SignatureCard';

export function DeliveryProofForm({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const proof = useStopProof(stop);
  const [isSigning, setIsSigning] = useState(false);
  const {shipment, proofRules} = stop;
  const positionBanner = (
    <PositionBanner
      position={proof.position}
      distance={proof.distance}
      distanceLimitM={proofRules.distanceLimitM}
    />
  );

  function renderMissingField(
    field: 'receiverName' | 'photoUrl' | 'signatureUrl',
  ): ReactElement | null {
    return proof.missingFields.includes(field) ? (
      <FieldError message={t(`stopProof.missing.${field}`)} />
    ) : null;
  }

  return (
    <Screen
      title={t('stopProof.title')}
      subtitle={joinDetails(
        t('route.stopNumber', {seq: stop.seq}),
        shipment.addressText,
      )}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          isBusy={proof.isSaving}
          onPress={proof.submitProof}
        />
      }>
      <ScrollBody scrollEnabled={!isSigning}>
        {positionBanner}
        <Section
          title={t('stopProof.receiver')}
          detail={joinDetails(
            shipment.trackingCode,
            t('counts.boxes', {count: shipment.boxCount}),
          )}>
          {renderMissingField('receiverName')}
          <ReceiverPicker
            recipientName={shipment.recipientName}
            value={proof.draft.receiverName}
            onChange={receiverName => proof.updateDraft({receiverName})}
          />
        </Section>
        <Section
          title={t('stopProof.photo')}
          detail={t(
            proofRules.requirePhoto
              ? 'stopProof.required'
              : 'stopProof.optional',
          )}>
          {renderMissingField('photoUrl')}
          <PhotoCard
            photoUri={proof.draft.photoUri}
            onChange={photoUri => proof.updateDraft({photoUri})}
          />
        </Section>
        <Section
          title={t('stopProof.signature')}
          detail={t(
            proofRules.requireSignature
              ? 'stopProof.required'
              : 'stopProof.optional',
          )}>
          {renderMissingField('signatureUrl')}
          <SignatureCard
            onDrawingChange={setIsSigning}
            onChange={signaturePng => proof.updateDraft({signaturePng})}
          />
        </Section>
      </ScrollBody>
      <ConfirmSheet
        isOpen={proof.distanceWarning.isOpen}
        onClose={proof.distanceWarning.close}
        title={t('stopProof.farTitle')}
        message={t('stopProof.farMessage')}
        confirmButton={{
          label: t('stopProof.saveAnyway'),
          disabled: !proof.position.fix,
          isBusy: proof.isSaving,
          onPress: proof.saveDespiteDistance,
        }}>
        {positionBanner}
      </ConfirmSheet>
    </Screen>
  );
}
