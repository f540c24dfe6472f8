import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Row} from '@/shared/ui/layout';
import {usePickupBoxes} from '../model/usePickupBoxes';
import {BoxAssignmentSheet} from './BoxAssignmentSheet';
import {BoxChecklist} from './BoxChecklist';
import {ProofSection, type ProofPartProps} from './ProofSection';

export function PickupSection({visit, proof}: ProofPartProps): ReactElement {
  const {t} = useTranslation();
  const pickup = usePickupBoxes(visit.stops, proof);
  const collectedCount = proof.draft.collectedBoxes.length;
  const isComplete = collectedCount === visit.boxCount;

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
      {/* The barcode camera must be released before the photo camera opens. */}
      {!proof.camera.isCapturing && <ScanField onScan={pickup.scanCode} />}
      {pickup.scanNotice && (
        <Banner
          tone="warning"
          icon="barcode"
          title={t(`pickupStop.notice.${pickup.scanNotice}`)}
        />
      )}
      <ProofSection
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
      </ProofSection>
      <BoxAssignmentSheet pickup={pickup} />
    </>
  );
}
