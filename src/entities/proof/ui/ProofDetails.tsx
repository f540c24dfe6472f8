import {isPinDoubtful, type Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {DeliveredBoxLines} from './DeliveredBoxLines';
import {DetailLine} from './DetailLine';
import {PaymentLines} from './PaymentLines';
import {PickedBoxLines} from './PickedBoxLines';

function DistanceLine({proof}: {proof: Proof}): ReactElement {
  const {t} = useTranslation();
  const {formatMeters} = useFormatters();
  const {lat, distanceM, distanceLimitM} = proof;
  if (distanceM === null || distanceLimitM === null) {
    return (
      <DetailLine
        icon="crosshairs-off"
        text={t(lat === null ? 'proof.noPosition' : 'proof.noDestination')}
      />
    );
  }
  const exceedsLimit = distanceM > distanceLimitM;
  if (exceedsLimit && isPinDoubtful(proof.snapshot) && proof.overridden) {
    return (
      <DetailLine
        icon="map-marker-question"
        text={t('pins.guess.proofDistance', {
          distance: formatMeters(distanceM),
        })}
      />
    );
  }
  return (
    <DetailLine
      icon={exceedsLimit ? 'map-marker-alert-outline' : 'crosshairs-gps'}
      tone={exceedsLimit ? 'warning' : 'success'}
      text={t('proof.distance', {distance: formatMeters(distanceM)})}
      trailingText={t('proof.limit', {
        distance: formatMeters(distanceLimitM),
      })}
    />
  );
}

function AccuracyLine({proof}: {proof: Proof}): ReactElement | null {
  const {t} = useTranslation();
  const {formatMeters} = useFormatters();
  if (proof.accuracyM === null || !proof.flags.includes('low_accuracy')) {
    return null;
  }
  return (
    <DetailLine
      icon="crosshairs-question"
      tone="warning"
      text={t('proof.accuracy', {distance: formatMeters(proof.accuracyM)})}
    />
  );
}

/** The stop as its driver saw it, whatever the shipment says now. */
function SnapshotLines({proof}: {proof: Proof}): ReactElement {
  const {t} = useTranslation();
  const {recipientName, addressText, instructionLabel, boxes} = proof.snapshot;
  return (
    <>
      <DetailLine
        icon="map-marker-outline"
        tone={proof.flags.includes('address_changed') ? 'warning' : undefined}
        text={joinDetails(recipientName, addressText || t('proof.noAddress'))}
      />
      {instructionLabel ? (
        <DetailLine icon="clipboard-text-outline" text={instructionLabel} />
      ) : null}
      {proof.pickedBoxes ? (
        <PickedBoxLines pickedBoxes={proof.pickedBoxes} expectedBoxes={boxes} />
      ) : (
        <DeliveredBoxLines proof={proof} />
      )}
    </>
  );
}

export function ProofDetails({proof}: {proof: Proof}): ReactElement {
  const {t} = useTranslation();
  const {isOfficeProof, overridden, reason, note, erasedPart} = proof;
  return (
    <>
      <SnapshotLines proof={proof} />
      <PaymentLines proof={proof} />
      {isOfficeProof ? (
        <DetailLine icon="information-outline" text={reason ?? ''} />
      ) : (
        <DistanceLine proof={proof} />
      )}
      <AccuracyLine proof={proof} />
      {overridden && (
        <DetailLine icon="account-check-outline" text={t('proof.overridden')} />
      )}
      {note ? <DetailLine icon="note-text-outline" text={note} /> : null}
      {erasedPart ? (
        <DetailLine icon="eraser" text={t(`erasure.part.${erasedPart}`)} />
      ) : null}
    </>
  );
}
