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
