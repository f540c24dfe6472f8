import type {Locale} from '../accounts/company.ts';
import type {InventoryStatus} from './inventory.ts';

/** The names that the app's screen and the server's export share. */
export const INVENTORY_STATUS_NAMES: Record<
  Locale,
  Record<InventoryStatus, string>
> = {
  en: {
    on_hold: 'On hold',
    to_client: 'To client',
    later: 'Later',
    incomplete: 'Incomplete',
    collected: 'Picked up',
    ready: 'Ready',
    routed: 'Routed',
  },
  es: {
    on_hold: 'Retenido',
    to_client: 'Al cliente',
    later: 'Otro día',
    incomplete: 'Incompleto',
    collected: 'Recogido',
    ready: 'Listo',
    routed: 'Asignado',
  },
};
