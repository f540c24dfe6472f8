import type {ShipmentEvent} from '@tramo/domain';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';
import {describeEvent} from '../model/describeEvent';
import {useChangeDescriber} from '../model/useChangeDescriber';
import {EventPayment} from './EventPayment';

/** A shorter delay is an ordinary upload. */
const LATE_UPLOAD_MINUTES = 5;

function isRecordedLate({at, occurredAt}: ShipmentEvent): boolean {
  return dayjs(at).diff(occurredAt, 'minute') >= LATE_UPLOAD_MINUTES;
}

export function TimelineSection({
  events,
}: {
  events: ShipmentEvent[];
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useFormatters();
  const describeChanges = useChangeDescriber();

  return (
    <Section title={t('shipmentDetail.timeline')}>
      <Card style={styles.card}>
        {[...events].reverse().map((event, index) => (
          <Row key={event.id} accessible gap="md" align="stretch">
            <Column align="center" style={styles.rail}>
              <Icon
                name={index === 0 ? 'circle' : 'circle-outline'}
                size={16}
                color={index === 0 ? 'brand' : 'muted'}
              />
              {index < events.length - 1 && <View style={styles.connector} />}
            </Column>
            <Column fill style={styles.entry}>
              <Row align="baseline" justify="space-between">
                <AppText weight={index === 0 ? 'bold' : 'medium'}>
                  {t(`shipmentEvent.${event.type}`)}
                </AppText>
                <AppText size="small" color="muted" align="right">
                  {formatDateTime(event.occurredAt)}
                </AppText>
              </Row>
              <EventPayment event={event} />
              {describeChanges(event).map(change => (
                <AppText key={change} size="small">
                  {change}
                </AppText>
              ))}
              <AppText size="small" color="muted">
                {describeEvent(t, event)}
              </AppText>
              {isRecordedLate(event) && (
                <AppText size="small" color="muted">
                  {t('timeline.recordedAt', {time: formatDateTime(event.at)})}
                </AppText>
              )}
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {gap: 0, paddingBottom: SPACING.xs},
  rail: {paddingTop: 3},
  connector: {flex: 1, width: 2, marginTop: 3, backgroundColor: palette.border},
  entry: {paddingBottom: SPACING.sm},
}));
