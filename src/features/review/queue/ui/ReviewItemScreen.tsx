import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShipmentSummaryCard} from '@/entities/shipment/ui/ShipmentSummaryCard';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {
  describeReviewCause,
  REVIEW_TYPE_APPEARANCE,
} from '../model/reviewItems';
import {useReviewItem} from '../model/useReviewItem';
import {HoldActions, HoldInquiryButtons} from './HoldActions';
import {ReviewActions} from './ReviewActions';
import {ReviewEvidence} from './ReviewEvidence';

export function ReviewItemScreen({
  route,
}: ScreenProps<'ReviewItem'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {itemId, shipmentId} = route.params;
  const {query, item} = useReviewItem(shipmentId, itemId);

  if (!item) {
    return (
      <Screen title={t('menu.Review')}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              tone="success"
              icon="check"
              title={t('review.resolvedTitle')}
              message={t('review.resolvedMessage')}
              action={{
                label: t('common.close'),
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  const {type, shipment} = item;
  return (
    <Screen
      title={shipment.trackingCode}
      subtitle={joinDetails(
        t(`shipmentType.${shipment.type}`),
        shipment.clientName,
      )}
      footer={
        type === 'held' ? (
          <HoldActions shipment={shipment} />
        ) : (
          <ReviewActions item={item} />
        )
      }>
      <ScrollBody onRefresh={query.refetch}>
        <Banner
          {...REVIEW_TYPE_APPEARANCE[type]}
          title={t(`review.type.${type}`)}
          message={describeReviewCause(t, item)}
        />
        <ShipmentSummaryCard
          shipment={shipment}
          onPress={() => navigation.navigate('ShipmentDetail', {shipmentId})}
        />
        {type === 'held' && <HoldInquiryButtons shipment={shipment} />}
        <ReviewEvidence item={item} />
      </ScrollBody>
    </Screen>
  );
}
