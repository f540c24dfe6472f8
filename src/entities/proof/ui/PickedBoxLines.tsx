import {groupPickedBoxes, type PickedBox, type Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailLine} from './DetailLine';

interface PickedBoxLinesProps {
  pickedBoxes: PickedBox[];
  expectedBoxes: Proof['snapshot']['boxes'];
}

/** What a pickup collected, with the codes that its driver scanned. */
export function PickedBoxLines({
  pickedBoxes,
  expectedBoxes,
}: PickedBoxLinesProps): ReactElement {
  const {t} = useTranslation();
  const {collectedBoxes, extraBoxes, missingBarcodes} = groupPickedBoxes(
    pickedBoxes,
    expectedBoxes,
  );

  function joinCodes(boxes: PickedBox[]): string {
    return boxes.map(({code}) => code ?? t('proof.notScanned')).join(', ');
  }

  return (
    <>
      <DetailLine
        icon="package-variant-closed"
        tone={missingBarcodes.length > 0 ? 'warning' : undefined}
        text={t('proof.pickedBoxes', {
          count: collectedBoxes.length,
          expectedCount: expectedBoxes.length,
        })}
      />
      {collectedBoxes.length > 0 && (
        <DetailLine icon="barcode" text={joinCodes(collectedBoxes)} />
      )}
      {missingBarcodes.length > 0 && (
        <DetailLine
          icon="package-variant-closed-remove"
          tone="warning"
          text={t('proof.missingBoxes', {
            count: missingBarcodes.length,
            codes: missingBarcodes.join(', '),
          })}
        />
      )}
      {extraBoxes.length > 0 && (
        <DetailLine
          icon="package-variant-closed-plus"
          tone="warning"
          text={t('proof.extraBoxes', {
            count: extraBoxes.length,
            codes: joinCodes(extraBoxes),
          })}
        />
      )}
    </>
  );
}
