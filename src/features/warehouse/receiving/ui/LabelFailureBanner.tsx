import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';
import type {LabelBatch} from '../model/useLabelBatch';

/** Counts the batch's labels that failed to print, and gives the reason of the last one. */
export function LabelFailureBanner({
  batch,
}: {
  batch: LabelBatch;
}): ReactElement | null {
  const {t} = useTranslation();
  const failedBoxes = batch.boxes.filter(box => box.failureReason);
  const lastBox = failedBoxes.at(-1);

  return lastBox ? (
    <Banner
      tone="danger"
      icon="printer-alert"
      title={t('labels.failed', {
        count: failedBoxes.length,
        code: lastBox.barcode,
      })}
      message={lastBox.failureReason}
    />
  ) : null;
}
