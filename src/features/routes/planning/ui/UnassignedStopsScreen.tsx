import type {RoutePlan, UnassignedStop} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useWindowFormatter} from '@/entities/shipment/model/useWindowFormatter';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {CardList} from '@/shared/ui/VirtualList';
import {useRoutePlan} from '../model/useRoutePlan';
import {ManualAssignmentSheet} from './ManualAssignmentSheet';

function UnassignedStopList({plan}: {plan: RoutePlan}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatWeight} = useFormatters();
  const formatWindow = useWindowFormatter();
  const sheet = useDisclosure();
  const [selectedStop, setSelectedStop] = useState<UnassignedStop>();

  function selectStop(stop: UnassignedStop): void {
    setSelectedStop(stop);
    sheet.open();
  }

  return (
    <>
      <CardList
        items={plan.unassigned}
        getKey={stop => stop.shipmentId}
        header={
          plan.unassigned.length > 0 && (
            <AppText color="muted">{t('unassigned.advice')}</AppText>
          )
        }
        renderItem={stop => (
          <ListRow
            title={joinDetails(getShipmentTitle(stop), stop.addressText)}
            subtitle={joinDetails(
              t(`unassigned.reasons.${stop.reason}`),
              formatWeight(stop.weightLb),
              formatWindow(stop),
            )}
            trailing={<Icon name="plus" color="brand" />}
            onPress={() => selectStop(stop)}
          />
        )}
        emptyState={
          <EmptyState
            tone="success"
            icon="check"
            title={t('unassigned.emptyTitle')}
            message={t('unassigned.emptyMessage')}
            action={{
              label: t('unassigned.showRoutes'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
      {selectedStop && (
        <ManualAssignmentSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          plan={plan}
          stop={selectedStop}
        />
      )}
    </>
  );
}

export function UnassignedStopsScreen({
  route: {params},
}: ScreenProps<'UnassignedStops'>): ReactElement {
  const {t} = useTranslation();
  const query = useRoutePlan(params.planId);
  return (
    <Screen title={t('unassigned.title')}>
      <QueryView query={query}>
        {plan => <UnassignedStopList plan={plan} />}
      </QueryView>
    </Screen>
  );
}
