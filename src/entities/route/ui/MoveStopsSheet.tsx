import type {RouteSummary} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CollapsingOptionList} from '@/shared/ui/CollapsingOptionList';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Section} from '@/shared/ui/Section';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useStopMove} from '../model/useStopMove';

interface MoveStopsSheetProps extends SheetProps {
  source: RouteSummary;
  stopIds: string[];
  onMoved?: () => void;
  /** Shown above the targets. */
  children?: ReactNode;
}

/** Moves stops of an undispatched route to another, or to a driver's new route. */
export function MoveStopsSheet({
  source,
  stopIds,
  onMoved,
  children,
  ...sheetProps
}: MoveStopsSheetProps): ReactElement {
  const {t} = useTranslation();
  const {targetRouteId, driverId, ...move} = useStopMove(
    source,
    stopIds,
    sheetProps,
    onMoved,
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmButton={{
        icon: 'swap-horizontal',
        label: t('moveStops.confirm', {count: stopIds.length}),
        disabled: !targetRouteId && !driverId,
        isBusy: move.isMoving,
        onPress: move.moveStops,
      }}>
      {children}
      {!driverId && move.routeOptions.length > 0 && (
        <Section title={t('moveStops.toRoute')}>
          <CollapsingOptionList
            options={move.routeOptions}
            value={targetRouteId}
            onChange={move.selectTarget}
          />
        </Section>
      )}
      {!targetRouteId && (
        <Section title={t('moveStops.toDriver')}>
          <CollapsingOptionList
            {...move.drivers}
            value={driverId}
            onChange={move.selectTarget}
          />
        </Section>
      )}
    </ConfirmSheet>
  );
}
