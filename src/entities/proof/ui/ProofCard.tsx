import type {Proof} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Badge, type Appearance} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';
import {MediaImage} from './MediaImage';
import {ProofDetails} from './ProofDetails';

const STATUS_APPEARANCE: Record<
  Exclude<Proof['status'], 'applied'>,
  Appearance
> = {
  pending_review: {tone: 'warning', icon: 'flag'},
  rejected: {tone: 'neutral', icon: 'close-circle-outline'},
  voided: {tone: 'neutral', icon: 'cancel'},
};

interface ProofCardProps {
  proof: Proof;
  /** Replaces the heading, which by default names the proof's kind. */
  title?: string;
  /** Actions, at the bottom of the card. */
  children?: ReactNode;
}

/** A proof's evidence under a section heading with its time. */
export function ProofCard({
  proof,
  title,
  children,
}: ProofCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason, formatDateTime} = useFormatters();
  const {kind, status, undoStatus, isOfficeProof, photoUrl, signatureUrl} =
    proof;
  const subject =
    kind === 'failed' ? formatFailureReason(proof.reason) : proof.receiverName;

  return (
    <Section
      title={title ?? t(`proof.title.${kind}`)}
      detail={formatDateTime(proof.at)}>
      <Card>
        {(status !== 'applied' || undoStatus !== null || isOfficeProof) && (
          <Row wrap>
            {status !== 'applied' && (
              <Badge
                {...STATUS_APPEARANCE[status]}
                label={t(`proof.status.${status}`)}
              />
            )}
            {undoStatus !== null && (
              <Badge
                tone="orange"
                icon="undo"
                label={t(`proofUndo.status.${undoStatus}`)}
              />
            )}
            {isOfficeProof && (
              <Badge
                tone="violet"
                icon="office-building-outline"
                label={t('proof.office')}
              />
            )}
          </Row>
        )}
        <Column>
          {proof.isLeftAtDoor ? (
            <AppText weight="bold">{t('building.leftAtDoor')}</AppText>
          ) : (
            <AppText>
              {t(`proof.subject.${kind}`)}{' '}
              <AppText weight="bold">{subject || t('proof.notGiven')}</AppText>
            </AppText>
          )}
          <AppText size="small" color="muted">
            {joinDetails(
              proof.authorName,
              t('route.number', {number: proof.routeNumber}),
            )}
          </AppText>
        </Column>
        {(photoUrl !== null || signatureUrl !== null) && (
          <Row>
            {photoUrl !== null && <MediaImage kind="photo" url={photoUrl} />}
            {signatureUrl !== null && (
              <MediaImage kind="signature" url={signatureUrl} />
            )}
          </Row>
        )}
        <ProofDetails proof={proof} />
        {children}
      </Card>
    </Section>
  );
}
