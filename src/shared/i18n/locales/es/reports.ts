import type * as en from '../en/reports';

export const reports: typeof en.reports = {
  reports: {
    completed: 'completadas',
    firstAttempt: 'al primer intento',
    onTime: 'a tiempo',
    billed: 'facturado',
    driverPay: 'pago a choferes',
    margin: 'margen',
    stopsPerDay: 'Paradas por día',
    completedCount_one: '{{count, number}} completada',
    completedCount_other: '{{count, number}} completadas',
    busiestDay: 'Máximo en un día: {{stopCount, number}}',
    group: {client: 'Clientes', driver: 'Choferes', zone: 'Zonas'},
    failedCount_one: '{{count, number}} fallida',
    failedCount_other: '{{count, number}} fallidas',
    firstAttemptRate: '{{rate}} al primer intento',
    marginRate: '{{rate}} de margen',
    amounts: 'Facturado {{billed}} · Pago {{driverPay}}',
    adjustmentsHint: 'Se anotan en las liquidaciones y no tienen envíos.',
    currencyHint:
      'Los montos incluyen solo a los clientes y choferes que se liquidan en {{currency}}.',
    footnote:
      'Los montos incluyen recargos y no incluyen impuestos. El trabajo sin liquidar cuenta a las tarifas de hoy, o como 0 si no tiene ninguna.',
    emptyTitle: 'No hay paradas en este período',
    emptyMessage:
      'El reporte se llena a medida que los choferes terminan sus paradas.',
    changePeriod: 'Elegir otro período',
    noShipments: 'Esta fila ya no tiene envíos.',
  },
};
