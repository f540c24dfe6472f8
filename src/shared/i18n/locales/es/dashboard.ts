import type * as en from '../en/dashboard';

export const dashboard: typeof en.dashboard = {
  dashboard: {
    toReview: '{{count, number}} por revisar',
    deliveredToday: 'Entregados hoy',
    outCount: '{{count, number}} en ruta',
    failedCount_one: '{{count, number}} fallido',
    failedCount_other: '{{count, number}} fallidos',
    boxesReceived: 'Cajas recibidas',
    percentOfExpected: '{{percent}}% de lo esperado',
    countToday: '{{total, number}} hoy',
    scansPerHour: 'Escaneos por hora',
    failures: {delivery: 'Entregas fallidas', pickup: 'Recogidas fallidas'},
    emptyTitle: 'Aún no hay nada para hoy',
    emptyMessage: 'Importa el archivo de un cliente para empezar el día.',
  },
};
