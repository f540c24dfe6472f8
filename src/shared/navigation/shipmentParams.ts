import type {Shipment, ShipmentType} from '@tramo/domain';
import type {LocalFile} from '@/shared/device/files';
import type {TargetRoute} from './routeParams';

export type ShipmentParams = {
  ShipmentDetail: {shipmentId: string};
  NewShipment: {type?: ShipmentType; route?: TargetRoute} | undefined;
  EditShipment: {shipmentId: string};
  EraseRecipient: {shipment?: Shipment};
  Document: {title: string; subtitle?: string; file: LocalFile};
};
