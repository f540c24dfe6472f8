import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useLocationCorrection} from '../model/useLocationCorrection';
import {AddressBar} from './AddressBar';
import {CorrectionMap} from './CorrectionMap';
import {CorrectionPanel} from './CorrectionPanel';

export function CorrectLocationScreen({
  route: {params},
}: ScreenProps<'CorrectLocation'>): ReactElement {
  const {t} = useTranslation();
  const correction = useLocationCorrection(params);
  const {query, isChanged, isSaving} = correction;
  const total = params.shipmentIds.length;

  return (
    <Screen
      title={t('correctLocation.title')}
      subtitle={joinDetails(
        total > 1 &&
          t('correctLocation.step', {
            number: correction.shipmentIndex + 1,
            total,
          }),
        query.data?.trackingCode,
      )}
      headerRight={
        isChanged && (
          <IconButton
            variant="header"
            icon="undo"
            label={t('common.undo')}
            onPress={correction.undoChange}
          />
        )
      }
      footer={
        <Row align="stretch">
          {total > 1 && !isChanged && (
            <Button
              variant="outline"
              label={t('correctLocation.skip')}
              onPress={correction.showNextShipment}
            />
          )}
          <Column fill>
            <Button
              icon="check"
              label={t('correctLocation.save')}
              disabled={!isChanged || !correction.point}
              isBusy={isSaving}
              onPress={correction.saveLocation}
            />
          </Column>
        </Row>
      }>
      <QueryView query={query}>
        {shipment => (
          <Column fill key={shipment.id}>
            <AddressBar shipment={shipment} />
            <CorrectionMap shipment={shipment} correction={correction} />
            <CorrectionPanel shipment={shipment} correction={correction} />
          </Column>
        )}
      </QueryView>
      <DiscardGuard isDirty={isChanged} isSaving={isSaving} />
    </Screen>
  );
}
