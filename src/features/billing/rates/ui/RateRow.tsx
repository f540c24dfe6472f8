import {listExcludedConditions, type Party, type Rate} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {ActionSheet} from '@/shared/ui/ActionSheet';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {useRateDeletion} from '../model/useRateDeletion';

const EDIT_ACTIONS = [
  {mode: 'change', icon: 'calendar-edit'},
  {mode: 'end', icon: 'calendar-remove-outline'},
  {mode: 'correct', icon: 'pencil-outline'},
] as const;

export function RateRow({
  party,
  rate,
  showUnit = false,
}: {
  party: Party;
  rate: Rate;
  showUnit?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate, formatPeriod} = useFormatters();
  const {formatConditions} = useSettlementFormatters();
  const actionSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const {deleteRate, isDeleting} = useRateDeletion(rate.id, deleteSheet.close);
  const {unit, effectiveFrom, effectiveTo} = rate;
  const unitName = t(`rateUnit.${unit}.name`);
  const conditionText = formatConditions(rate, unit);
  const isBaseRate =
    !conditionText && !listExcludedConditions(rate).includes('zoneIds');

  function formatValidity(): string | null {
    if (!effectiveFrom) {
      return (
        effectiveTo && t('rates.untilDate', {date: formatDate(effectiveTo)})
      );
    }
    return effectiveTo
      ? formatPeriod(effectiveFrom, effectiveTo)
      : t('rates.fromDate', {date: formatDate(effectiveFrom)});
  }

  return (
    <>
      <ListRow
        title={conditionText || t('rateConditions.completed')}
        subtitle={joinDetails(
          showUnit ? unitName : isBaseRate && t('rateConditions.none'),
          formatValidity(),
        )}
        trailing={<AmountText amount={rate.amount} currency={rate.currency} />}
        onPress={actionSheet.open}
      />
      <ActionSheet
        isOpen={actionSheet.isOpen}
        onClose={actionSheet.close}
        title={unitName}
        message={conditionText || t(`rateUnit.${unit}.explanation`)}
        actions={[
          ...EDIT_ACTIONS.map(({mode, icon}) => ({
            icon,
            label: t(`rateForm.title.${mode}`),
            description: t(`rateForm.effect.${mode}`),
            onPress: () => navigation.navigate('RateForm', {party, mode, rate}),
          })),
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={t('rates.deleteTitle')}
        message={t('rates.deleteMessage')}
        confirmButton={{
          variant: 'danger',
          label: t('common.delete'),
          isBusy: isDeleting,
          onPress: deleteRate,
        }}
      />
    </>
  );
}
