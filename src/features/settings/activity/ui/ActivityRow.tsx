import type {ActivityEntry} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import type {Appearance} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {useChangeLines} from '../model/useChangeLines';

const ACTION_APPEARANCE: Record<ActivityEntry['action'], Appearance> = {
  created: {tone: 'success', icon: 'plus-circle-outline'},
  changed: {tone: 'brand', icon: 'pencil-outline'},
  deleted: {tone: 'danger', icon: 'trash-can-outline'},
};

export function ActivityRow({entry}: {entry: ActivityEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatTime, formatDate} = useFormatters();
  const lines = useChangeLines(entry);
  const {action, actorName, recordType, recordName, rate, at} = entry;
  const {icon, tone} = ACTION_APPEARANCE[action];

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <Icon name={icon} color={tone} />
      <Column fill gap="xs">
        <AppText weight="medium">
          {joinDetails(
            t(`activity.type.${recordType}`),
            recordName,
            rate?.unit && t(`rateUnit.${rate.unit}.name`),
          )}
        </AppText>
        <Column>
          {lines.map(({label, text}) => (
            <AppText key={label} size="small" color="muted" numberOfLines={8}>
              {label}: <AppText size="small">{text}</AppText>
            </AppText>
          ))}
        </Column>
        <Column>
          <AppText size="caption" color="muted">
            {t(`activity.action.${action}`, {
              name: actorName ?? t('activity.operator'),
            })}
          </AppText>
          <AppText size="caption" color="muted">
            {formatDate(at)}, {formatTime(at)}
          </AppText>
        </Column>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
