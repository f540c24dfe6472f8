import type {Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {Tone} from '@/shared/theme/palettes';
import {AppText} from '@/shared/ui/AppText';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';

interface DetailLineProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  trailingText?: string;
}

function DetailLine({
  icon,
  text,
  tone,
  trailingText,
}: DetailLineProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={20} color={tone} />
      <Column fill>
        <AppText size="small" weight={tone && 'medium'} color={tone}>
          {text}
        </AppText>
      </Column>
      {trailingText ? (
        <AppText size="small" color="muted">
          {trailingText}
        </AppText>
      ) : null}
    </Row>
  );
}

function DistanceLine({proof}: {proof: Proof}): ReactElement {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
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
  return (
    <DetailLine
      icon={exceedsLimit ? 'map-marker-alert-outline' : 'crosshairs-gps'}
      tone={exceedsLimit ? 'warning' : 'success'}
      text={t('proof.distance', {distance: formatDistance(distanceM)})}
      trailingText={t('proof.limit', {
        distance: formatDistance(distanceLimitM),
      })}
    />
  );
}

export function ProofDetails({proof}: {proof: Proof}): ReactElement {
  const {t} = useTranslation();
  const {
    isOfficeProof,
    overridden,
    pickedBoxes,
    expectedBoxCount,
    reason,
    note,
  } = proof;
  return (
    <>
      {isOfficeProof ? (
        <DetailLine icon="information-outline" text={reason ?? ''} />
      ) : (
        <DistanceLine proof={proof} />
      )}
      {overridden && (
        <DetailLine icon="account-check-outline" text={t('proof.overridden')} />
      )}
      {pickedBoxes && (
        <DetailLine
          icon="package-variant-closed"
          tone={pickedBoxes.length === expectedBoxCount ? undefined : 'warning'}
          text={t('proof.pickedBoxes', {
            count: pickedBoxes.length,
            expectedCount: expectedBoxCount,
          })}
        />
      )}
      {note ? <DetailLine icon="note-text-outline" text={note} /> : null}
    </>
  );
}
