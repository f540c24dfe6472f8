import {countDeliveredBoxes, type Proof} from '@tramo/domain';
import {isValidElement, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MediaImage} from '@/entities/proof/ui/MediaImage';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {Column, Divider, Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';

interface ComparisonRowProps {
  label: string;
  /** One value per proof. The row is absent when neither has one. */
  values: (ReactElement | string | null)[];
}

function ComparisonRow({label, values}: ComparisonRowProps): ReactNode {
  return (
    values.some(Boolean) && (
      <Column gap="xs">
        <Divider />
        <AppText size="caption" color="muted">
          {label}
        </AppText>
        <Row align="flex-start">
          {values.map((value, index) => (
            <Row key={index} fill>
              {isValidElement(value) ? (
                value
              ) : (
                <AppText weight="medium">{value || '—'}</AppText>
              )}
            </Row>
          ))}
        </Row>
      </Column>
    )
  );
}

interface ProofComparisonProps {
  pendingProof: Proof;
  appliedProof: Proof;
}

export function ProofComparison({
  pendingProof,
  appliedProof,
}: ProofComparisonProps): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason, formatDateTime, formatDistance} = useFormatters();
  const proofs = [pendingProof, appliedProof];

  return (
    <Section title={t('review.comparison.title')}>
      <Card>
        <Row>
          <Row fill>
            <Badge
              tone="warning"
              icon="flag"
              label={t('review.comparison.pending')}
            />
          </Row>
          <Row fill>
            <Badge
              tone="success"
              icon="check-circle"
              label={t('review.comparison.applied')}
            />
          </Row>
        </Row>
        <ComparisonRow
          label={t('review.comparison.author')}
          values={proofs.map(
            ({authorName, at}) => `${authorName}\n${formatDateTime(at)}`,
          )}
        />
        <ComparisonRow
          label={t(`proof.subject.${pendingProof.kind}`)}
          values={proofs.map(proof =>
            proof.isLeftAtDoor ? t('building.leftAtDoor') : proof.receiverName,
          )}
        />
        <ComparisonRow
          label={t('shipmentField.addressText')}
          values={proofs.map(proof => proof.snapshot.addressText)}
        />
        <ComparisonRow
          label={t('review.comparison.distance')}
          values={proofs.map(({distanceM}) =>
            distanceM === null ? null : formatDistance(distanceM),
          )}
        />
        <ComparisonRow
          label={t('shipmentField.boxCount')}
          values={proofs.map(proof =>
            String(proof.pickedBoxes?.length ?? countDeliveredBoxes(proof)),
          )}
        />
        <ComparisonRow
          label={t('review.comparison.note')}
          values={proofs.map(
            ({note, reason}) => note ?? (reason && formatFailureReason(reason)),
          )}
        />
        <ComparisonRow
          label={t('mediaKind.photo')}
          values={proofs.map(
            ({id, photoUrl}) =>
              photoUrl && <MediaImage key={id} kind="photo" url={photoUrl} />,
          )}
        />
        <ComparisonRow
          label={t('mediaKind.signature')}
          values={proofs.map(
            ({id, signatureUrl}) =>
              signatureUrl && (
                <MediaImage key={id} kind="signature" url={signatureUrl} />
              ),
          )}
        />
      </Card>
    </Section>
  );
}
