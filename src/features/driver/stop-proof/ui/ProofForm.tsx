import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Visit} from '@/entities/assigned-route/model/visits';
import {VisitNotes} from '@/entities/assigned-route/ui/VisitNotes';
import {StopWarningBanner} from '@/entities/notification/ui/StopWarningBanner';
import {CallIconButton} from '@/entities/phone/ui/CallButton';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {DriverParams} from '@/shared/navigation/driverParams';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {selectCompletedStops} from '../model/draftFields';
import {hasDraftContent} from '../model/draftRules';
import {useStopProof} from '../model/useStopProof';
import {BuildingSection} from './BuildingSection';
import {DeliverySection} from './DeliverySection';
import {PaymentSections} from './PaymentSections';
import {PhotoSection} from './PhotoSection';
import {PickupSection} from './PickupSection';
import {PositionBanner} from './PositionBanner';
import {PositionSheet} from './PositionSheet';
import {ProofFooter} from './ProofFooter';
import {ReasonSection} from './ReasonSection';
import {ReceiverSection} from './ReceiverSection';
import {SignatureAndNote} from './SignatureAndNote';

interface ProofFormProps {
  openedVisit: Visit;
  params: DriverParams['StopProof'];
}

export function ProofForm({openedVisit, params}: ProofFormProps): ReactElement {
  const {t} = useTranslation();
  const proof = useStopProof(params, openedVisit);
  const {visit} = proof;
  const [isSigning, setIsSigning] = useState(false);
  // The pad takes Android's focus, and a scan field that took it back would scroll the form between strokes.
  const [keepsScanFocus, setKeepsScanFocus] = useState(true);
  const {seq, shipment} = visit.firstStop;
  const {kind} = proof.draft;

  function handleDrawingChange(isDrawing: boolean): void {
    setIsSigning(isDrawing);
    setKeepsScanFocus(false);
  }

  return (
    <Screen
      title={t(`stopProof.title.${kind}`)}
      subtitle={joinDetails(t('route.stopNumber', {seq}), shipment.addressText)}
      headerRight={
        <CallIconButton variant="header" phone={openedVisit.phone} />
      }
      // Saving needs no connection, so the only warning is of a change by the office.
      banner={<StopWarningBanner stops={visit.stops} />}
      footer={<ProofFooter proof={proof} />}>
      <ScrollBody key={kind} scrollEnabled={!isSigning}>
        <PositionBanner position={proof.position} distance={proof.distance} />
        <VisitNotes visit={visit} />
        {kind === 'picked' && (
          <PickupSection proof={proof} keepsFocus={keepsScanFocus} />
        )}
        {kind === 'delivered' && (
          <DeliverySection proof={proof} keepsFocus={keepsScanFocus} />
        )}
        <BuildingSection proof={proof} />
        {kind === 'failed' && <ReasonSection proof={proof} />}
        {selectCompletedStops(proof.draft, visit.stops).length > 0 && (
          <ReceiverSection proof={proof} />
        )}
        <PaymentSections proof={proof} />
        <PhotoSection proof={proof} />
        <SignatureAndNote proof={proof} onDrawingChange={handleDrawingChange} />
      </ScrollBody>
      <PositionSheet proof={proof} />
      <DiscardGuard
        isDirty={hasDraftContent(proof.draft)}
        isSaving={proof.status === 'saved'}
      />
    </Screen>
  );
}
