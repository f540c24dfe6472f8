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
  workload: {noRoute: 'Sin ruta', onTheRoad: 'En ruta'},
  stopPosition: {
    cheapest: 'Mejor posición',
    next: 'Próxima',
    newRoute: 'Ruta aparte',
  },
  assignment: {
    action: 'Asignar a…',
    title: 'Asignar {{trackingCode}}',
    nobody: 'Nadie por ahora',
    outcome: {
      pickup: 'Entra de inmediato en la ruta {{number}}, y se avisa al chofer.',
      delivery:
        'Entra en la ruta {{number}}, y sale cuando el chofer la cargue en el almacén.',
      undispatched: 'Entra en la ruta {{number}}, que aún no ha salido.',
      newRoute: 'El chofer recibe una ruta nueva, que luego debes despachar.',
    },
    receiptTitle: 'Sus cajas deben estar en el almacén',
    receiptMessage: 'Se marcan como recibidas y se imprimen sus etiquetas.',
    done: 'Añadido a la ruta {{number}}, con {{driverName}}',
  },
  addStops: {
    onHold: 'Retenido',
    confirm_one: 'Añadir {{count, number}} parada',
    confirm_other: 'Añadir {{count, number}} paradas',
    done_one: '{{count, number}} parada añadida',
    done_other: '{{count, number}} paradas añadidas',
  },
  stopSelection: {
    visitNext: 'Poner como próxima',
    reorderPurpose: 'A otra posición de esta ruta',
    move: {one: 'Pasar a otra ruta', rest: 'Pasar desde aquí hasta el final'},
    transfer: {
      one: 'Transferir a otro chofer',
      rest: 'Transferir desde aquí hasta el final',
    },
  },
  moveStops: {
    title: 'Pasar paradas',
    toRoute: 'A una ruta',
    toDriver: 'A una ruta nueva de',
    confirm_one: 'Pasar {{count, number}} parada',
    confirm_other: 'Pasar {{count, number}} paradas',
    done: 'Pasadas a la ruta {{number}}, con {{driverName}}',
    noneLeft: 'Esas paradas ya salieron de esta ruta.',
  },
  fullVan: {
    action: 'Vehículo lleno',
    message_one:
      'La parada sin cargar pasa a otra ruta. Ninguna caja se marca como faltante.',
    message_other:
      'Las {{count, number}} paradas sin cargar pasan a otra ruta. Ninguna caja se marca como faltante.',
  },
  addedLoad: {
    hint: 'Una parada añadida sale cuando se escanean todas sus cajas.',
  },
  routeArea: {
    title: 'La nueva dirección queda fuera del área de la ruta',
    message: 'La dirección se guardó, y {{driverName}} aún tiene la parada.',
    keep: 'Dejarla en esta ruta',
  },
};
