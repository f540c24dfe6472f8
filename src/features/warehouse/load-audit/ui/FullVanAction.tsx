import {getElement, groupBy, sumBy, type LoadAudit} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MoveStopsSheet} from '@/entities/route/ui/MoveStopsSheet';
import {UnloadBanner} from '@/entities/route/ui/UnloadBanner';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';

interface FullVanActionProps {
  audit: LoadAudit;
  sheet: Disclosure;
}

/** Moves every stop that is not fully loaded to another route. */
export function FullVanAction({
  audit,
  sheet,
}: FullVanActionProps): ReactElement {
  const {t} = useTranslation();
  const boxesByStopId = groupBy(audit.missingBoxes, box => box.stopId);
  const stopIds = [...boxesByStopId.keys()];
  const loadedBoxCount = sumBy(
    [...boxesByStopId.values()],
    boxes => getElement(boxes, 0).boxCount - boxes.length,
  );

  return (
    <>
      {audit.state === 'loading' && stopIds.length > 0 && (
        <Button
          variant="soft"
          icon="truck-alert-outline"
          label={t('fullVan.action')}
          onPress={sheet.open}
        />
      )}
      <MoveStopsSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('fullVan.action')}
        message={t('fullVan.message', {count: stopIds.length})}
        source={audit}
        stopIds={stopIds}>
        <UnloadBanner boxCount={loadedBoxCount} />
      </MoveStopsSheet>
    </>
  );
}
