import type {MissingBox} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {ListRow} from '@/shared/ui/ListRow';

interface MissingBoxRowProps {
  box: MissingBox;
  leading: ReactNode;
  onPress?: () => void;
}

export function MissingBoxRow({
  box,
  ...rowProps
}: MissingBoxRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      {...rowProps}
      title={getShipmentTitle(box)}
      subtitle={box.barcode}
      trailing={t('shipment.boxOfTotal', {
        number: box.number,
        total: box.boxCount,
      })}
    />
  );
}
