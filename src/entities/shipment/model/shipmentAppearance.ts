import {
  SHIPMENT_TYPES,
  type Precision,
  type Shipment,
  type ShipmentState,
  type ShipmentType,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import type {Appearance} from '@/shared/ui/Badge';
import type {Option} from '@/shared/ui/OptionSheet';

export const SHIPMENT_STATE_APPEARANCE: Record<ShipmentState, Appearance> = {
  manifested: {tone: 'neutral', icon: 'file-document-outline'},
  received: {tone: 'neutral', icon: 'warehouse'},
  routed: {tone: 'violet', icon: 'map-marker-path'},
  loaded: {tone: 'violet', icon: 'dolly'},
  out: {tone: 'brand', icon: 'truck-outline'},
  delivered: {tone: 'success', icon: 'check-circle'},
  failed: {tone: 'danger', icon: 'alert-circle'},
  returned: {tone: 'warning', icon: 'keyboard-return'},
  picked: {tone: 'success', icon: 'package-up'},
  canceled: {tone: 'neutral', icon: 'cancel'},
};

export const PRECISION_APPEARANCE: Record<Precision, Appearance> = {
  exact: {tone: 'success', icon: 'bullseye'},
  street: {tone: 'brand', icon: 'road-variant'},
  manual: {tone: 'violet', icon: 'pencil'},
  area: {tone: 'warning', icon: 'selection'},
  approximate: {tone: 'orange', icon: 'approximately-equal'},
  none: {tone: 'danger', icon: 'map-marker-off'},
};

/** A client's file may omit the recipient. */
export function getShipmentTitle({
  recipientName,
  trackingCode,
}: Pick<Shipment, 'recipientName' | 'trackingCode'>): string {
  return recipientName || trackingCode;
}

export function listShipmentTypeOptions(t: TFunction): Option<ShipmentType>[] {
  return SHIPMENT_TYPES.map(type => ({
    value: type,
    label: t(`shipmentType.${type}`),
  }));
}
