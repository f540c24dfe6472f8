import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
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
  const {pin, pinIndex, isChanged, isSaving} = correction;
  const total = params.pins.length;

  return (
    <Screen
      title={t(total > 1 ? 'route.correctLocations' : 'correctLocation.title')}
      subtitle={joinDetails(
        total > 1 &&
          t('correctLocation.step', {
            number: pinIndex + 1,
            total,
          }),
        pin.trackingCode,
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
              onPress={correction.showNextPin}
            />
          )}
          <Column fill>
            <Button
              icon="check"
              label={t(
                pinIndex < total - 1
                  ? 'pins.saveAndNext'
                  : 'correctLocation.save',
              )}
              disabled={!isChanged || !correction.point}
              isBusy={isSaving}
              onPress={correction.saveLocation}
            />
          </Column>
        </Row>
      }>
      <Column fill key={pinIndex}>
        <AddressBar pin={pin} />
        <CorrectionMap correction={correction} />
        <CorrectionPanel correction={correction} />
      </Column>
      <DiscardGuard isDirty={isChanged} isSaving={isSaving} />
    </Screen>
  );
}
