import type {ReviewItem} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {Touchable} from '@/shared/ui/Touchable';
import {
  describeReviewCause,
  REVIEW_TYPE_APPEARANCE,
} from '../model/reviewItems';

export function ReviewRow({item}: {item: ReviewItem}): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const navigation = useAppNavigation();
  const {id, type, shipmentId, shipment, since} = item;

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ReviewItem', {itemId: id, shipmentId})
      }
      style={styles.row}>
      <Row justify="space-between">
        <Badge
          {...REVIEW_TYPE_APPEARANCE[type]}
          label={t(`review.type.${type}`)}
        />
        <AppText size="small" color="muted">
          {formatShortDate(since)}
        </AppText>
      </Row>
      <Row>
        <Column fill>
          <AppText weight="medium" numberOfLines={2}>
            {joinDetails(shipment.trackingCode, shipment.recipientName)}
          </AppText>
          <AppText size="small" color="muted">
            {describeReviewCause(t, item)}
          </AppText>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
