import type {Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describePartialDelivery} from '../model/describePartialDelivery';
import {DetailLine} from './DetailLine';

/** How many boxes were delivered, which were not and why, and which were scanned. */
export function DeliveredBoxLines({proof}: {proof: Proof}): ReactElement {
  const {t} = useTranslation();
  const {snapshot, undeliveredBoxes, scannedBoxIds, unreadableBoxIds} = proof;
  const isPartial = undeliveredBoxes.length > 0;

  function joinBarcodes(boxIds: string[]): string {
    return snapshot.boxes
      .filter(box => boxIds.includes(box.id))
      .map(box => box.barcode)
      .join(', ');
  }

  return (
    <>
      <DetailLine
        icon="package-variant-closed"
        tone={isPartial ? 'warning' : undefined}
        text={
          isPartial
            ? describePartialDelivery(t, proof)
            : t('counts.boxes', {count: snapshot.boxCount})
        }
      />
      {undeliveredBoxes.map(({boxId, reason}) => (
        <DetailLine
          key={boxId}
          icon="package-variant-closed-remove"
          tone="warning"
          text={t('partialDelivery.undeliveredBox', {
            code: joinBarcodes([boxId]),
            reason,
          })}
        />
      ))}
      {scannedBoxIds.length > 0 && (
        <DetailLine
          icon="barcode-scan"
          text={t('doorScan.scannedBoxes', {
            codes: joinBarcodes(scannedBoxIds),
          })}
        />
      )}
      {unreadableBoxIds.length > 0 && (
        <DetailLine
          icon="barcode-off"
          text={t('doorScan.unreadableBoxes', {
            codes: joinBarcodes(unreadableBoxIds),
          })}
        />
      )}
    </>
  );
}
