import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {countCheckedBoxes, needsBoxList} from '../model/draftRules';
import {useDoorScan} from '../model/useDoorScan';
import type {StopProof} from '../model/useStopProof';
import {BoxQuestionSheet} from './BoxQuestionSheet';
import {DeliveryBoxRow} from './DeliveryBoxRow';
import {InputSection} from './InputSection';

export function DeliverySection({
  proof,
  keepsFocus,
}: {
  proof: StopProof;
  keepsFocus: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {visit} = proof;
  const {isScanning, toggleScanning, scanNotice, scanCode} = useDoorScan(proof);
  const ownStops = visit.stops.filter(
    stop => !proof.building.addedStops.includes(stop),
  );
  const hasBoxList =
    isScanning ||
    proof.building.isListOpen ||
    needsBoxList(proof.draft, ownStops);

  return (
    <InputSection
      title={
        visit.boxCount > 1
          ? t('partialDelivery.boxes', {
              count: countCheckedBoxes(proof.draft, visit.stops),
              total: visit.boxCount,
            })
          : visit.firstStop.shipment.trackingCode
      }
      detail={t(isScanning ? 'doorScan.stop' : 'doorScan.start')}
      onDetailPress={toggleScanning}
      error={proof.getInputError('scannedBoxIds')}>
      {isScanning && (
        <ScanField
          isCovered={proof.boxes.isAsking}
          keepsFocus={keepsFocus}
          onScan={scanCode}
        />
      )}
      {scanNotice && (
        <Banner
          tone={scanNotice.outcome === 'rejected' ? 'danger' : 'warning'}
          icon="barcode"
          title={scanNotice.text}
        />
      )}
      {hasBoxList && (
        <RowCard>
          {ownStops.flatMap(stop =>
            stop.shipment.boxes.map(box => (
              <DeliveryBoxRow
                key={box.id}
                proof={proof}
                stop={stop}
                box={box}
              />
            )),
          )}
        </RowCard>
      )}
      <BoxQuestionSheet boxes={proof.boxes} />
    </InputSection>
  );
}
