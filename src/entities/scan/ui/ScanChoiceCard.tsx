import type {ScanChoice} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';

interface ScanChoiceCardProps {
  code: string;
  choices: ScanChoice[];
  onChoose: (shipmentId: string) => void;
  onDismiss: () => void;
}

export function ScanChoiceCard({
  code,
  choices,
  onChoose,
  onDismiss,
}: ScanChoiceCardProps): ReactElement {
  const {t} = useTranslation();
  const clientCount = new Set(choices.map(choice => choice.clientId)).size;
  return (
    <Banner
      tone="warning"
      icon="help-circle"
      title={t(
        clientCount > 1 ? 'scanChoice.whichClient' : 'scanChoice.whichShipment',
      )}
      message={t('errors.ambiguous_code', {code})}
      trailing={
        <IconButton
          icon="close"
          color="warning"
          label={t('scan.dismiss')}
          onPress={onDismiss}
        />
      }>
      <RowCard>
        {choices.map(
          ({shipmentId, clientName, recipientName, trackingCode}) => (
            <ListRow
              key={shipmentId}
              title={clientName}
              subtitle={joinDetails(recipientName, trackingCode)}
              trailing={<Icon name="chevron-right" />}
              onPress={() => onChoose(shipmentId)}
            />
          ),
        )}
      </RowCard>
    </Banner>
  );
}
