import {
  convertToUnit,
  countRouteBoxes,
  getRouteType,
  MEASURE_UNITS,
  STOP_POSITIONS,
  sumBy,
  SYSTEM_UNITS,
  type Route,
  type Stop,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {CollapsingOptionList} from '@/shared/ui/CollapsingOptionList';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FigureCard} from '@/shared/ui/FigureCard';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useTransfer} from '../model/useTransfer';
import type {StopSelection} from '../model/useStopSelection';
import {StopsInReviewBanner} from './StopsInReviewBanner';

const PLACEMENTS = [...STOP_POSITIONS, 'newRoute'] as const;

function TransferTotals({stops}: {stops: Stop[]}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, unitSystem} = useFormatters();
  const weightUnit = SYSTEM_UNITS[unitSystem].weightLb;
  const weightLb = sumBy(stops, stop => stop.shipment.weightLb);
  const boxCount = countRouteBoxes(stops);
  return (
    <FigureCard
      figures={[
        {
          value: formatNumber(stops.length),
          label: t('transfer.stopUnit', {count: stops.length}),
        },
        {
          value: formatNumber(boxCount),
          label: t('transfer.boxUnit', {count: boxCount}),
        },
        {
          value: formatNumber(Math.round(convertToUnit(weightLb, weightUnit))),
          label: MEASURE_UNITS[weightUnit].symbol,
        },
      ]}
    />
  );
}

interface TransferSheetProps extends SheetProps {
  route: Route;
  selection: StopSelection;
}

export function TransferSheet({
  route,
  selection,
  ...sheetProps
}: TransferSheetProps): ReactElement {
  const {t} = useTranslation();
  const {stops} = selection;
  const {target, placement, ...transfer} = useTransfer(
    route,
    selection,
    sheetProps,
  );

  function chooseStops(): void {
    sheetProps.onClose();
    selection.startChoosing();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('transfer.title')}
      message={t('transfer.progress', {
        driverName: route.driverName,
        finishedCount: route.doneStopCount + route.failedStopCount,
        count: route.stopCount,
      })}
      confirmButton={{
        icon: 'swap-horizontal',
        label: t('transfer.confirm', {count: stops.length}),
        disabled: !target,
        isBusy: transfer.isTransferring,
        onPress: transfer.transferStops,
      }}>
      <TransferTotals stops={stops} />
      <StopsInReviewBanner route={route} command="transfer" />
      {selection.transferableStops.length > 1 && (
        <Button
          variant="soft"
          icon="checkbox-multiple-marked-outline"
          label={t('transfer.chooseStops')}
          onPress={chooseStops}
        />
      )}
      <Section title={t('transfer.target')}>
        <CollapsingOptionList
          options={transfer.targets}
          emptyMessage={transfer.emptyMessage}
          value={target?.value}
          onChange={transfer.selectDriver}
        />
      </Section>
      {target?.route && (
        <ChipGroup
          options={PLACEMENTS.map(value => ({
            value,
            label: t(`stopPosition.${value}`),
          }))}
          value={placement}
          onChange={transfer.setPlacement}
        />
      )}
      {target && (
        <Row>
          <Icon name="information-outline" size={20} />
          <AppText size="small" color="muted">
            {t(`transfer.placement.${placement}`, {
              driverName: target.label,
              number: target.route?.number,
            })}
            {getRouteType(stops) === 'delivery' &&
              ` ${t('transfer.boxesStayLoaded')}`}
          </AppText>
        </Row>
      )}
    </ConfirmSheet>
  );
}
