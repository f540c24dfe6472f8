import type * as en from '../en/dashboard';

export const dashboard: typeof en.dashboard = {
  dashboard: {
    deliveredToday: 'Entregados hoy',
    outAndFailed: '{{out}} en ruta · {{failed}} sin entregar',
    boxesReceived: 'Cajas recibidas',
    percentOfExpected: '{{percent}}% de lo esperado',
    countToday: '{{total}} hoy',
    failedDeliveries: 'Entregas fallidas',
    emptyTitle: 'Aún no hay nada para hoy',
    emptyMessage: 'Importa el archivo de un cliente para empezar el día.',
  },
};
