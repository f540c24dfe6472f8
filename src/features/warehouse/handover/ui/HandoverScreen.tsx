import type {Handover} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useHandoverScans} from '../model/useHandoverScans';
import {useRecipientChoice} from '../model/useRecipientChoice';
import {ReceiptStep} from './ReceiptStep';
import {ScanStep} from './ScanStep';
import {SignatureStep} from './SignatureStep';

export function HandoverScreen(): ReactElement {
  const scans = useHandoverScans();
  const {recipientType, chooseRecipient, clearRecipient} = useRecipientChoice(
    scans.selections,
  );
  const [handover, setHandover] = useState<Handover>();

  if (handover) {
    return <ReceiptStep handover={handover} />;
  }
  return recipientType ? (
    <SignatureStep
      scans={scans}
      recipientType={recipientType}
      onBack={clearRecipient}
      onSaved={setHandover}
    />
  ) : (
    <ScanStep scans={scans} onChoose={chooseRecipient} />
  );
}
