import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import {usePickupBoxes} from '../model/usePickupBoxes';
import type {StopProof} from '../model/useStopProof';
import {BoxAssignmentSheet} from './BoxAssignmentSheet';
import {BoxChecklist} from './BoxChecklist';
import {InputSection} from './InputSection';

export function PickupSection({
  proof,
  keepsFocus,
}: {
  proof: StopProof;
  keepsFocus: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {visit} = proof;
  const pickup = usePickupBoxes(visit.stops, proof);
  const collectedCount = proof.draft.collectedBoxes.filter(
    ({boxId}) => boxId !== null,
  ).length;
  const isComplete = collectedCount === visit.boxCount;
  // The scan field closes for a photo, which needs its camera. It stays closed, because it would take the focus and scroll the form.
  const {photo} = proof.draft;
  const [photoAtScanStart, setPhotoAtScanStart] = useState(photo);
  const isScanning = !proof.camera.isCapturing && photo === photoAtScanStart;

  return (
    <>
      <Row justify="space-between">
        <AppText size="title" weight="bold">
          {getShipmentTitle(visit.firstStop.shipment)}
        </AppText>
        <Badge
          tone={isComplete ? 'success' : 'neutral'}
          icon={isComplete ? 'check-circle' : 'package-variant-closed'}
          label={t('pickupStop.progress', {
            collectedCount,
            total: visit.boxCount,
          })}
        />
      </Row>
      {isScanning ? (
        <ScanField
          isCovered={pickup.isAssigning}
          keepsFocus={keepsFocus}
          onScan={pickup.scanCode}
        />
      ) : (
        <Button
          variant="outline"
          icon="barcode-scan"
          label={t('pickupStop.resumeScanning')}
          onPress={() => setPhotoAtScanStart(photo)}
        />
      )}
      {pickup.scanNotice !== null && (
        <Banner tone="warning" icon="barcode" title={pickup.scanNotice} />
      )}
      <InputSection
        title={t('pickupStop.boxes')}
        detail={t(
          isComplete ? 'pickupStop.allCollected' : 'pickupStop.tickHint',
        )}
        error={proof.getInputError('pickedBoxes')}>
        {visit.stops.map(stop => (
          <BoxChecklist
            key={stop.id}
            stop={stop}
            collectedBoxes={proof.draft.collectedBoxes}
            pickup={pickup}
          />
        ))}
      </InputSection>
      <BoxAssignmentSheet pickup={pickup} />
    </>
  );
}
