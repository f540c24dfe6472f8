import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ShipmentList} from '@/entities/shipment/ui/ShipmentList';
import {ShipmentSearchField} from '@/entities/shipment/ui/ShipmentSearchField';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screens';
import {SPACING} from '@/shared/theme/tokens';
import {Badge} from '@/shared/ui/Badge';
import {IconButton} from '@/shared/ui/IconButton';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Touchable} from '@/shared/ui/Touchable';
import {useDashboard} from '../model/useDashboard';
import {useDashboardLinks} from '../model/useDashboardLinks';
import {DayOverview} from './DayOverview';

function ReviewCountButton({count}: {count: number}): ReactElement | null {
  const {t} = useTranslation();
  const {openReview} = useDashboardLinks();
  return count === 0 ? null : (
    <Touchable onPress={openReview} style={styles.reviewButton}>
      <Badge
        tone="warning"
        icon="flag"
        label={t('dashboard.toReview', {count})}
      />
    </Touchable>
  );
}

export function DashboardScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatLongDate} = useFormatters();
  const {query, search, setSearch} = useDashboard();

  return (
    <Screen
      title={t('menu.Dashboard')}
      subtitle={query.data && formatLongDate(query.data.date)}
      headerRight={
        <>
          <ReviewCountButton count={query.data?.reviewCount ?? 0} />
          <IconButton
            variant="header"
            icon="plus"
            label={t('shipmentForm.createTitle')}
            onPress={() => navigation.navigate('NewShipment')}
          />
        </>
      }
      headerBottom={
        <ShipmentSearchField value={search} onChange={setSearch} />
      }>
      {search.trim() ? (
        <ShipmentList filter={{search}} />
      ) : (
        <QueryView query={query}>
          {dashboard => (
            <DayOverview dashboard={dashboard} onRefresh={query.refetch} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({reviewButton: {paddingVertical: SPACING.md}});
