import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DateField} from '@/entities/company/ui/DateField';
import {DriverField} from '@/entities/party/ui/PartyFields';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import {sumShipments} from '../model/boardRows';
import {useRouteCreation} from '../model/useRouteCreation';
import type {RoutesBoard} from '../model/useRoutesBoard';

export function CreateRouteFooter({board}: {board: RoutesBoard}): ReactElement {
  const {t} = useTranslation();
  const {formatWeight} = useFormatters();
  const {driverId, setDriverId, date, setDate, createRoute, isCreating} =
    useRouteCreation(board);
  const {boxCount, weightLb} = sumShipments(board.selectedShipments);

  return (
    <>
      <Row justify="space-between">
        <AppText weight="bold">
          {t('routesBoard.selected', {count: board.selectedShipments.length})}
        </AppText>
        <AppText size="small" color="muted">
          {joinDetails(
            t('counts.boxes', {count: boxCount}),
            formatWeight(weightLb),
          )}
        </AppText>
      </Row>
      <Row>
        <View style={styles.driver}>
          <DriverField hideLabel value={driverId} onChange={setDriverId} />
        </View>
        <View style={styles.date}>
          <DateField
            label={t('routesBoard.date')}
            hideLabel
            value={date}
            onChange={setDate}
          />
        </View>
      </Row>
      <Button
        icon="plus"
        label={t('routesBoard.createRoute')}
        disabled={!driverId}
        isBusy={isCreating}
        onPress={createRoute}
      />
    </>
  );
}

const styles = StyleSheet.create({driver: {flex: 6}, date: {flex: 5}});
