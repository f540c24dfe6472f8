import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoveStopsSheet} from '@/entities/route/ui/MoveStopsSheet';
import {UnloadBanner} from '@/entities/route/ui/UnloadBanner';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {StopSelection} from '../model/useStopSelection';
import {SelectionButtons} from './SelectionButtons';

interface MoveActionsProps {
  route: Route;
  selection: StopSelection;
}

/** The footer of an undispatched route while its stops show checkboxes. */
export function MoveActions({
  route,
  selection,
}: MoveActionsProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const boxes = selection.stops.flatMap(stop => stop.shipment.boxes);

  return (
    <>
      <SelectionButtons selection={selection} onContinue={sheet.open} />
      <MoveStopsSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('moveStops.title')}
        onMoved={selection.stopChoosing}
        source={route}
        stopIds={selection.stops.map(stop => stop.id)}>
        <UnloadBanner boxCount={boxes.filter(box => box.loadedAt).length} />
      </MoveStopsSheet>
    </>
  );
}
