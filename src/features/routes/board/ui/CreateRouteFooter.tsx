import {
  MAX_PENDING_STOP_COUNT,
  type BoardZone,
  type ShipmentType,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DateField} from '@/entities/company/ui/DateField';
import {DriverField} from '@/entities/party/ui/PartyFields';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {FieldError} from '@/shared/ui/Field';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import type {BoardSelection} from '../model/useBoardSelection';
import {useRouteCreation} from '../model/useRouteCreation';
import {useRouteDescriber} from '../model/useRouteDescriber';
import {CargoTotals} from './CargoTotals';

interface CreateRouteFooterProps {
  type: ShipmentType;
  zones: BoardZone[];
  selection: BoardSelection;
  date: string;
  onDateChange: (date: string) => void;
}

export function CreateRouteFooter({
  type,
  zones,
  selection,
  date,
  onDateChange,
}: CreateRouteFooterProps): ReactElement {
  const {t} = useTranslation();
  const describeRoute = useRouteDescriber();
  const routeSheet = useDisclosure();
  const creation = useRouteCreation(type, zones, selection, date);
  const exceedsLimit = selection.shipments.length > MAX_PENDING_STOP_COUNT;

  return (
    <>
      <Row gap="xs" style={styles.summary}>
        <IconButton
          icon="close"
          label={t('routesBoard.clearSelection')}
          onPress={selection.clearSelection}
        />
        <Column fill>
          <AppText weight="bold">
            {t('counts.shipments', {count: selection.shipments.length})}
          </AppText>
          <CargoTotals items={selection.shipments} />
        </Column>
        {creation.openRoutes.length > 0 && (
          <Button
            variant="soft"
            label={t('route.addToRoute')}
            disabled={exceedsLimit}
            isBusy={creation.isAdding}
            onPress={routeSheet.open}
          />
        )}
      </Row>
      {exceedsLimit && (
        <FieldError
          message={t('errors.too_many_stops', {limit: MAX_PENDING_STOP_COUNT})}
        />
      )}
      <Row>
        <View style={styles.driver}>
          <DriverField
            icon={undefined}
            hideLabel
            date={date}
            value={creation.driverId}
            onChange={creation.setDriverId}
          />
        </View>
        <View style={styles.date}>
          <DateField
            label={t('route.date')}
            hideLabel
            value={date}
            onChange={onDateChange}
          />
        </View>
      </Row>
      <Button
        icon="plus"
        label={t('routesBoard.createRoute')}
        disabled={!creation.driverId || exceedsLimit}
        isBusy={creation.isCreating}
        onPress={creation.createRoute}
      />
      <OptionSheet
        isOpen={routeSheet.isOpen}
        onClose={routeSheet.close}
        title={t('route.addToRoute')}
        message={t('routesBoard.addToRouteMessage')}
        options={creation.openRoutes.map(route => ({
          value: route.id,
          label: getRouteTitle(t, route),
          description: describeRoute(route),
          trailing: t(`routeState.${route.state}`),
        }))}
        value={null}
        onChange={creation.addToRoute}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {marginLeft: -SPACING.md},
  driver: {flex: 6},
  date: {flex: 5},
});
