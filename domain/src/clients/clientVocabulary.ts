import type {Locale} from '../accounts/company.ts';
import type {ClientStatus} from './clientStatus.ts';

export const CLIENT_STATUS_LABELS: Record<
  Locale,
  Record<ClientStatus, string>
> = {
  en: {
    registered: 'Order registered',
    in_warehouse: 'In our warehouse',
    on_the_way: 'On the way',
    delayed: 'Delayed',
    attempt_failed: 'Failed attempt',
    on_hold: 'Failed attempt, on hold',
    returning: 'Returning to sender',
    partly_delivered: 'Partly delivered',
    delivered: 'Delivered',
    picked_up: 'Picked up',
    returned_to_sender: 'Returned to sender',
    lost: 'Lost',
    canceled: 'Canceled',
  },
  es: {
    registered: 'Pedido registrado',
    in_warehouse: 'En nuestro almacén',
    on_the_way: 'En camino',
    delayed: 'Retrasado',
    attempt_failed: 'Intento fallido',
    on_hold: 'Intento fallido, retenido',
    returning: 'En devolución',
    partly_delivered: 'Entregado en parte',
    delivered: 'Entregado',
    picked_up: 'Recogido',
    returned_to_sender: 'Devuelto al remitente',
    lost: 'Extraviado',
    canceled: 'Cancelado',
  },
};
