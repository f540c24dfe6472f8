import type * as en from '../en/routes';

export const routes: typeof en.routes = {
  routeState: {
    draft: 'Borrador',
    loading: 'Cargando',
    dispatched: 'Despachada',
    closed: 'Cerrada',
  },
  stopState: {
    pending: 'Pendiente',
    done: 'Completada',
    failed: 'Fallida',
    transferred: 'Transferida',
    canceled: 'Cancelada',
  },
  route: {
    number: 'Ruta {{number}}',
    stopNumber: 'Parada {{seq}}',
    dispatch: 'Despachar ruta',
    dispatched: 'Ruta despachada con {{driverName}}',
    map: 'Mapa de la ruta',
    fitMap: 'Ver todas las paradas',
    returnPoint: 'Punto de regreso',
    dispatchWarningTitle: 'Revisa estas paradas',
    unlocatedWarning_one: '{{count}} parada no tiene ubicación',
    unlocatedWarning_other: '{{count}} paradas no tienen ubicación',
    unlocatedConsequence: 'El chofer solo tendrá la dirección escrita.',
    impreciseWarning_one: '{{count}} parada tiene ubicación imprecisa',
    impreciseWarning_other: '{{count}} paradas tienen ubicación imprecisa',
    impreciseConsequence:
      'El pin puede estar a entre 1 y 3 km, y el control de distancia podría bloquear al chofer en la puerta correcta.',
    correctLocations: 'Corregir ubicaciones',
    dispatchAnyway: 'Despachar de todos modos',
  },
  pointEditor: {
    map: 'Mapa de la ubicación',
    pin: 'Pin',
    placeHint: 'Toca el mapa para poner el pin',
    dragHint: 'Toca el mapa, o mantén y arrastra el pin',
    coordinates: 'Coordenadas',
    hint: 'Escribe o pega coordenadas o un enlace de mapa.',
    invalid:
      'No hay coordenadas. Escríbelas así: 18.4505, -66.0703. Un enlace acortado no las incluye.',
  },
  routesBoard: {
    tabs: {
      delivery: 'Entregas',
      routes: 'Rutas',
    },
    showShipments: 'Ver los envíos de {{zone}}',
    selected_one: '{{count}} envío elegido',
    selected_other: '{{count}} envíos elegidos',
    date: 'Fecha',
    createRoute: 'Crear ruta',
    emptyTitle: 'No hay nada por asignar',
    emptyMessage: 'Los envíos aparecen aquí cuando se reciben todas sus cajas.',
    receiveBoxes: 'Recibir cajas',
    noRoutesTitle: 'Aún no hay rutas',
    noRoutesMessage: 'Elige una zona y un chofer para crear una.',
  },
  routeDetail: {
    title: 'Ruta',
    start: 'Inicio',
    chooseStart: 'Elegir inicio',
    optimize: 'Optimizar',
    optimized: 'Optimizada: antes {{before}}, ahora {{after}}',
    unlocatedStops: 'Corrige las paradas sin ubicación antes de optimizar.',
  },
  errors: {
    route_has_pending_stops: 'Quedan {{count}} paradas pendientes.',
    route_has_pending_stops_one: 'Queda 1 parada pendiente.',
    no_stops_to_transfer: 'La ruta ya no tiene paradas por transferir.',
    invalid_transfer_target:
      'Estas paradas no pueden pasar a ese chofer o ruta. Elige otro.',
    invalid_route_state: 'La ruta cambió y ya no permite hacer esto.',
    route_empty: 'La ruta no tiene paradas.',
    route_not_fully_loaded: 'Faltan cargar {{count}} cajas.',
    route_not_fully_loaded_one: 'Falta cargar 1 caja.',
    route_stops_changed:
      'Las paradas de la ruta cambiaron. Inténtalo de nuevo.',
    shipment_not_routable:
      'El envío {{trackingCode}} no está listo para una ruta.',
    driver_not_available: '{{name}} no es un chofer activo.',
    too_many_stops: 'Una ruta admite como máximo {{limit}} paradas.',
  },
};
