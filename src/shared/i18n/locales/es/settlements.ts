import type * as en from '../en/settlements';

export const settlements: typeof en.settlements = {
  rateUnit: {
    package: {
      name: 'Por paquete',
      line: 'Paquetes',
      explanation: 'Cada envío, sin importar sus cajas.',
    },
    stop: {
      name: 'Por parada',
      line: 'Paradas',
      explanation: 'Cada parada completada: una por envío.',
    },
    box: {
      name: 'Por caja',
      line: 'Cajas',
      explanation: 'Cada caja entregada o recogida.',
    },
    address: {
      name: 'Por dirección',
      line: 'Direcciones',
      explanation: 'Cada puerta, una vez por ruta.',
    },
    lb: {
      name: 'Por libra',
      line: 'Peso',
      explanation: 'Cada libra entregada o recogida.',
    },
    kg: {
      name: 'Por kilo',
      line: 'Peso',
      explanation: 'Cada kilo entregado o recogido.',
    },
    ft3: {
      name: 'Por pie cúbico',
      line: 'Volumen',
      explanation: 'Cada pie cúbico entregado o recogido.',
    },
    m3: {
      name: 'Por metro cúbico',
      line: 'Volumen',
      explanation: 'Cada metro cúbico entregado o recogido.',
    },
    route: {
      name: 'Por ruta',
      line: 'Rutas',
      explanation: 'Cada ruta con alguna parada completada.',
    },
    day: {
      name: 'Por día',
      line: 'Días trabajados',
      explanation: 'Cada día con alguna parada completada.',
    },
  },
  rates: {
    title: 'Tarifas',
    subtitle: {driver: 'Lo que pagas', client: 'Lo que cobras'},
    status: {current: 'Vigentes', upcoming: 'Próximas', ended: 'Terminadas'},
    none: 'Sin tarifa',
    inactive: 'Inactivo',
    allUnsettledWork: 'Todo el trabajo sin liquidar',
    fromDate: 'Desde el {{date}}',
    untilDate: 'Hasta el {{date}}',
    emptyTitle: 'Aún no hay tarifas',
    emptyMessage:
      'El trabajo necesita una tarifa para liquidarse. Las tarifas se suman: por parada más por día, por ejemplo.',
    gapTitle: 'Falta la tarifa “{{unit}}” ({{period}})',
    gapMessage:
      'El trabajo de esos días queda sin ella. Añade una tarifa para esas fechas, aunque sea de 0.',
    deleteTitle: '¿Eliminar esta tarifa?',
    deleteMessage:
      'No se aplicará a ningún trabajo sin liquidar. Las liquidaciones cerradas no cambian.',
  },
  rateForm: {
    title: {
      create: 'Añadir tarifa',
      change: 'Cambiar desde una fecha',
      end: 'Terminar tarifa',
      correct: 'Corregir tarifa',
    },
    effect: {
      change: 'El trabajo anterior conserva el monto actual.',
      end: 'No se aplica después de su último día.',
      correct: 'Recalcula su trabajo sin liquidar.',
    },
    unit: 'Unidad',
    amount: 'Monto',
    amountHint: 'Hasta 4 decimales. Usa 0 para trabajo sin cargo.',
    amountInvalid: 'Escribe un monto con hasta 4 decimales, como 2.50.',
    currency: 'Moneda',
    currencyHint: 'Sus demás tarifas usan la misma.',
    firstDay: 'Primer día',
    lastDay: 'Último día',
    noEnd: 'Sin fecha final',
  },
  rateCopy: {
    title: 'Copiar tarifas',
    open: {
      driver: 'Copiar a otros choferes',
      client: 'Copiar a otros clientes',
    },
    confirm: {
      driver_one: 'Copiar a {{count, number}} chofer',
      driver_other: 'Copiar a {{count, number}} choferes',
      client_one: 'Copiar a {{count, number}} cliente',
      client_other: 'Copiar a {{count, number}} clientes',
    },
    dateHint: 'Desde entonces, estas tarifas reemplazan las que tengan.',
    selectAll: 'Seleccionar todos',
    done: 'Tarifas copiadas',
    emptyTitle: 'No hay a quién copiarlas',
    emptyMessage: {
      driver: 'No hay otros choferes activos.',
      client: 'No hay otros clientes activos.',
    },
  },
  period: {
    label: 'Período',
    preset: {
      untilToday: 'Hasta hoy',
      untilYesterday: 'Hasta ayer',
      lastWeek: 'Semana pasada',
      lastHalfMonth: 'Quincena pasada',
      lastMonth: 'Mes pasado',
      lastSevenDays: 'Últimos 7 días',
      thisMonth: 'Este mes',
      thisYear: 'Este año',
      lastYear: 'Año pasado',
    },
    sinceLastClose: 'Desde el último cierre',
    lastCloseUntil: 'Del último cierre al {{date}}',
    chooseDates: 'Elegir fechas',
    calendarHint: 'Toca el primer día y luego el último.',
    apply: 'Usar {{period}}',
  },
  settlements: {
    tab: {driver: 'Choferes', client: 'Clientes', closed: 'Cerradas'},
    settled: 'Liquidado',
    overlaps: 'Se solapa',
    withAdjustments: 'Con ajustes',
    earlierWork: 'Atrasado',
    rateGap: 'Falta tarifa',
    noParties: 'Aún no hay nadie',
    noClosedTitle: 'No hay liquidaciones cerradas',
    noClosedMessage: 'Elige un chofer o un cliente para cerrar la primera.',
  },
  settlement: {
    title: 'Liquidación',
    numbered: 'Liquidación {{number}}',
    state: {draft: 'Borrador', closed: 'Cerrada'},
    document: {driver: 'Estado de cuenta', client: 'Prefactura'},
    view: {driver: 'Ver estado de cuenta', client: 'Ver prefactura'},
    total: {driver: 'Total a pagar', client: 'Total a facturar'},
    section: {
      period: 'Conceptos',
      prior: 'Períodos anteriores',
      correction: 'Correcciones',
      reversal: 'Pruebas anuladas',
      extra: 'Extras e impuestos',
      adjustment: 'Ajustes',
    },
    quantityTimesRate: 'Cantidad × tarifa',
    subtotal: 'Subtotal',
    noWork: 'No hay paradas por liquidar en este período.',
    noStops: 'Este concepto ya no tiene paradas.',
    overlapHint: 'Elige fechas que aún no estén cerradas.',
    notStartedHint: 'Elige fechas anteriores o ciérralo a partir del {{date}}.',
    showEarlierWork: 'Ver {{period}}',
    unrated_one: '{{count, number}} parada no tiene tarifa',
    unrated_other: '{{count, number}} paradas no tienen tarifa',
    unratedHint:
      'Para cerrar, cada parada completada necesita una tarifa, aunque sea de 0.',
    warningTitle: 'Antes de cerrar',
    warning: {
      earlier_work_unsettled:
        'Hay trabajo sin liquidar anterior a este período, y no se incluye.',
      open_routes_one: '{{count, number}} ruta sigue abierta.',
      open_routes_other: '{{count, number}} rutas siguen abiertas.',
      proofs_pending_review_one: '{{count, number}} prueba espera revisión.',
      proofs_pending_review_other:
        '{{count, number}} pruebas esperan revisión.',
      pickups_pending_review_one:
        'Las cajas de {{count, number}} recogida esperan revisión. Mientras tanto, cuentan las que se recogieron.',
      pickups_pending_review_other:
        'Las cajas de {{count, number}} recogidas esperan revisión. Mientras tanto, cuentan las que se recogieron.',
      pickups_without_proof_one:
        '{{count, number}} recogida no tiene prueba y no se incluye.',
      pickups_without_proof_other:
        '{{count, number}} recogidas no tienen prueba y no se incluyen.',
      rate_gap_one:
        'Falta la tarifa “{{unit}}” ({{period}}): {{count, number}} parada queda sin ella.',
      rate_gap_other:
        'Falta la tarifa “{{unit}}” ({{period}}): {{count, number}} paradas quedan sin ella.',
      period_not_ended:
        'El período no ha terminado. El trabajo posterior irá a la próxima liquidación.',
    },
    editRates: 'Editar tarifas',
    preview: 'Vista previa del PDF',
    viewInLanguage: {en: 'Ver el PDF en inglés', es: 'Ver el PDF en español'},
    exportXlsxHint: 'Los conceptos y todas las paradas.',
    close: 'Cerrar liquidación',
    closeHint: 'Al cerrarla recibe un número y se bloquea.',
    adminOnly: 'Solo un administrador puede cerrarla.',
    closeTitle: '¿Cerrar esta liquidación?',
    closeMessage:
      '{{name}}, {{period}}. Después no se podrá cambiar ni reabrir.',
    endsEarlyTitle: {
      today: 'Al cerrar, el período termina hoy',
      firstDay: 'Al cerrar, el período termina en su primer día',
    },
    endsEarlyMessage:
      'Los días hasta el {{date}} quedan abiertos para la próxima liquidación.',
    emptyTitle: 'Esta liquidación está vacía',
    emptyMessage:
      'No tiene trabajo ni ajustes. Aun así, al cerrarla usa un número y bloquea sus fechas.',
    closeEmpty: 'Cerrarla vacía',
  },
  adjustment: {
    add: 'Añadir ajuste',
    sign: {plus: 'Sumar', minus: 'Descontar'},
    amount: 'Monto',
    amountInvalid: 'Escribe un monto mayor que 0, como 14.50.',
    description: 'Descripción',
    descriptionHint: 'Aparece en el documento.',
    deleteTitle: '¿Eliminar este ajuste?',
    deleteMessage: '“{{description}}” dejará de contar en el total.',
  },
  myStatements: {
    emptyTitle: 'Aún no tienes liquidaciones',
    emptyMessage: 'Aparecen aquí cuando la oficina las cierra.',
  },
  errors: {
    rate_overlap:
      'Otra tarifa de esta unidad podría aplicar al mismo envío. Cambia las condiciones o las fechas de una de ellas.',
    rate_measure_overlap:
      'Una tarifa del otro sistema de unidades ya cobra este peso o volumen. Termínala primero.',
    rate_condition_not_allowed: 'Este tipo de tarifa no admite esa condición.',
    invalid_weight_band: 'El peso superior debe ser mayor que el inferior.',
    too_many_rates:
      'Un cliente o chofer admite hasta {{limit, number}} tarifas. Elimina algunas terminadas.',
    too_many_charges: 'Un envío admite hasta {{limit, number}} cargos.',
    charge_without_work:
      'Este envío terminó sin trabajo al que sumarlo. Usa un ajuste en la liquidación.',
    rate_currency_mismatch: 'Este cliente o chofer se liquida en {{currency}}.',
    rate_change_out_of_range:
      'Elige una fecha dentro de esta tarifa, después de su primer día, o usa Corregir tarifa.',
    invalid_date_range: 'El último día no puede ser anterior al primero.',
    settlement_closed: 'Esta liquidación ya se cerró con el número {{number}}.',
    settlement_period_overlap:
      'La liquidación {{number}} ya cubre parte de este período.',
    settlement_period_not_started:
      'Un período que empieza después de mañana aún no se puede cerrar.',
    settlement_total_changed: 'El total cambió. Revísalo antes de cerrar.',
    settlement_has_unrated_work:
      'A algunas paradas no les aplica ninguna tarifa.',
    too_many_adjustments:
      'Una liquidación admite hasta {{limit, number}} ajustes.',
  },
};
