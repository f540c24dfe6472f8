import type {LocalFile} from '@/shared/device/files';

export type ShipmentParams = {
  ShipmentDetail: {shipmentId: string};
  NewShipment: undefined;
  EditShipment: {shipmentId: string};
  Document: {title: string; subtitle?: string; file: LocalFile};
};
