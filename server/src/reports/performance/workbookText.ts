import type {Locale} from '@tramo/domain';

const ENGLISH_TEXT = {
  title: 'Report',
  summary: 'Summary',
  company: 'Company',
  dateFrom: 'From',
  dateTo: 'To',
  currency: 'Currency',
  days: 'Stops per day',
  date: 'Date',
  failureReasons: 'Failure reasons',
  reason: 'Reason',
  total: 'Total',
  groups: {client: 'Clients', driver: 'Drivers', zone: 'Zones'},
  group: {client: 'Client', driver: 'Driver', zone: 'Zone'},
  figure: {
    completedStopCount: 'Completed stops',
    failedStopCount: 'Failed stops',
    firstAttemptRate: 'First attempt',
    onTimeRate: 'On time',
    billedAmount: 'Billed',
    driverPayAmount: 'Driver pay',
    marginAmount: 'Margin',
    marginRate: 'Margin %',
  },
};



export const WORKBOOK_TEXT: Record<Locale, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  es: {
    title: 'Reporte',
    summary: 'Resumen',
    company: 'Empresa',
    dateFrom: 'Desde',
    dateTo: 'Hasta',
    currency: 'Moneda',
    days: 'Paradas por día',
    date: 'Fecha',
    failureReasons: 'Motivos de no entrega',
    reason: 'Motivo',
    total: 'Total',
    groups: {client: 'Clientes', driver: 'Choferes', zone: 'Zonas'},
    group: {client: 'Cliente', driver: 'Chofer', zone: 'Zona'},
    figure: {
      completedStopCount: 'Paradas completadas',
      failedStopCount: 'Paradas fallidas',
      firstAttemptRate: 'Al primer intento',
      onTimeRate: 'A tiempo',
      billedAmount: 'Facturado',
      driverPayAmount: 'Pago a choferes',
      marginAmount: 'Margen',
      marginRate: 'Margen %',
    },
  },
};
