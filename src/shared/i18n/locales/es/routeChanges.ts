import type * as en from '../en/routeChanges';

export const routeChanges: typeof en.routeChanges = {
  reschedule: {
    action: 'Reprogramar',
    title: 'Reprogramar {{trackingCode}}',
    leavesRoute: 'Al cambiar de día sale de su ruta',
    boxesReturn: 'Sus cajas vuelven al almacén. No cuenta como intento.',
    noAttempt: 'No cuenta como intento.',
    confirm: 'Reprogramar para el {{date}}',
    done: 'Reprogramado para el {{date}}',
  },
};
